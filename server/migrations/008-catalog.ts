export const catalogSql = `
-- Bounded by the size of the federal catalogues, so it is never pruned.
CREATE TABLE catalog_entry (
  code text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  description text NOT NULL,
  kind text NOT NULL,
  monthly_award_count integer NOT NULL,
  words tsvector NOT NULL
);
CREATE INDEX ON catalog_entry USING gin (words);
`;
