export { listCatalogEntries } from './queries';
export { createCatalogRoutes } from './routes';
export { storeCatalogEntries } from './store-entries';
export type * from './tables';
