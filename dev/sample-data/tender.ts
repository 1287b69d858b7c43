import {
  buildControlNumber,
  findModalityName,
} from '@tender-finder/domain/tenders';
import {
  addDays,
  type CalendarDate,
  getDateParts,
} from '@tender-finder/domain/time';
import type { FileRecord, SourceTender } from '../source-records';
import { pickBuyer } from './buyers';
import { SAMPLE_SECTORS } from './catalog';
import { generateItems, roundToCents } from './items';
import { listSectorModalities } from './modalities';
import { generateObject } from './objects';
import type { Random } from './random';

const SECRET_VALUE_SHARE = 0.1;
const SECRET_ITEM_FIELDS = {
  valorUnitarioEstimado: 0,
  valorTotal: 0,
  orcamentoSigiloso: true,
};
const CLOSING_TIMES = ['08:00', '08:30', '09:00', '10:00', '14:00', '17:00'];
const STATUSES = [
  { code: 1, name: 'Divulgada no PNCP', weight: 97 },
  { code: 2, name: 'Revogada', weight: 1 },
  { code: 4, name: 'Suspensa', weight: 2 },
];
const FILE_TYPES = [
  'Edital',
  'Termo de Referência',
  'Estudo Técnico Preliminar',
];

export interface TenderOptions {
  publicationDate: CalendarDate;
  /** Returns a sequence number that the buyer has not used in that year. */
  allocateSequence(buyerCnpj: string): number;
  /** By default a tender has at most one item per product of its sector. */
  meanItemCount?: number;
}

function skipWeekend(date: CalendarDate): CalendarDate {
  const isWeekend = [0, 6].includes(getDateParts(date).weekday);
  return isWeekend ? skipWeekend(addDays(date, 1)) : date;
}

function generateOfficeTime(random: Random): string {
  return [random.nextInteger(7, 18), random.nextInteger(0, 59), 0]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function generateFiles(random: Random, publishedAt: string): FileRecord[] {
  return FILE_TYPES.slice(0, random.nextInteger(1, FILE_TYPES.length)).map(
    (typeName, index) => ({
      sequencialDocumento: index + 1,
      titulo: `${typeName}.pdf`,
      tipoDocumentoNome: typeName,
      dataPublicacaoPncp: publishedAt,
      statusAtivo: true,
    }),
  );
}

export function generateTender(
  random: Random,
  { publicationDate, allocateSequence, meanItemCount }: TenderOptions,
): SourceTender {
  const sector = random.pickWeighted(SAMPLE_SECTORS);
  const modality = random.pickWeighted(listSectorModalities(sector));
  const status = random.pickWeighted(STATUSES);
  const buyer = pickBuyer(random, sector.department);
  const { cnpj } = buyer.orgaoEntidade;
  const { year } = getDateParts(publicationDate);
  const publishedAt = `${publicationDate}T${generateOfficeTime(random)}`;
  const closingDate = skipWeekend(
    addDays(publicationDate, random.nextInteger(...modality.openDays)),
  );
  const isValueSecret = random.nextBoolean(SECRET_VALUE_SHARE);
  const items = generateItems(random, {
    sector,
    itemCount: random.nextInteger(
      1,
      meanItemCount ? 2 * meanItemCount - 1 : sector.products.length,
    ),
    budget: modality.maxBudget * random.nextNumber(0.3, 1) ** 3,
  });
  const totalValue = items.reduce((sum, item) => sum + item.valorTotal, 0);

  return {
    header: {
      ...buyer,
      numeroControlePNCP: buildControlNumber({
        cnpj,
        year,
        sequence: allocateSequence(cnpj),
      }),
      numeroCompra: String(random.nextInteger(1, 180)),
      processo: `${random.nextInteger(100, 9999)}/${year}`,
      objetoCompra: generateObject(random, sector, buyer),
      modalidadeId: modality.code,
      modalidadeNome: findModalityName(modality.code),
      amparoLegal: { nome: `Lei 14.133/2021, ${modality.article}` },
      situacaoCompraId: status.code,
      situacaoCompraNome: status.name,
      valorTotalEstimado: isValueSecret ? 0 : roundToCents(totalValue),
      dataPublicacaoPncp: publishedAt,
      dataAtualizacaoGlobal: publishedAt,
      dataAberturaProposta: `${addDays(publicationDate, 1)}T08:00:00`,
      dataEncerramentoProposta: `${closingDate}T${random.pickOne(CLOSING_TIMES)}:00`,
      linkSistemaOrigem: null,
    },
    items: isValueSecret
      ? items.map((item) => ({ ...item, ...SECRET_ITEM_FIELDS }))
      : items,
    files: generateFiles(random, publishedAt),
    results: [],
  };
}
