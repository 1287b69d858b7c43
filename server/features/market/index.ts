export { isHistoryLoading } from './comprasgov/check-files';
export type { PriceFileKey } from './comprasgov/download-file';
export type { MarketContext, ResultListener } from './context';
export { type AwardRecord, buildTenderPurchase } from './history/award-record';
export { listTenderAwards } from './history/list-awards';
export { storeAwards } from './history/store-awards';
export { runHistoryTransaction, vacuumHistory } from './history/transaction';
export {
  createMarketJobHandlers,
  marketIngestListener,
  marketJobs,
  startMarketJobs,
} from './jobs';
export { COUNTED_TERMS, isPackClass } from './prices/lexicon';
export {
  isContent,
  listSharedMeasures,
  listUnsharedMeasures,
  type Measure,
} from './prices/measures';
export {
  buildProductProfile,
  type ProductProfile,
} from './prices/product-profile';
export {
  compareForms,
  compareUnits,
  isBulkUnit,
  isCombination,
} from './prices/score-match';
export { parseItemResults } from './results/parse-results';
export { createMarketRoutes } from './routes';
export type * from './tables';
