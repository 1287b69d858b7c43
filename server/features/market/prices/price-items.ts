import type { PricedItem, ReferencePrice } from '@tender-finder/domain/market';
import type { Context } from '../../../platform/context';
import { cleanSourceText, isValueAbsurd } from '../../ingest';
import { getCoverage } from '../history/period';
import { estimateWinningPrice } from './expected-price';
import { findCandidates } from './find-candidates';
import { listPurchaseUnits } from './list-units';
import { buildMatchProfile, type ProductProfile } from './product-profile';
import { selectVotes, toUnitPrice, type Vote } from './select-votes';
import { type PriceSummary, summarizeVotes } from './summarize-votes';

const CHUNK_SIZE = 25;

interface ItemPricing {
  price: ReferencePrice;
  votes: Vote[];
}

export function buildItemProfile(item: PricedItem): ProductProfile {
  return buildMatchProfile({
    description: cleanSourceText(item.description),
    unit: item.unit ?? '',
    catalogCode: item.catalogCode ?? null,
  });
}

function formatSummary(
  summary: PriceSummary | undefined,
): Pick<ReferencePrice, 'status' | 'median' | 'q1' | 'q3'> {
  if (!summary)
    return { status: 'not_enough_data', median: null, q1: null, q3: null };
  return {
    status: summary.isFirm ? 'ok' : 'too_varied',
    median: toUnitPrice(summary.median),
    q1: toUnitPrice(summary.q1),
    q3: toUnitPrice(summary.q3),
  };
}

/** Gives an item without a unit the one in which it is most often bought. */
async function fillMissingUnits(
  context: Context,
  items: PricedItem[],
  uf: string | undefined,
): Promise<PricedItem[]> {
  const unitlessItems = items.filter(({ unit }) => !unit);
  if (unitlessItems.length === 0) return items;
  const unitsByItem = await listPurchaseUnits(
    context,
    unitlessItems.map(buildItemProfile),
    uf,
  );
  return items.map((item) => ({
    ...item,
    unit: item.unit || unitsByItem[unitlessItems.indexOf(item)]?.[0],
  }));
}

async function priceChunk(
  context: Context,
  requestedItems: PricedItem[],
  uf: string | undefined,
): Promise<ItemPricing[]> {
  const items = (await fillMissingUnits(context, requestedItems, uf)).map(
    (item) => ({ ...item, profile: buildItemProfile(item) }),
  );
  const candidatesByItem = await findCandidates(
    context,
    items.map(({ profile }) => profile),
    uf,
  );
  return items.map(({ profile, ...item }, index) => {
    const quantity = Number(item.quantity ?? 0);
    const { estUnitValue = null } = item;
    const estimate = isValueAbsurd(estUnitValue, null)
      ? 0
      : Number(estUnitValue);
    const votes = selectVotes(candidatesByItem[index] ?? [], profile, quantity);
    const summary = summarizeVotes(votes, profile, quantity);
    const price = {
      ...formatSummary(summary),
      unit: item.unit ?? '',
      purchaseCount: votes.length,
      coverage: getCoverage(votes),
      expectedPrice: estimateWinningPrice(estimate, votes, summary),
    };
    return { price, votes };
  });
}

/** Works in chunks, so that PostgreSQL reads one while this process scores another. */
export async function priceItems(
  context: Context,
  items: PricedItem[],
  uf?: string,
): Promise<ItemPricing[]> {
  const chunks: Promise<ItemPricing[]>[] = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE)
    chunks.push(
      priceChunk(context, items.slice(start, start + CHUNK_SIZE), uf),
    );
  return (await Promise.all(chunks)).flat();
}
