import type { UserSettings } from '@tender-finder/domain/settings';
import type { Instant } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { buildInsertSql } from '../../platform/bulk-insert';
import type { Database } from '../../platform/database';
import type { PushedReminder } from './tables';

export interface StalePlan {
  sessionId: string;
  companyId: string;
  inputVersion: string;
}

export interface Plan extends StalePlan {
  nextFireAt: Instant | null;
  pushedReminders: PushedReminder[];
}

/** A null field has no stored row. */
export interface Recipient extends StalePlan {
  legalName: string;
  companyCount: number;
  notifPrefs: UserSettings['notifPrefs'] | null;
  reminderLeadDays: number[] | null;
  localIds: string[] | null;
  pushedReminders: PushedReminder[] | null;
}

/** The plans that have a reminder due or whose input has changed. It reads no card, document or reminder. */
export async function listStalePlans(
  db: Database,
  now: Date,
): Promise<StalePlan[]> {
  const { rows } = await sql<StalePlan>`
    SELECT latest.*
    FROM (
      SELECT push_device.session_id, membership.company_id,
        concat(company_scope.version, ':', user_scope.version, ':', reminder_report.version) AS input_version
      FROM push_device
      JOIN membership USING (user_id)
      LEFT JOIN reminder_report USING (session_id)
      LEFT JOIN sync_scope AS company_scope ON company_scope.id = membership.company_id
      LEFT JOIN sync_scope AS user_scope ON user_scope.id = membership.user_id
    ) AS latest
    LEFT JOIN reminder_plan USING (session_id, company_id)
    WHERE reminder_plan.input_version IS DISTINCT FROM latest.input_version
      OR reminder_plan.next_fire_at <= ${now}
    ORDER BY latest.company_id`.execute(db);
  return rows;
}

/** Omits deleted sessions and companies, and keeps the others until `transaction` ends. */
export async function lockRecipients(
  transaction: Database,
  plans: StalePlan[],
): Promise<Recipient[]> {
  const { rows } = await sql<Recipient>`
    SELECT stale.*, legal_name, notif_prefs, reminder_lead_days, local_ids, pushed_reminders,
      (SELECT count(*) FROM membership WHERE user_id = session.user_id) AS company_count
    FROM unnest(
      ${plans.map(({ sessionId }) => sessionId)}::uuid[],
      ${plans.map(({ companyId }) => companyId)}::uuid[],
      ${plans.map(({ inputVersion }) => inputVersion)}::text[]
    ) AS stale (session_id, company_id, input_version)
    LEFT JOIN reminder_plan USING (session_id, company_id)
    LEFT JOIN reminder_report USING (session_id)
    JOIN session ON session.id = stale.session_id
    JOIN company ON company.id = stale.company_id
    LEFT JOIN user_settings ON user_settings.user_id = session.user_id
    FOR KEY SHARE OF company, session`.execute(transaction);
  return rows;
}

export async function savePlans(db: Database, plans: Plan[]): Promise<void> {
  await sql`
    ${buildInsertSql('reminderPlan', plans)}
    ON CONFLICT (session_id, company_id) DO UPDATE SET
      input_version = excluded.input_version,
      next_fire_at = excluded.next_fire_at,
      pushed_reminders = excluded.pushed_reminders`.execute(db);
}

export async function saveReport(
  db: Database,
  sessionId: string,
  localIds: string[],
): Promise<void> {
  await sql`
    INSERT INTO reminder_report (session_id, local_ids, version) VALUES (${sessionId}, ${localIds}, 1)
    ON CONFLICT (session_id) DO UPDATE
    SET local_ids = excluded.local_ids, version = reminder_report.version + 1
    WHERE reminder_report.local_ids <> excluded.local_ids`.execute(db);
}

export async function listPushedIds(
  db: Database,
  sessionId: string,
): Promise<string[]> {
  const plans = await db
    .selectFrom('reminderPlan')
    .select('pushedReminders')
    .where('sessionId', '=', sessionId)
    .execute();
  return plans.flatMap(({ pushedReminders }) =>
    pushedReminders.map(({ id }) => id),
  );
}
