export const billingSql = `
CREATE TABLE subscription (
  user_id uuid PRIMARY KEY REFERENCES user_account ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
`;
