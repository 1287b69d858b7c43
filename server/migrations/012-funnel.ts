export const funnelSql = `
-- Live cards only: the tombstones are in sync_row.
CREATE TABLE card (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  control_number text COLLATE "C" NOT NULL REFERENCES tender (control_number),
  placement jsonb NOT NULL,
  notes text NOT NULL,
  bid_value numeric,
  assignee_id uuid REFERENCES user_account ON DELETE SET NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (control_number, company_id)
);
CREATE INDEX ON card (assignee_id);
`;
