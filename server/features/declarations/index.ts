export { legalDetailsHandler } from './legal-details-handler';
export type * from './tables';
