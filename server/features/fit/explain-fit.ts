import type { Fit } from '@tender-finder/domain/fit';
import { tenderNotFoundProblem } from '@tender-finder/domain/tenders';
import type { Context } from '../../platform/context';
import { ProblemError } from '../../platform/http';
import { findTender, listTenderItems } from '../tenders';
import type { FitProfile } from './fit-profile';
import { listReasons } from './reasons';
import { scoreTenders } from './score-tenders';

export async function explainFit(
  { db, clock }: Context,
  profile: FitProfile,
  controlNumber: string,
): Promise<Fit> {
  const [tender, [scored]] = await Promise.all([
    findTender(db, controlNumber),
    scoreTenders(db, profile, [controlNumber]),
  ]);
  if (!tender || !scored) {
    throw new ProblemError(
      tenderNotFoundProblem,
      `No tender has controlNumber ${controlNumber}`,
    );
  }
  const items = await listTenderItems(db, tender.id);
  const matchedItems = items.filter(
    (_, index) => scored.itemBits[index] === '1',
  );
  const matchedKeywords = profile.keywords.filter(
    (_, index) => scored.keywordBits[index] === '1',
  );
  return {
    controlNumber,
    score: scored.score,
    hasProductMatch: scored.hasProductMatch,
    reasons: listReasons({
      profile,
      tender,
      scored,
      itemCount: items.length,
      matchedItemCount: matchedItems.length,
      matchedKeywordCount: matchedKeywords.length,
    }),
    matchedKeywords: matchedKeywords.map(({ label }) => label),
    itemNumbers: matchedItems.map(({ number }) => number),
    computedAt: clock.now().toISOString(),
  };
}
