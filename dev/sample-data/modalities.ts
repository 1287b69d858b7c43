import type { SampleSector } from './catalog';

export interface SampleModality {
  code: number;
  weight: number;
  /** Of Lei 14.133/2021. */
  article: string;
  /** The range of days between publication and closing. */
  openDays: [min: number, max: number];
  /** In reais. */
  maxBudget: number;
}

const ELECTRONIC_AUCTION: SampleModality = {
  code: 6,
  weight: 60,
  article: 'Art. 28, I',
  openDays: [10, 30],
  maxBudget: 900_000,
};
const IN_PERSON_AUCTION: SampleModality = {
  ...ELECTRONIC_AUCTION,
  code: 7,
  weight: 3,
};
const WAIVER: SampleModality = {
  code: 8,
  weight: 35,
  article: 'Art. 75, II',
  openDays: [3, 9],
  maxBudget: 45_000,
};
const ACCREDITATION: SampleModality = {
  code: 12,
  weight: 10,
  article: 'Art. 79, I',
  openDays: [30, 42],
  maxBudget: 600_000,
};
const SOLE_SOURCE: SampleModality = {
  code: 9,
  weight: 5,
  article: 'Art. 74, I',
  openDays: [3, 9],
  maxBudget: 200_000,
};
const ELECTRONIC_COMPETITION: SampleModality = {
  code: 4,
  weight: 9,
  article: 'Art. 28, II',
  openDays: [20, 40],
  maxBudget: 6_000_000,
};
const IN_PERSON_COMPETITION: SampleModality = {
  ...ELECTRONIC_COMPETITION,
  code: 5,
  weight: 1,
};

const MODALITIES_BY_KIND: Record<SampleSector['kind'], SampleModality[]> = {
  goods: [ELECTRONIC_AUCTION, IN_PERSON_AUCTION, WAIVER],
  services: [
    ELECTRONIC_AUCTION,
    IN_PERSON_AUCTION,
    WAIVER,
    ACCREDITATION,
    SOLE_SOURCE,
  ],
  works: [ELECTRONIC_COMPETITION, IN_PERSON_COMPETITION],
};

/** The modalities whose budget can pay for any of the sector's products. */
export function listSectorModalities(sector: SampleSector): SampleModality[] {
  return MODALITIES_BY_KIND[sector.kind].filter(({ maxBudget }) =>
    sector.products.every(({ typicalPrice }) => typicalPrice < maxBudget),
  );
}
