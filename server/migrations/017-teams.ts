export const teamsSql = `
CREATE TABLE invitation (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  invited_email text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  invited_by uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  UNIQUE (company_id, invited_email)
);
CREATE INDEX ON invitation (invited_email);
CREATE INDEX ON invitation (invited_by);
`;
