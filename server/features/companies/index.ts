export { requireMembership } from './require-membership';
export type * from './tables';
