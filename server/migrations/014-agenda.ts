export const agendaSql = `
CREATE TABLE reminder (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  id uuid NOT NULL,
  title text NOT NULL,
  due_at timestamptz NOT NULL,
  -- No foreign key: a reminder outlives the cached tender.
  linked_control_number text,
  done boolean NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON reminder (done, due_at);
`;
