export { cleanSourceText } from './clean-text';
export type { IngestContext } from './context';
export { requestTenderDetails } from './detail-queue';
export { enqueueIngestRun } from './job-definitions';
export { createIngestJobHandlers } from './jobs';
export type { IngestListener, TenderChange } from './listeners';
export { parseTenderAttachment, parseTenderItem } from './parse-details';
export { isValueAbsurd, parseTenderHeader } from './parse-header';
export { createPncpClient, type PncpClient } from './pncp';
export { OUTAGE_FAILURE_COUNT, type PncpCall, PncpError } from './pncp-service';
export { createIngestRoutes } from './routes';
export * from './source-fields';
export {
  getFirstStartInstant,
  getIngestState,
  recordFirstStart,
} from './state';
export { storeTenderRecords } from './store-headers';
export type * from './tables';
