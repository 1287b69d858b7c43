export {
  findTender,
  listTenderItems,
  listTenders,
  listTendersByControlNumber,
  type StoredTender,
  TENDER_COLUMNS,
  toStoredTender,
} from './queries';
export { requireTender } from './require-tender';
export {
  deleteTenders,
  listEndedTenders,
  unloadTenderItems,
} from './retention';
export { createTenderRoutes } from './routes';
export {
  replaceTenderAttachments,
  replaceTenderItems,
  type RowDifference,
} from './store-details';
export {
  type HeaderChange,
  markTenderWithdrawn,
  upsertTenderHeaders,
} from './store-headers';
export type * from './tables';
