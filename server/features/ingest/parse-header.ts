import type { Decimal } from '@tender-finder/domain/numbers';
import { ibgeCityCodeSchema } from '@tender-finder/domain/places';
import {
  controlNumberSchema,
  findModalityName,
  modalityCodeSchema,
  splitControlNumber,
  type TenderStatus,
} from '@tender-finder/domain/tenders';
import { type Instant, instantSchema } from '@tender-finder/domain/time';
import Big from 'big.js';
import { z } from 'zod';
import type { TenderHeader } from '../tenders';
import { cleanSourceText } from './clean-text';
import {
  sourceAmountSchema,
  sourceCodeSchema,
  sourceInstantSchema,
  sourceLinkSchema,
  sourceTextSchema,
} from './source-fields';

const ABSURD_VALUE_MIN = 10_000_000_000;
const MAX_ESTIMATE_TO_AWARD_RATIO = 1000;
const UNKNOWN_MODALITY = { code: 0, name: 'Modalidade não informada' };

const STATUS_BY_CODE: Record<number, TenderStatus> = {
  2: 'revoked',
  3: 'annulled',
  4: 'suspended',
};

const tenderRecordSchema = z.object({
  numeroControlePNCP: controlNumberSchema,
  objetoCompra: z.string().transform(cleanSourceText),
  numeroCompra: sourceTextSchema,
  processo: sourceTextSchema,
  modalidadeId: z.coerce
    .number()
    .pipe(modalityCodeSchema)
    .catch(UNKNOWN_MODALITY.code),
  modalidadeNome: sourceTextSchema,
  amparoLegal: z.object({ nome: sourceTextSchema }).nullish(),
  orgaoEntidade: z.object({ razaoSocial: sourceTextSchema }).nullish(),
  unidadeOrgao: z
    .object({
      nomeUnidade: sourceTextSchema,
      ufSigla: sourceTextSchema,
      municipioNome: sourceTextSchema,
      codigoIbge: sourceTextSchema,
    })
    .nullish(),
  valorTotalEstimado: sourceAmountSchema,
  valorTotalHomologado: sourceAmountSchema,
  dataPublicacaoPncp: sourceInstantSchema.pipe(instantSchema),
  dataAberturaProposta: sourceInstantSchema,
  dataEncerramentoProposta: sourceInstantSchema,
  situacaoCompraId: sourceCodeSchema,
  linkSistemaOrigem: sourceLinkSchema,
});

const updateTimeSchema = z.object({
  dataAtualizacaoGlobal: sourceInstantSchema,
  dataAtualizacao: sourceInstantSchema,
});

/** Tells whether an estimate is most likely a typing error. */
export function isValueAbsurd(
  estimatedValue: Decimal | null,
  awardedValue: Decimal | null,
): boolean {
  if (estimatedValue === null) return false;
  const estimate = new Big(estimatedValue);
  return (
    estimate.gte(ABSURD_VALUE_MIN) ||
    (awardedValue !== null &&
      estimate.gt(new Big(awardedValue).times(MAX_ESTIMATE_TO_AWARD_RATIO)))
  );
}

/** Most buyers send `12`; some send `12/2027` or `PE 12-2027`. */
function buildNoticeNumber(
  purchaseNumber: string,
  year: number,
): string | null {
  if (purchaseNumber === '') return null;
  const hasYear = /\/\s*\d|\D20\d\d\b/.test(purchaseNumber);
  return hasYear ? purchaseNumber : `${purchaseNumber}/${year}`;
}

/** Throws a `ZodError` when `record` is not a readable PNCP tender. */
export function parseTenderHeader(record: unknown): TenderHeader {
  const fields = tenderRecordSchema.parse(record);
  const { cnpj, year } = splitControlNumber(fields.numeroControlePNCP);
  const unit = fields.unidadeOrgao;
  return {
    controlNumber: fields.numeroControlePNCP,
    object: fields.objetoCompra,
    noticeNumber: buildNoticeNumber(fields.numeroCompra, year),
    processNumber: fields.processo || null,
    modalityCode: fields.modalidadeId,
    modalityName:
      findModalityName(fields.modalidadeId) ??
      (fields.modalidadeNome || UNKNOWN_MODALITY.name),
    legalBasis: fields.amparoLegal?.nome || null,
    buyerCnpj: cnpj,
    buyerName: fields.orgaoEntidade?.razaoSocial || unit?.nomeUnidade || cnpj,
    buyerUnit: unit?.nomeUnidade || null,
    uf: unit?.ufSigla.toUpperCase() ?? '',
    city: unit?.municipioNome ?? '',
    ibgeCityCode: ibgeCityCodeSchema.safeParse(unit?.codigoIbge).data ?? null,
    estimatedValue: fields.valorTotalEstimado,
    isValueAbsurd: isValueAbsurd(
      fields.valorTotalEstimado,
      fields.valorTotalHomologado,
    ),
    publishedAt: fields.dataPublicacaoPncp,
    proposalOpenAt: fields.dataAberturaProposta,
    proposalCloseAt: fields.dataEncerramentoProposta,
    status: STATUS_BY_CODE[fields.situacaoCompraId ?? 0] ?? 'published',
    originUrl: fields.linkSistemaOrigem,
  };
}

/** When the tender, or any of its items, results or files, last changed. */
export function parseTenderUpdateTime(record: unknown): Instant | null {
  const fields = updateTimeSchema.safeParse(record).data;
  return fields?.dataAtualizacaoGlobal ?? fields?.dataAtualizacao ?? null;
}
