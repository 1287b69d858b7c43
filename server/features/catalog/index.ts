export { listCatalogEntries } from './queries';
export type * from './tables';
