import type { PushProvider } from '@tender-finder/domain/notifications';
import { DEFAULT_USER_SETTINGS } from '@tender-finder/domain/settings';
import { SECOND_MS } from '@tender-finder/domain/time';
import type { Context } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';
import type { Metrics } from '../../platform/metrics';
import { defineSendJob } from './job-definitions';
import type { PushOutcome } from './push-sender';
import type { PushSenders } from './push-senders';
import {
  deleteUnregisteredDevice,
  type DuePush,
  findNextDueInstant,
  listDuePushes,
  recordAttempts,
} from './queries';

const BATCH_SIZE = 500;
const MAX_RETRY_COUNT = 3;
// 10 s, 1 minute and 6 minutes.
const FIRST_NETWORK_DELAY_MS = 10 * SECOND_MS;
const NETWORK_DELAY_FACTOR = 6;

export interface PushContext extends Context {
  pushSenders: PushSenders;
  metrics: Metrics;
}

function isDeliverable(push: DuePush, now: Date): boolean {
  const notifPrefs = push.notifPrefs ?? DEFAULT_USER_SETTINGS.notifPrefs;
  return (
    push.memberId !== null &&
    notifPrefs[push.kind] &&
    new Date(push.expiresAt) > now
  );
}

async function sendPush(
  { pushSenders }: PushContext,
  provider: PushProvider,
  push: DuePush,
): Promise<PushOutcome> {
  const sender = pushSenders.get(provider);
  if (!sender) return { status: 'rejected', reason: 'not_configured' };
  const { token, noticeId, kind, title, body, link, attemptCount } = push;
  try {
    return await sender.send({
      token,
      notice: { id: noticeId, kind, title, body, link },
      expiresAt: new Date(push.expiresAt),
      attemptCount,
    });
  } catch (error) {
    return {
      status: 'retry',
      reason: 'unreachable',
      delayMs: FIRST_NETWORK_DELAY_MS * NETWORK_DELAY_FACTOR ** attemptCount,
      error,
    };
  }
}

function getRetryTime(
  push: DuePush,
  outcome: PushOutcome | undefined,
  now: Date,
): Date | null {
  return outcome?.status === 'retry' && push.attemptCount < MAX_RETRY_COUNT
    ? new Date(now.getTime() + outcome.delayMs)
    : null;
}

/** Counts every failure, and logs one line for each reason. */
function reportFailures(
  { metrics, log }: PushContext,
  provider: PushProvider,
  outcomes: PushOutcome[],
): void {
  const errorsByReason = new Map<string, unknown>();
  for (const outcome of outcomes) {
    if (outcome.status === 'sent') continue;
    metrics.pushFailures.inc({ provider, reason: outcome.reason });
    errorsByReason.set(
      outcome.reason,
      outcome.status === 'retry' ? outcome.error : undefined,
    );
  }
  for (const [reason, error] of errorsByReason)
    log.warn({ provider, reason, err: error }, 'Push delivery failed');
}

/** Outcomes are stored after sending. If the worker dies in between, the batch is sent again and devices collapse it by id. */
async function sendBatch(
  context: PushContext,
  provider: PushProvider,
  pushes: DuePush[],
): Promise<void> {
  const { db, clock } = context;
  const attempts = await Promise.all(
    pushes.map(async (push) => ({
      push,
      outcome: isDeliverable(push, clock.now())
        ? await sendPush(context, provider, push)
        : undefined,
    })),
  );
  await recordAttempts(
    db,
    attempts.map(({ push, outcome }) => ({
      id: push.id,
      retryAt: getRetryTime(push, outcome, clock.now()),
    })),
  );
  reportFailures(
    context,
    provider,
    attempts.flatMap(({ outcome }) => outcome ?? []),
  );
  for (const { push, outcome } of attempts) {
    if (outcome?.status === 'unregistered')
      await deleteUnregisteredDevice(
        db,
        provider,
        push.token,
        outcome.unregisteredAt,
      );
  }
}

/** Sends what is due, then schedules a run for the earliest retry. */
export async function sendDuePushes(
  context: PushContext,
  provider: PushProvider,
  signal: AbortSignal,
): Promise<void> {
  const { db, clock } = context;
  for (;;) {
    signal.throwIfAborted();
    const pushes = await listDuePushes(db, provider, clock.now(), BATCH_SIZE);
    if (pushes.length === 0) break;
    await sendBatch(context, provider, pushes);
  }
  const nextDueAt = await findNextDueInstant(db, provider);
  if (nextDueAt === null) return;
  await enqueueJob(
    db,
    defineSendJob(provider),
    {},
    { key: nextDueAt, delayMs: Date.parse(nextDueAt) - clock.now().getTime() },
  );
}
