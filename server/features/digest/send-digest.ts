import {
  DAY_MS,
  type Instant,
  MINUTE_MS,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import type { Mailer } from '../../platform/mail';
import { collectSections, type DigestQuery } from './collect-sections';
import { listDueRecipients } from './recipients';
import { type CompanyDigest, renderDigest } from './render-digest';

/** Hits and changes are dated before they commit, so the latest are left to the next digest. */
const COMMIT_MARGIN_MS = 5 * MINUTE_MS;

export interface DigestContext extends Context {
  mailer: Mailer;
  config: { publicUrl: string };
}

/** Returns undefined when another job has claimed the user's digest of today. */
function claimDigest(
  { db, clock }: Context,
  userId: string,
): Promise<{ unsubscribeToken: string; coveredUntil: Instant } | undefined> {
  const claimedOn = toBrasiliaDate(clock.now());
  return db
    .insertInto('digestState')
    .values({
      userId,
      claimedOn,
      coveredUntil: new Date(clock.now().getTime() - DAY_MS),
    })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ claimedOn })
        .where('digestState.claimedOn', 'is distinct from', claimedOn),
    )
    .returning(['unsubscribeToken', 'coveredUntil'])
    .executeTakeFirst();
}

async function collectCompanyDigests(
  context: Context,
  query: Omit<DigestQuery, 'companyId'>,
): Promise<CompanyDigest[]> {
  const companies = await context.db
    .selectFrom('membership')
    .innerJoin('company', 'company.id', 'membership.companyId')
    .select(['companyId', 'legalName'])
    .where('userId', '=', query.userId)
    .orderBy('legalName')
    .execute();
  const digests: CompanyDigest[] = [];
  for (const { companyId, legalName } of companies) {
    const sections = await collectSections(context, { ...query, companyId });
    if (sections.length > 0) digests.push({ companyId, legalName, sections });
  }
  return digests;
}

/**
 * The day is claimed before sending, so no retry sends a second message. If the
 * worker is killed in between, the next day's digest covers both days.
 */
export async function sendDigest(
  context: DigestContext,
  userId: string,
): Promise<void> {
  const { db, clock, mailer, config } = context;
  const [recipient] = await listDueRecipients(context, userId);
  if (!recipient) return;
  const claim = await claimDigest(context, userId);
  if (!claim) return;

  const { unsubscribeToken, coveredUntil: createdAfter } = claim;
  const createdUntil = new Date(
    clock.now().getTime() - COMMIT_MARGIN_MS,
  ).toISOString();
  const stateUpdate = db
    .updateTable('digestState')
    .where('userId', '=', userId);
  try {
    const companies = await collectCompanyDigests(context, {
      ...recipient,
      createdAfter,
      createdUntil,
    });
    if (companies.length > 0) {
      const message = renderDigest(companies, {
        publicUrl: config.publicUrl,
        unsubscribeToken,
      });
      await mailer.send({ to: recipient.email, ...message });
    }
  } catch (error) {
    await stateUpdate.set({ claimedOn: null }).execute();
    throw error;
  }
  await stateUpdate.set({ coveredUntil: createdUntil }).execute();
}
