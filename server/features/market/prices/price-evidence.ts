import type { PricedItem, PriceEvidence } from '@tender-finder/domain/market';
import type { Context } from '../../../platform/context';
import { mapAwardsById } from '../history/list-awards';
import { listPurchaseUnits } from './list-units';
import { buildItemProfile, priceItems } from './price-items';
import { toUnitPrice } from './select-votes';

export async function getPriceEvidence(
  context: Context,
  item: PricedItem,
  uf?: string,
): Promise<PriceEvidence> {
  const [pricing] = await priceItems(context, [item], uf);
  if (!pricing) throw new Error('priceItems returned no result for one item');
  const { price, votes } = pricing;
  const [units = []] = await listPurchaseUnits(
    context,
    [buildItemProfile({ ...item, unit: '' })],
    uf,
  );
  const awardsById = await mapAwardsById(
    context.db,
    votes.map(({ awardId }) => awardId),
  );
  const purchases = votes
    .toSorted((left, right) => right.awardedOn.localeCompare(left.awardedOn))
    .flatMap((vote) => {
      const award = awardsById.get(vote.awardId);
      const comparableUnitValue = toUnitPrice(vote.price);
      return award ? { ...award, comparableUnitValue } : [];
    });
  return { ...price, purchases, units };
}
