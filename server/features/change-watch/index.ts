export { changeHistoryHandler, listChangeHistories } from './history';
export { createChangeWatchIngestListener } from './ingest-listener';
export { createChangeWatchJobHandlers } from './jobs';
export type * from './tables';
