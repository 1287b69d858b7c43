export const accountsSql = `
CREATE TABLE user_account (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  email_confirmed_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE session (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  token_hash text NOT NULL,
  previous_token_hash text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON session (user_id);

CREATE TABLE email_code (
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  purpose text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);
`;
