// Copied from the tender, so that one index-only scan filters, sorts and counts.
const FILTER_COLUMN_DEFINITIONS = `
  proposal_close_at timestamptz NOT NULL,
  published_at timestamptz NOT NULL,
  modality_code smallint NOT NULL,
  has_exclusive_items boolean NOT NULL,
  has_goods boolean NOT NULL,
  has_services boolean NOT NULL,
  uf text COLLATE "C" NOT NULL,
  ibge_city_code text COLLATE "C",
  estimated_value numeric`;

const INCLUDED_COLUMNS = `published_at, modality_code, has_exclusive_items,
  has_goods, has_services, uf, ibge_city_code, estimated_value`;

export const searchSql = `
CREATE TABLE search_tender (
  tender_id integer PRIMARY KEY REFERENCES tender ON DELETE CASCADE,
  ${FILTER_COLUMN_DEFINITIONS},
  buyer_cnpj text COLLATE "C" NOT NULL,
  digest text NOT NULL,
  item_numbers bigint[] NOT NULL,
  product_names text[] NOT NULL
);
CREATE INDEX search_tender_closing ON search_tender (proposal_close_at, tender_id)
  INCLUDE (${INCLUDED_COLUMNS});
CREATE INDEX search_tender_uf ON search_tender (uf, proposal_close_at)
  INCLUDE (modality_code, estimated_value);
CREATE INDEX search_tender_modality ON search_tender (modality_code, proposal_close_at)
  INCLUDE (uf, estimated_value);
CREATE INDEX search_tender_buyer ON search_tender (buyer_cnpj);

-- One row per term and tender. In each bit string, bit 0 is the object and
-- bit n is the nth item.
CREATE TABLE search_posting (
  tender_id integer NOT NULL,
  ${FILTER_COLUMN_DEFINITIONS},
  term text COLLATE "C" NOT NULL,
  tier smallint NOT NULL,
  occurs varbit NOT NULL,
  describes varbit NOT NULL,
  names varbit NOT NULL,
  heads varbit NOT NULL
);
CREATE INDEX search_posting_term ON search_posting (term, proposal_close_at, tender_id)
  INCLUDE (tier, ${INCLUDED_COLUMNS}, occurs, describes, names, heads);
-- The postings that are more than mentions, in order of relevance.
CREATE INDEX search_posting_bought ON search_posting (term, tier, proposal_close_at, tender_id)
  INCLUDE (${INCLUDED_COLUMNS}, heads) WHERE tier < 4;
CREATE INDEX search_posting_tender ON search_posting (tender_id);

-- In place of a cascading foreign key, whose check would run for every posting.
CREATE FUNCTION delete_search_postings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_posting WHERE tender_id = OLD.tender_id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_search_postings AFTER DELETE ON search_tender
  FOR EACH ROW EXECUTE FUNCTION delete_search_postings();

CREATE TABLE search_suggestion (
  folded_name text COLLATE "C" NOT NULL,
  name text NOT NULL,
  tender_count integer NOT NULL,
  PRIMARY KEY (folded_name) INCLUDE (name, tender_count)
);
`;
