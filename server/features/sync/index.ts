export type {
  EntityHandler,
  SyncRules,
  Write,
  WriteContext,
} from './entity-handler';
export { createSyncJobHandlers } from './jobs';
export { listEntityRows } from './list-rows';
export { pruneTenderRows } from './prune-tender-rows';
export { createSyncRoutes } from './routes';
export { createTableHandler } from './table-handler';
export type * from './tables';
export { lockScope, publishChange } from './versions';
