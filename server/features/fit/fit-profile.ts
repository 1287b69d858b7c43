import type { CompanyProfile } from '@tender-finder/domain/companies';
import { toBrasiliaDate } from '@tender-finder/domain/time';
import { evaluateChecklist } from '@tender-finder/domain/vault';
import type { Context } from '../../platform/context';
import type { CompanyScope } from '../../platform/http';
import { getCompanyProfile } from '../companies';
import { type Keyword, loadKeywords } from '../search';
import { loadChecklistData } from '../vault';

/** Everything about a company that its scores depend on. */
export interface FitProfile {
  company: CompanyProfile;
  /** The company's keywords, then its catalogue codes. */
  keywords: Keyword[];
  /** The tenders that have checklist switches of their own. */
  switchedControlNumbers: string[];
  /** Without `controlNumber`, the count for every tender that has no switches. */
  countRedItems(controlNumber?: string): number;
}

export async function loadFitProfile(
  { db, clock }: Context,
  scope: CompanyScope,
): Promise<FitProfile> {
  const [company, { documents, switches }] = await Promise.all([
    getCompanyProfile(db, scope),
    loadChecklistData(db, scope.companyId),
  ]);
  const today = toBrasiliaDate(clock.now());
  return {
    company,
    keywords: await loadKeywords(db, company),
    switchedControlNumbers: [
      ...new Set(switches.flatMap(({ controlNumber }) => controlNumber ?? [])),
    ],
    countRedItems(controlNumber) {
      // The closing date only decides between green and amber.
      const tender = controlNumber
        ? { controlNumber, proposalCloseAt: null }
        : undefined;
      return evaluateChecklist({ documents, switches, today, tender }).redCount;
    },
  };
}
