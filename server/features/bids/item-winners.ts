import { formatCnpj } from '@tender-finder/domain/companies';
import type { Award } from '@tender-finder/domain/market';
import type { ItemWinner } from '@tender-finder/domain/tenders';
import type { Context } from '../../platform/context';
import { findPaidCompanyIds } from '../billing';
import { listCompanies } from '../companies';
import { listTenderAwards } from '../market';

async function hasPaidCompany(
  context: Context,
  userId: string,
): Promise<boolean> {
  const companies = await listCompanies(context.db, userId);
  const paidIds = await findPaidCompanyIds(
    context,
    companies.map(({ id }) => id),
  );
  return paidIds.size > 0;
}

function toItemWinner({ supplier, unitValue }: Award): ItemWinner {
  const hasCnpj = supplier.taxId === formatCnpj(supplier.id);
  return {
    winnerCnpj: hasCnpj ? supplier.id : null,
    winnerName: supplier.name,
    awardedUnitValue: unitValue,
  };
}

/** Keyed by item number. Empty unless one of the user's companies has a subscription. */
export async function mapItemWinners(
  context: Context,
  controlNumber: string,
  userId: string,
): Promise<Map<number, ItemWinner>> {
  const awards = await listTenderAwards(context.db, controlNumber);
  const winners = new Map<number, ItemWinner>();
  if (awards.length === 0 || !(await hasPaidCompany(context, userId)))
    return winners;
  // Each item's lowest award comes first.
  for (const award of awards) {
    if (!winners.has(award.itemNumber))
      winners.set(award.itemNumber, toItemWinner(award));
  }
  return winners;
}
