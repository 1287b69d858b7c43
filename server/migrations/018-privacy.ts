export const privacySql = `
-- A company or an account that nobody can reach any more. Erasing it removes the row.
CREATE TABLE pending_erasure (
  company_id uuid UNIQUE REFERENCES company ON DELETE CASCADE,
  user_id uuid UNIQUE REFERENCES user_account ON DELETE CASCADE,
  CHECK (num_nonnulls(company_id, user_id) = 1)
);

CREATE TABLE usage_count (
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  date date NOT NULL,
  event_name text NOT NULL,
  event_count integer NOT NULL,
  PRIMARY KEY (user_id, date, event_name)
);
CREATE INDEX ON usage_count (date);

-- No foreign key: by law these rows outlive the account.
CREATE TABLE access_record (
  user_id uuid NOT NULL,
  ip_address text NOT NULL,
  accessed_at timestamptz NOT NULL
);
CREATE INDEX ON access_record (user_id);
CREATE INDEX ON access_record (accessed_at);
`;
