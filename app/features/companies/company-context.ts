import type { Company } from '@tender-finder/domain/companies';
import { createRequiredContext } from '../../platform/required-context';
import type { Replica } from '../sync';
import type { CompaniesStore } from './companies-store';

export const [CompaniesContext, useCompanies] =
  createRequiredContext<CompaniesStore>('CompaniesContext');

export interface CurrentCompany {
  company: Company;
  replica: Replica;
}

/** The company on screen. `CompanyGate` provides it. */
export const [CurrentCompanyContext, useCompany] =
  createRequiredContext<CurrentCompany>('CurrentCompanyContext');
