import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { listTenderItems } from '../tenders';
import { DESCRIBES, HEADS, NAMES, type Role } from './analysis/roles';
import {
  type AnalyzedTender,
  analyzeTender,
  type Unit,
} from './matching/analyze-tender';
import type { Keyword } from './matching/keyword';
import { type KeywordMatch, matchKeyword } from './matching/match-keyword';
import type { Clause } from './matching/parse-query';
import type { Posting } from './tables';

type TermPosting = Omit<Posting, 'tier'>;

interface TenderPostings {
  id: number;
  object: string;
  /** Null for a tender that is not open, which the index lacks. */
  unitCount: number | null;
  postings: TermPosting[];
}

export interface TenderMatches {
  tenderId: number;
  itemCount: number;
  /** In the order of the keywords. */
  matches: (KeywordMatch | undefined)[];
}

async function listTenderPostings(
  db: Database,
  controlNumbers: string[],
  clauses: Clause[],
): Promise<TenderPostings[]> {
  const terms = clauses.flatMap((clause) => [
    ...clause.terms,
    ...clause.exclusions.flat(),
  ]);
  const { rows } = await sql<TenderPostings>`
    SELECT id, object,
      (SELECT cardinality(item_numbers) + 1 FROM search_tender WHERE tender_id = id) AS unit_count,
      (
        SELECT coalesce(json_agg(posting), '[]') FROM (
          SELECT term, occurs, describes, names, heads FROM search_posting
          WHERE term = ANY(${terms}) AND tender_id = id
            AND proposal_close_at = tender.proposal_close_at
        ) posting
      ) AS postings
    FROM tender WHERE control_number = ANY(${controlNumbers})`.execute(db);
  return rows;
}

function readRole(posting: TermPosting, unitIndex: number): Role {
  const readFlag = (bits: string, flag: Role): Role =>
    bits[unitIndex] === '1' ? flag : 0;
  return (
    readFlag(posting.describes, DESCRIBES) |
    readFlag(posting.names, NAMES) |
    readFlag(posting.heads, HEADS)
  );
}

/** The inverse of `buildPostings`. The units have no source text. */
function restoreAnalysis(
  postings: TermPosting[],
  unitCount: number,
): AnalyzedTender {
  const units = Array.from({ length: unitCount }, (): Unit => ({
    source: '',
    text: new Map(),
  }));
  const unitIndexesByTerm = new Map<string, number[]>();
  for (const posting of postings) {
    const unitIndexes = Array.from(
      posting.occurs.matchAll(/1/g),
      ({ index }) => index,
    );
    unitIndexesByTerm.set(posting.term, unitIndexes);
    for (const index of unitIndexes)
      units[index]?.text.set(posting.term, readRole(posting, index));
  }
  return { units, unitIndexesByTerm };
}

async function loadAnalysis(
  db: Database,
  { id, object, unitCount, postings }: TenderPostings,
  clauses: Clause[],
): Promise<AnalyzedTender> {
  // The index has no word order, so a quoted phrase is checked against the text.
  const hasPhraseCandidate = clauses.some(
    ({ terms, phrasePatterns }) =>
      phrasePatterns.length > 0 &&
      terms.every((term) => postings.some((posting) => posting.term === term)),
  );
  if (unitCount !== null && !hasPhraseCandidate)
    return restoreAnalysis(postings, unitCount);
  return analyzeTender({ object, items: await listTenderItems(db, id) });
}

/** `matchKeyword` for the tenders that exist, open or not, reusing the index's analysis. */
export async function matchStoredTenders(
  db: Database,
  keywords: Keyword[],
  controlNumbers: string[],
): Promise<TenderMatches[]> {
  const clauses = keywords.flatMap((keyword) => keyword.clauses);
  const results: TenderMatches[] = [];
  // One tender at a time bounds the memory held and the time between queries.
  for (const tender of await listTenderPostings(db, controlNumbers, clauses)) {
    const analysis = await loadAnalysis(db, tender, clauses);
    results.push({
      tenderId: tender.id,
      itemCount: analysis.units.length - 1,
      matches: keywords.map((keyword) => matchKeyword(keyword, analysis)),
    });
  }
  return results;
}
