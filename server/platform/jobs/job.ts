import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database';

/** A kind of background work. A job may run more than once: make it idempotent. */
export interface Job<Payload> {
  /** Letters, digits and underscores. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab schedule in UTC. The payload of a scheduled run is `{}`. */
  schedule?: string;
  /** Jobs that share a queue name run one at a time across all workers. */
  queueName?: string;
  /** Attempts with exponential backoff. Defaults to 25. */
  maxAttempts?: number;
}

export interface JobRun {
  /** Starts at 1. */
  attempt: number;
  /** Aborts when the worker is shutting down. */
  signal: AbortSignal;
}

export interface JobHandler {
  job: Job<unknown>;
  run(payload: unknown, run: JobRun): Promise<void>;
}

export interface EnqueueOptions {
  delayMs?: number;
  /** Replaces the pending job with the same name and key, keeping its run time. */
  key?: string;
  /** Lower numbers run first. Defaults to 0. */
  priority?: number;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

export function createJobHandler<Payload>(
  job: Job<Payload>,
  handle: (payload: Payload, run: JobRun) => Promise<void>,
): JobHandler {
  return {
    job,
    run: (payload, run) => handle(job.payloadSchema.parse(payload), run),
  };
}

function buildJobKey({ name }: Job<unknown>, key: string): string {
  return `${name}:${key}`;
}

/** Pass the transaction that causes the job, so that both commit or neither. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, key, priority = 0 }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      queue_name => ${job.queueName ?? null},
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${job.maxAttempts ?? null},
      job_key => ${key === undefined ? null : buildJobKey(job, key)},
      job_key_mode => 'preserve_run_at',
      priority => ${priority}
    )`.execute(db);
}

/** Tells whether the job with this key exists and has attempts left. */
export async function isJobQueued(
  db: Database,
  job: Job<unknown>,
  key: string,
): Promise<boolean> {
  const { rows } = await sql`
    SELECT 1 FROM graphile_worker.jobs
    WHERE key = ${buildJobKey(job, key)} AND attempts < max_attempts`.execute(
    db,
  );
  return rows.length > 0;
}
