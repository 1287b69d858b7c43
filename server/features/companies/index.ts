export { companyHandler } from './company-handler';
export { getCompanyProfile, listCompanies } from './company-queries';
export { createCompany, requireCompanyQuota } from './create-company';
export { eraseCompanies } from './erase-companies';
export { lockUserCompanies } from './lock-user-companies';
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
