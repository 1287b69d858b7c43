export { addSampleResults, generateMonthPrices } from './awards';
export { completeCnpj, pickBuyer, type SampleBuyer } from './buyers';
export * from './catalog';
export { roundToCents } from './items';
export { createRandom, type Random } from './random';
export {
  generateDayTenders,
  generateOpenTenders,
  MAX_OPEN_DAYS,
} from './tenders';
