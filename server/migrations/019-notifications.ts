export const notificationsSql = `
CREATE TABLE push_device (
  session_id uuid PRIMARY KEY REFERENCES session ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  provider text NOT NULL,
  token text NOT NULL,
  registered_at timestamptz NOT NULL,
  UNIQUE (token, provider)
);
CREATE INDEX ON push_device (user_id);

-- A finished push has no due_at. It stays for a while, so that it is not queued again.
CREATE TABLE push (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  session_id uuid NOT NULL REFERENCES push_device ON DELETE CASCADE,
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  notice_id text COLLATE "C" NOT NULL,
  provider text NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  due_at timestamptz,
  expires_at timestamptz NOT NULL,
  UNIQUE (session_id, notice_id)
);
CREATE INDEX ON push (provider, due_at, id) WHERE due_at IS NOT NULL;
CREATE INDEX ON push (company_id);
`;
