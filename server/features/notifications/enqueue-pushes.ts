import { createHash } from 'node:crypto';
import {
  buildCompanyLink,
  type Notice,
  type PushProvider,
} from '@tender-finder/domain/notifications';
import { truncateText } from '@tender-finder/domain/text';
import { DAY_MS, type Instant } from '@tender-finder/domain/time';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';
import { defineSendJob } from './job-definitions';

// At 3 bytes for each character, these keep a payload under the providers' 4,096.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 500;
const MAX_LINK_LENGTH = 500;

const NOTICE_LIFETIME_MS = DAY_MS;

type QueueContext = Pick<Context, 'db' | 'clock'>;

type QueuedNotice = Notice & { companyId: string; expiresAt: Instant };

export interface CompanyNotice extends Omit<Notice, 'id' | 'link'> {
  companyId: string;
  /** An idempotency key, unique within the company and remembered for three days. */
  key: string;
  /** The in-app path that a tap opens, such as `/agenda`. */
  path: string;
}

function fitText(text: string, maxLength: number): string {
  // Control characters take 6 bytes in JSON, and PostgreSQL refuses a lone surrogate.
  return truncateText(text.replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, ' '), maxLength);
}

function fitPayload(notice: QueuedNotice): QueuedNotice {
  if (notice.link.length > MAX_LINK_LENGTH) {
    throw new RangeError(
      `link has ${notice.link.length} characters, expected at most ${MAX_LINK_LENGTH}`,
    );
  }
  return {
    ...notice,
    title: fitText(notice.title, MAX_TITLE_LENGTH),
    body: fitText(notice.body, MAX_BODY_LENGTH),
  };
}

/** `deviceJoin` joins each `notice` to its recipients in `push_device`. */
async function enqueuePushes(
  { db, clock }: QueueContext,
  notices: readonly QueuedNotice[],
  deviceJoin: RawBuilder<unknown>,
): Promise<void> {
  if (notices.length === 0) return;
  // The row locks skip a device or company that is being deleted, whose
  // foreign key would otherwise fail the caller's transaction.
  const { rows } = await sql<{ provider: PushProvider }>`
    WITH inserted AS (
      INSERT INTO push (session_id, provider, company_id, notice_id, kind, title, body, link, due_at, expires_at)
      SELECT push_device.session_id, push_device.provider, company.id, notice.id, notice.kind,
        notice.title, notice.body, notice.link, ${clock.now()}, notice."expiresAt"
      FROM json_to_recordset(${JSON.stringify(notices.map(fitPayload))}) AS notice (
        id text, kind text, title text, body text, link text,
        "companyId" uuid, "sessionId" uuid, "expiresAt" timestamptz
      )
      JOIN company ON company.id = notice."companyId"
      ${deviceJoin}
      FOR KEY SHARE OF company, push_device
      ON CONFLICT (session_id, notice_id) DO NOTHING
      RETURNING provider
    )
    SELECT DISTINCT provider FROM inserted`.execute(db);
  // No job key: it would make concurrent callers wait for each other's commit.
  for (const { provider } of rows)
    await enqueueJob(db, defineSendJob(provider), {});
}

/** Queues each notice for every device of its company's members. Pass the transaction that causes them. */
export async function notifyCompanies(
  context: QueueContext,
  notices: readonly CompanyNotice[],
): Promise<void> {
  const expiresAt = new Date(
    context.clock.now().getTime() + NOTICE_LIFETIME_MS,
  ).toISOString();
  await enqueuePushes(
    context,
    notices.map(({ companyId, key, kind, title, body, path }) => ({
      id: createHash('sha256')
        .update(`${companyId}:${key}`)
        .digest('base64url'),
      link: buildCompanyLink(path, companyId),
      companyId,
      kind,
      title,
      body,
      expiresAt,
    })),
    sql`
      JOIN membership ON membership.company_id = company.id
      JOIN push_device ON push_device.user_id = membership.user_id`,
  );
}

/** Queues each notice for one device, once for each `id`. */
export async function notifyDevices(
  context: QueueContext,
  notices: readonly (QueuedNotice & { sessionId: string })[],
): Promise<void> {
  await enqueuePushes(
    context,
    notices,
    sql`JOIN push_device ON push_device.session_id = notice."sessionId"`,
  );
}
