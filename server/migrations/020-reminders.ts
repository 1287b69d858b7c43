export const remindersSql = `
-- The reminders that a device shows by itself.
CREATE TABLE reminder_report (
  session_id uuid PRIMARY KEY REFERENCES session ON DELETE CASCADE,
  local_ids text[] NOT NULL,
  version integer NOT NULL
);

-- The result of the last planning of one company's reminders for one device.
CREATE TABLE reminder_plan (
  session_id uuid NOT NULL REFERENCES session ON DELETE CASCADE,
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  input_version text NOT NULL,
  next_fire_at timestamptz,
  pushed_reminders jsonb NOT NULL,
  PRIMARY KEY (session_id, company_id)
);
CREATE INDEX ON reminder_plan (company_id);
`;
