import type {
  TenderAttachment,
  TenderItem,
} from '@tender-finder/domain/tenders';
import { z } from 'zod';
import {
  sourceAmountSchema,
  sourceCodeSchema,
  sourceInstantSchema,
  sourceTextSchema,
} from './source-fields';

const FEDERAL_CATALOG_ID = 1;

const KIND_BY_CODE = new Map<string, TenderItem['kind']>([
  ['M', 'goods'],
  ['S', 'services'],
]);

const BENEFIT_BY_CODE: Record<number, TenderItem['benefit']> = {
  1: 'exclusive',
  2: 'subcontracting',
  3: 'reserved_quota',
};

const STATUS_BY_CODE: Record<number, TenderItem['status']> = {
  2: 'awarded',
  3: 'cancelled',
  4: 'no_bids',
  5: 'failed',
};

const itemRecordSchema = z.object({
  numeroItem: z.int(),
  descricao: sourceTextSchema,
  catalogo: z.object({ id: sourceCodeSchema }).nullish(),
  catalogoCodigoItem: sourceTextSchema,
  quantidade: sourceAmountSchema,
  unidadeMedida: sourceTextSchema,
  valorUnitarioEstimado: sourceAmountSchema,
  orcamentoSigiloso: z.boolean().nullish(),
  materialOuServico: sourceTextSchema,
  tipoBeneficio: sourceCodeSchema,
  situacaoCompraItem: sourceCodeSchema,
  temResultado: z.boolean().nullish(),
});

/** Some of PNCP's links carry a stray port, as in `pncp.gov.br:50439`. */
function normalizeFileUrl(link: string): string {
  const url = new URL(link);
  if (url.hostname === 'pncp.gov.br') url.port = '';
  return url.href;
}

const fileRecordSchema = z.object({
  sequencialDocumento: z.int(),
  titulo: sourceTextSchema,
  tipoDocumentoNome: sourceTextSchema,
  url: z.url({ protocol: /^https?$/ }).transform(normalizeFileUrl),
  dataPublicacaoPncp: sourceInstantSchema,
  statusAtivo: z.boolean().nullish(),
});

/** Throws a `ZodError` when `record` is not a readable PNCP item. */
export function parseTenderItem(record: unknown): TenderItem {
  const fields = itemRecordSchema.parse(record);
  const hasFederalCode =
    fields.catalogo?.id === FEDERAL_CATALOG_ID &&
    /^\d+$/.test(fields.catalogoCodigoItem);
  return {
    number: fields.numeroItem,
    description: fields.descricao,
    catalogCode: hasFederalCode ? fields.catalogoCodigoItem : null,
    quantity: fields.quantidade ?? '0',
    unit: fields.unidadeMedida,
    estUnitValue: fields.valorUnitarioEstimado,
    isValueSecret: fields.orcamentoSigiloso ?? false,
    kind: KIND_BY_CODE.get(fields.materialOuServico) ?? null,
    benefit: BENEFIT_BY_CODE[fields.tipoBeneficio ?? 0] ?? null,
    status: STATUS_BY_CODE[fields.situacaoCompraItem ?? 0] ?? 'in_progress',
    hasResult: fields.temResultado ?? false,
  };
}

/**
 * Returns null for a file that the buyer removed. Throws a `ZodError` when
 * `record` is not a readable PNCP file.
 */
export function parseTenderAttachment(
  record: unknown,
): TenderAttachment | null {
  const fields = fileRecordSchema.parse(record);
  if (fields.statusAtivo === false) return null;
  return {
    number: fields.sequencialDocumento,
    title: fields.titulo || fields.tipoDocumentoNome,
    typeName: fields.tipoDocumentoNome,
    url: fields.url,
    publishedAt: fields.dataPublicacaoPncp,
  };
}
