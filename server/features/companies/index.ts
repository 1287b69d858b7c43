export { companyHandler } from './company-handler';
export { getCompanyProfile } from './company-queries';
export { createCompany } from './create-company';
export {
  deleteMember,
  listMembers,
  memberHandler,
  type StoredMember,
  saveMember,
} from './members';
export { requireMembership } from './require-membership';
export { createCompanyRoutes } from './routes';
export type * from './tables';
