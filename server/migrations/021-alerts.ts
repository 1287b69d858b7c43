export const alertsSql = `
CREATE TABLE alert_profile (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  number integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  keywords text[] NOT NULL,
  catalog_codes text[] NOT NULL,
  excluded_words text[] NOT NULL,
  ufs text[] NOT NULL,
  cities text[] NOT NULL,
  value_min numeric,
  value_max numeric,
  modalities integer[] NOT NULL,
  active boolean NOT NULL,
  PRIMARY KEY (company_id, id)
);

-- Tenders waiting to be matched. batch_id is null until the ingest run ends.
CREATE TABLE alert_queue (
  tender_id integer NOT NULL,
  batch_id integer
);

-- One row for each profile and batch: a batch can make a million hits.
CREATE TABLE alert_hit_group (
  profile_number integer NOT NULL REFERENCES alert_profile (number) ON DELETE CASCADE,
  batch_id integer NOT NULL,
  created_at timestamptz NOT NULL,
  tender_ids integer[] NOT NULL,
  PRIMARY KEY (profile_number, batch_id)
);

-- The profiles that a tender has hit, which it never hits again.
CREATE TABLE alert_tender (
  tender_id integer PRIMARY KEY REFERENCES tender ON DELETE CASCADE,
  profile_numbers integer[] NOT NULL,
  created_at timestamptz NOT NULL
);
-- Compressing these arrays takes time and saves little.
ALTER TABLE alert_tender ALTER profile_numbers SET STORAGE EXTERNAL;

CREATE TABLE alert_read_mark (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  tender_id integer NOT NULL REFERENCES alert_tender ON DELETE CASCADE,
  PRIMARY KEY (company_id, user_id, tender_id)
);
CREATE INDEX ON alert_read_mark (user_id);
CREATE INDEX ON alert_read_mark (tender_id);

CREATE TABLE digest_state (
  user_id uuid PRIMARY KEY REFERENCES user_account ON DELETE CASCADE,
  unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  claimed_on date,
  covered_until timestamptz NOT NULL
);
`;
