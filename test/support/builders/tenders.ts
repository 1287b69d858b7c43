import { randomInt } from 'node:crypto';
import {
  buildControlNumber,
  buildPncpPageUrl,
  type Tender,
  type TenderItem,
} from '@tender-finder/domain/tenders';

/** An open tender at `TEST_NOW`, with a unique control number. */
export function buildTender(overrides: Partial<Tender> = {}): Tender {
  const controlNumber =
    overrides.controlNumber ??
    buildControlNumber({
      cnpj: String(randomInt(1e13, 1e14)),
      year: 2027,
      sequence: 12,
    });
  return {
    controlNumber,
    object: 'Aquisição de material de limpeza',
    noticeNumber: '12/2027',
    processNumber: '345/2027',
    modalityCode: 6,
    modalityName: 'Pregão eletrônico',
    legalBasis: 'Lei 14.133/2021, Art. 28, I',
    buyerCnpj: '00000000000100',
    buyerName: 'Prefeitura de Vila Exemplo',
    buyerUnit: null,
    uf: 'MG',
    city: 'Belo Horizonte',
    ibgeCityCode: '3106200',
    estimatedValue: '48500',
    isValueSecret: false,
    isValueAbsurd: false,
    publishedAt: '2027-01-05T13:00:00.000Z',
    proposalOpenAt: '2027-01-06T11:00:00.000Z',
    proposalCloseAt: '2027-01-22T12:00:00.000Z',
    status: 'published',
    sourceUrl: buildPncpPageUrl(controlNumber),
    originUrl: null,
    itemCount: 0,
    hasExclusiveItems: false,
    ...overrides,
  };
}

export function buildTenderItem(
  overrides: Partial<TenderItem> = {},
): TenderItem {
  return {
    number: 1,
    description: 'Detergente neutro 500 ml',
    catalogCode: null,
    quantity: '100',
    unit: 'Frasco',
    estUnitValue: '2.45',
    isValueSecret: false,
    kind: 'goods',
    benefit: null,
    status: 'in_progress',
    hasResult: false,
    ...overrides,
  };
}
