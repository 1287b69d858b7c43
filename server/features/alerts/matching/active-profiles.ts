import {
  type AlertCriteria,
  alertCriteriaSchema,
} from '@tender-finder/domain/alerts';
import { FREE_LIMITS } from '@tender-finder/domain/billing';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { findPaidCompanyIds } from '../../billing';

// Bounds the profiles and hits that are in memory at once.
const PAGE_SIZE = 5000;

export interface ActiveProfile extends AlertCriteria {
  companyId: string;
  id: string;
  number: number;
  name: string;
}

/** A company without a subscription keeps only its oldest active profiles. */
async function findProfilesOverFreeLimit(
  context: Context,
): Promise<Set<number>> {
  const { rows } = await sql<{ number: number; companyId: string }>`
    SELECT number, company_id FROM (
      SELECT number, company_id, row_number() OVER (PARTITION BY company_id ORDER BY number) AS position
      FROM alert_profile WHERE active
    ) ranked
    WHERE position > ${FREE_LIMITS.alertProfile}`.execute(context.db);
  const companyIds = new Set(rows.map(({ companyId }) => companyId));
  const paidCompanyIds = await findPaidCompanyIds(context, [...companyIds]);
  return new Set(
    rows
      .filter(({ companyId }) => !paidCompanyIds.has(companyId))
      .map(({ number }) => number),
  );
}

export async function* readActiveProfilePages(
  context: Context,
): AsyncGenerator<ActiveProfile[]> {
  const numbersOverLimit = await findProfilesOverFreeLimit(context);
  let afterNumber: number | undefined = 0;
  while (afterNumber !== undefined) {
    const profiles: ActiveProfile[] = await context.db
      .selectFrom('alertProfile')
      .select([
        'companyId',
        'id',
        'number',
        'name',
        ...alertCriteriaSchema.keyof().options,
      ])
      .where('active', '=', true)
      .where('number', '>', afterNumber)
      .orderBy('number')
      .limit(PAGE_SIZE)
      .execute();
    yield profiles.filter(({ number }) => !numbersOverLimit.has(number));
    afterNumber = profiles[PAGE_SIZE - 1]?.number;
  }
}
