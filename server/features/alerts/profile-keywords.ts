import type { AlertCriteria } from '@tender-finder/domain/alerts';
import type { Database } from '../../platform/database';
import {
  addExclusions,
  type Keyword,
  loadKeywords,
  parseExclusions,
} from '../search';

/** The profile's keywords and catalogue codes, each narrowed by its excluded words. */
export async function loadProfileKeywords(
  db: Database,
  criteria: AlertCriteria,
): Promise<Keyword[]> {
  const exclusions = parseExclusions(criteria.excludedWords);
  const keywords = await loadKeywords(db, criteria);
  return keywords.map((keyword) => addExclusions(keyword, exclusions));
}
