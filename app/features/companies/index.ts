export { CompaniesStore } from './companies-store';
export { CompaniesContext, useCompanies, useCompany } from './company-context';
export { CompanyGate } from './company-gate';
export { CompanySheet } from './company-sheet';
export { CompanySwitcher } from './company-switcher';
export { companyScreens } from './screens';
export { useFirstCompanyPrompt } from './use-first-company-prompt';
