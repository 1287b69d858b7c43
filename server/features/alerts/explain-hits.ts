import type { HitReason } from '@tender-finder/domain/alerts';
import type { MatchedItem } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import {
  buildKeywordExcerpt,
  compileKeyword,
  type Keyword,
  matchStoredTenders,
  type TenderMatches,
} from '../search';
import type { StoredTender } from '../tenders';
import { loadProfileKeywords } from './profile-keywords';

interface StoredHit {
  tender: StoredTender;
  profileNumbers: number[];
}

interface Profile {
  id: string;
  name: string;
  number: number;
  keywords: Keyword[];
}

interface Explanation {
  reasons: HitReason[];
  /** Ascending indexes of the items that any of the hit's profiles matches. */
  itemIndexes: number[];
}

async function loadProfiles(
  db: Database,
  profileNumbers: number[],
): Promise<Profile[]> {
  const rows = await db
    .selectFrom('alertProfile')
    .selectAll()
    .where((eb) => eb('number', '=', eb.fn.any(eb.val(profileNumbers))))
    .orderBy('number')
    .execute();
  const profiles: Profile[] = [];
  for (const row of rows)
    profiles.push({ ...row, keywords: await loadProfileKeywords(db, row) });
  return profiles;
}

/** `matches` is in the order of `keywords`, which include those of `profiles`. */
function explainHit(
  profiles: Profile[],
  keywords: Keyword[],
  matches: TenderMatches['matches'],
): Explanation {
  const matchesByKeyword = new Map(
    keywords.map((keyword, index) => [keyword, matches[index]]),
  );
  const itemIndexes = profiles
    .flatMap((profile) => profile.keywords)
    .flatMap((keyword) => matchesByKeyword.get(keyword)?.itemIndexes ?? []);
  return {
    reasons: profiles.map((profile) => ({
      alertProfileId: profile.id,
      profileName: profile.name,
      keywords: profile.keywords
        .filter((keyword) => matchesByKeyword.get(keyword))
        .map(({ label }) => label),
    })),
    itemIndexes: [...new Set(itemIndexes)].sort((left, right) => left - right),
  };
}

async function addMatchedItems<Hit extends StoredHit & Explanation>(
  db: Database,
  hits: Hit[],
): Promise<(Hit & { matchedItem: MatchedItem | null })[]> {
  const { rows: items } = await sql<{
    tenderId: number;
    number: number;
    description: string;
  }>`
    SELECT tender_id, number, description
    FROM unnest(
      ${hits.map(({ tender }) => tender.id)}::integer[],
      ${hits.map(({ itemIndexes }) => itemIndexes[0] ?? null)}::integer[]
    ) AS hit (tender_id, item_index)
    JOIN search_tender USING (tender_id)
    JOIN tender_item USING (tender_id)
    WHERE number = item_numbers[item_index + 1]`.execute(db);

  return hits.map((hit) => {
    const item = items.find(({ tenderId }) => tenderId === hit.tender.id);
    if (!item) return { ...hit, matchedItem: null };
    const keywords = hit.reasons
      .flatMap((reason) => reason.keywords)
      .map(compileKeyword);
    const matchedItem = {
      number: item.number,
      segments: buildKeywordExcerpt(item.description, keywords),
      otherItemCount: hit.itemIndexes.length - 1,
    };
    return { ...hit, matchedItem };
  });
}

/** Reasons are computed on read, so they include the items that loaded after the hit. */
export async function explainHits<Hit extends StoredHit>(
  db: Database,
  hits: Hit[],
): Promise<
  (Hit & { reasons: HitReason[]; matchedItem: MatchedItem | null })[]
> {
  if (hits.length === 0) return [];
  const profiles = await loadProfiles(
    db,
    hits.flatMap(({ profileNumbers }) => profileNumbers),
  );
  const keywords = profiles.flatMap((profile) => profile.keywords);
  const results = await matchStoredTenders(
    db,
    keywords,
    hits.map(({ tender }) => tender.controlNumber),
  );
  const matchesByTender = new Map(
    results.map(({ tenderId, matches }) => [tenderId, matches]),
  );
  const explainedHits = hits.map((hit) => ({
    ...hit,
    ...explainHit(
      profiles.filter(({ number }) => hit.profileNumbers.includes(number)),
      keywords,
      matchesByTender.get(hit.tender.id) ?? [],
    ),
  }));
  return addMatchedItems(db, explainedHits);
}
