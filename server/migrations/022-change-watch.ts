export const changeWatchSql = `
-- id is the card's. It has no foreign key, because a deletion must be published to devices.
CREATE TABLE change_history (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  events jsonb NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
`;
