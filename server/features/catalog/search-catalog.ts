import type { CatalogEntry } from '@tender-finder/domain/catalog';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { ENTRY_COLUMNS } from './queries';
import { splitWords } from './words';

const MAX_RESULT_COUNT = 20;
// The catalogue omits prepositions: "LUVA PROCEDIMENTO".
const STOP_WORDS = new Set('de da do das dos para com em e'.split(' '));
// Words match as prefixes, so cutting a plural ending also finds the singular.
const PLURAL_ENDING = /(?<=[a-z]{3})(?:[oa]es|is|ns|es|s)$/;

/** A number must match whole; a word may still be being typed. */
function toQueryOperand(word: string): string {
  return /^\d/.test(word) ? word : `${word.replace(PLURAL_ENDING, '')}:*`;
}

export async function searchCatalog(
  db: Database,
  text: string,
): Promise<CatalogEntry[]> {
  const entries = db
    .selectFrom('catalogEntry')
    .select(ENTRY_COLUMNS)
    .limit(MAX_RESULT_COUNT);
  // Notices also write a code as BR0267203.
  const codePrefix = /^(?:br)?0*(\d+)$/i.exec(text.replace(/[. ]/g, ''))?.[1];
  if (codePrefix) {
    return entries
      .where('code', 'like', `${codePrefix}%`)
      .orderBy('code')
      .execute();
  }

  const operands = splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map(toQueryOperand);
  const firstWord = operands.find((operand) => operand.endsWith('*'));
  if (!firstWord) return [];
  return entries
    .where(sql<boolean>`words @@ ${operands.join(' & ')}::tsquery`)
    .orderBy(sql`words @@ ${`${firstWord}A`}::tsquery`, 'desc')
    .orderBy('monthlyAwardCount', 'desc')
    .orderBy('code')
    .execute();
}
