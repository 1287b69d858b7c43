export const settingsSql = `
-- A user who never changed a setting has no row.
CREATE TABLE user_settings (
  user_id uuid PRIMARY KEY REFERENCES user_account ON DELETE CASCADE,
  id uuid NOT NULL CHECK (id = user_id),
  biometric_lock boolean NOT NULL,
  notif_prefs jsonb NOT NULL,
  reminder_lead_days integer[] NOT NULL,
  email_digest boolean NOT NULL,
  share_usage_data boolean NOT NULL
);
`;
