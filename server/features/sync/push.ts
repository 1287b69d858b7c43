import type { MutationResult, SyncRequest } from '@tender-finder/domain/sync';
import { isDatabaseOutage } from '../../platform/database';
import { ProblemError } from '../../platform/http';
import { applyMutation } from './apply-mutation';
import type { SyncRules, WriteContext } from './entity-handler';
import { parseMutation, type ValidMutation } from './parse-mutation';
import { reserveVersions } from './versions';

/** A repeated mutation gets the result stored in its receipt. */
async function applyOnce(
  context: WriteContext,
  rules: SyncRules,
  { mutation, handler }: ValidMutation,
): Promise<MutationResult> {
  const { db, clock, scope, userId } = context;
  const version = await reserveVersions(db, scope, 1);
  if (scope.kind === 'company')
    await rules.requireMembership(db, userId, scope.id);

  const receipt = await db
    .selectFrom('syncReceipt')
    .select('result')
    .where('userId', '=', userId)
    .where('mutationId', '=', mutation.id)
    .executeTakeFirst();
  if (receipt) return receipt.result;

  const outcome = await applyMutation({
    context,
    mutation,
    handler,
    version,
    writeGuards: rules.writeGuards,
  });
  const result = { id: mutation.id, ...outcome };
  await db
    .insertInto('syncReceipt')
    .values({
      userId,
      mutationId: mutation.id,
      result: JSON.stringify(result),
      createdAt: clock.now(),
    })
    .execute();
  return result;
}

/** Applies the mutations in order, one transaction each. A failure ends the batch. */
export async function pushMutations(
  context: WriteContext,
  rules: SyncRules,
  inputs: SyncRequest['mutations'],
): Promise<MutationResult[]> {
  const results: MutationResult[] = [];
  for (const input of inputs) {
    const valid = parseMutation(input, context.scope, rules.handlers);
    if (!valid) {
      results.push({ id: input.id, status: 'invalid' });
      continue;
    }
    try {
      results.push(
        await context.db
          .transaction()
          .execute((db) => applyOnce({ ...context, db }, rules, valid)),
      );
    } catch (error) {
      if (error instanceof ProblemError || isDatabaseOutage(error)) throw error;
      context.log.error(
        { err: error, entity: valid.mutation.entity },
        'Mutation failed',
      );
      results.push({ id: input.id, status: 'failed' });
      break;
    }
  }
  return results;
}
