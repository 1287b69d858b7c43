export const vaultSql = `
-- One row per key in the file store, inserted before the first byte is written.
-- A row without a company marks a file to erase, so deleting a company, by any
-- route, also erases its files.
CREATE TABLE vault_file (
  storage_key uuid PRIMARY KEY,
  company_id uuid REFERENCES company ON DELETE SET NULL,
  -- These three are null until the upload has ended.
  file_ref uuid,
  content_type text,
  size_bytes integer,
  uploaded_at timestamptz NOT NULL,
  UNIQUE (company_id, file_ref)
);

CREATE TABLE document (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  type text NOT NULL,
  title text NOT NULL,
  issuer text NOT NULL,
  issued_at date NOT NULL,
  expires_at date,
  restriction text,
  file_ref uuid NOT NULL,
  content_type text NOT NULL,
  size_bytes integer NOT NULL,
  PRIMARY KEY (company_id, id),
  -- Deferred because deleting a company changes both tables, in either order.
  FOREIGN KEY (company_id, file_ref) REFERENCES vault_file (company_id, file_ref)
    DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON document (company_id, file_ref);
CREATE INDEX ON document (expires_at);

CREATE TABLE checklist_switch (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  control_number text,
  item_id text NOT NULL,
  is_required boolean NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX ON checklist_switch (company_id, item_id, coalesce(control_number, ''));
`;
