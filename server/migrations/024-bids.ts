export const bidsSql = `
CREATE TABLE bid_sheet (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  control_number text COLLATE "C" NOT NULL,
  chosen_items jsonb NOT NULL,
  tax_pct numeric NOT NULL,
  overhead_pct numeric NOT NULL,
  margin_pct numeric NOT NULL,
  unit_price_places smallint NOT NULL,
  validity_days smallint NOT NULL,
  terms text NOT NULL,
  -- The total that was last copied to the card.
  total numeric,
  PRIMARY KEY (company_id, id),
  UNIQUE (control_number, company_id),
  FOREIGN KEY (control_number, company_id) REFERENCES card (control_number, company_id) ON DELETE CASCADE
);

CREATE TABLE bid_item (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  control_number text COLLATE "C" NOT NULL,
  item_number bigint NOT NULL,
  unit_cost numeric,
  freight numeric,
  brand text,
  tax_pct numeric,
  overhead_pct numeric,
  margin_pct numeric,
  typed_unit_price numeric,
  PRIMARY KEY (company_id, id),
  UNIQUE (control_number, company_id, item_number),
  FOREIGN KEY (control_number, company_id) REFERENCES bid_sheet (control_number, company_id) ON DELETE CASCADE
);

CREATE TABLE bid_result (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  won_item_count integer NOT NULL,
  lost_item_count integer NOT NULL,
  pending_item_count integer NOT NULL,
  won_value numeric NOT NULL,
  -- The title of the last notice that the team was sent.
  notified_title text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, id) REFERENCES card ON DELETE CASCADE
);
`;
