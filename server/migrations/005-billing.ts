export const billingSql = `
-- Orders the reads of a store, so that a slow reply never replaces a later one.
CREATE SEQUENCE store_read_number;

CREATE TABLE subscription (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
  purchase_id text NOT NULL,
  plan text NOT NULL CHECK (plan IN ('m1', 'm3', 'm6', 'm12')),
  status text NOT NULL CHECK (status IN ('active', 'grace', 'expired', 'replaced')),
  expires_at timestamptz NOT NULL,
  will_renew boolean NOT NULL,
  read_number bigint NOT NULL DEFAULT 0,
  UNIQUE (store, purchase_id)
);
CREATE INDEX ON subscription (user_id);

CREATE TABLE free_plan_choice (
  company_id uuid PRIMARY KEY REFERENCES company ON DELETE CASCADE,
  chosen_at timestamptz NOT NULL
);

CREATE TABLE store_notification (
  store text NOT NULL,
  id text NOT NULL,
  purchase_id text,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (store, id)
);
`;
