export { checklistSwitchHandler } from './checklist-switches';
export { documentHandler } from './document-handler';
export { enqueueFileErasure } from './erase-files';
export { createVaultJobHandlers } from './jobs';
export { openFile } from './open-file';
export { listDocuments, loadChecklistData } from './queries';
export { createVaultRoutes } from './routes';
export { storeFile } from './store-file';
export type * from './tables';
