import {
  buildItemMatch,
  type ItemChoice,
  type ItemMatch,
  type TenderItemMatches,
} from '@tender-finder/domain/products';
import type { Tender, TenderItem } from '@tender-finder/domain/tenders';
import type { Database } from '../../../platform/database';
import type { CompanyScope } from '../../../platform/http';
import { getCompanyProfile } from '../../companies';
import { loadKeywords, matchStoredTenders } from '../../search';
import { listTenderItems, listTendersByControlNumber } from '../../tenders';
import { listItemChoices } from '../queries';
import type { LoadProductIndex } from './index-cache';
import type { ProductIndex } from './product-index';

type KeywordsByItemIndex = Map<number, string>;

interface MatchSources {
  productIndex: ProductIndex;
  keywords: KeywordsByItemIndex | undefined;
  choices: ItemChoice[];
}

/** The first keyword that each item buys, by tender id. */
async function matchKeywords(
  db: Database,
  scope: CompanyScope,
  controlNumbers: string[],
): Promise<Map<number, KeywordsByItemIndex>> {
  const keywords = await loadKeywords(db, await getCompanyProfile(db, scope));
  const tenders = await matchStoredTenders(db, keywords, controlNumbers);
  return new Map(
    tenders.map(({ tenderId, matches }) => {
      const entries = keywords.flatMap(({ label }, keywordIndex) =>
        (matches[keywordIndex]?.itemIndexes ?? []).map(
          (itemIndex) => [itemIndex, label] as const,
        ),
      );
      return [tenderId, new Map(entries.reverse())];
    }),
  );
}

function matchItems(
  tender: Tender,
  items: TenderItem[],
  { productIndex, keywords, choices }: MatchSources,
): ItemMatch[] {
  const ownChoices = new Map(
    choices
      .filter(
        ({ controlNumber, isOwn }) =>
          isOwn && controlNumber === tender.controlNumber,
      )
      .map((choice) => [choice.itemNumber, choice]),
  );
  return items.flatMap((item, itemIndex) => {
    const choice = ownChoices.get(item.number);
    const keyword = keywords?.get(itemIndex) ?? null;
    const productMatch = choice
      ? productIndex.compareProduct(item, choice.productId ?? '')
      : productIndex.findBestMatch(item);
    if (!choice && !keyword && !productMatch) return [];
    return { ...buildItemMatch(tender, item), keyword, ...productMatch };
  });
}

/** Leaves out the unknown tenders. */
export async function listItemMatches(
  {
    db,
    loadProductIndex,
  }: { db: Database; loadProductIndex: LoadProductIndex },
  scope: CompanyScope,
  controlNumbers: string[],
): Promise<TenderItemMatches[]> {
  const [tenders, keywordsByTenderId, productIndex, choices] =
    await Promise.all([
      listTendersByControlNumber(db, controlNumbers),
      matchKeywords(db, scope, controlNumbers),
      loadProductIndex(scope.companyId),
      listItemChoices(db, scope.companyId, controlNumbers),
    ]);
  const results: TenderItemMatches[] = [];
  // One tender at a time lets other requests run between them.
  for (const tender of tenders) {
    const items = await listTenderItems(db, tender.id);
    const keywords = keywordsByTenderId.get(tender.id);
    results.push({
      controlNumber: tender.controlNumber,
      itemCount: items.length,
      matches: matchItems(tender, items, { productIndex, keywords, choices }),
    });
  }
  return results;
}
