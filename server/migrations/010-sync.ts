export const syncSql = `
-- pg_restore refreshes materialized views, so a restore starts a new epoch.
CREATE MATERIALIZED VIEW sync_epoch AS SELECT gen_random_uuid() AS epoch;

CREATE TABLE sync_scope (
  id uuid PRIMARY KEY,
  company_id uuid REFERENCES company ON DELETE CASCADE,
  user_id uuid REFERENCES user_account ON DELETE CASCADE,
  version bigint NOT NULL,
  CHECK (id = coalesce(company_id, user_id))
);
CREATE INDEX ON sync_scope (company_id);
CREATE INDEX ON sync_scope (user_id);

CREATE TABLE sync_row (
  scope_id uuid NOT NULL REFERENCES sync_scope ON DELETE CASCADE,
  entity text NOT NULL,
  row_id uuid NOT NULL,
  version bigint NOT NULL,
  field_stamps jsonb NOT NULL DEFAULT '{}',
  is_deleted boolean NOT NULL DEFAULT false,
  survivor_id uuid,
  updated_at timestamptz NOT NULL,
  updated_by uuid REFERENCES user_account ON DELETE SET NULL,
  PRIMARY KEY (scope_id, entity, row_id)
);
CREATE INDEX ON sync_row (scope_id, version);
CREATE INDEX ON sync_row (updated_by);

CREATE TABLE sync_receipt (
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  mutation_id uuid NOT NULL,
  result jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, mutation_id)
);
CREATE INDEX ON sync_receipt (created_at);
`;
