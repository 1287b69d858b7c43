export const platformSql = `
CREATE TABLE worker_heartbeat (
  worker_id text PRIMARY KEY,
  seen_at timestamptz NOT NULL
);
`;
