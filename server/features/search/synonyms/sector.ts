/** One sector of the synonym table. Phrases are comma-separated. */
export interface Sector {
  /** Each line lists phrases that mean the same. */
  synonyms: string;
  /** One way: a search for the key also finds each phrase of the value. */
  categories: Record<string, string>;
  /** Phrases that are not a kind of their first word: água sanitária. */
  compounds: string;
}
