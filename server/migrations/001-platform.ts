export const platformSql = `
CREATE TABLE worker_heartbeat (
  worker_id text PRIMARY KEY,
  seen_at timestamptz NOT NULL
);

CREATE UNLOGGED TABLE rate_limit (
  key text PRIMARY KEY,
  use_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
`;
