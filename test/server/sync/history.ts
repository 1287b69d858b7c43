import { FUNNEL_COLUMNS } from '@tender-finder/domain/funnel';
import type { Mutation, MutationResult } from '@tender-finder/domain/sync';
import { DAY_MS } from '@tender-finder/domain/time';
import fc from 'fast-check';

export const DEVICE_COUNT = 3;

const STEP_WEIGHTS = {
  track: 3,
  editNotes: 4,
  editBid: 2,
  move: 3,
  delete: 1,
  sync: 4,
  loseReply: 2,
  repeatRequest: 2,
  restart: 1,
  skewClock: 2,
};

const stepArbitrary = fc.record({
  kind: fc.mapToConstant(
    ...Object.entries(STEP_WEIGHTS).map(([kind, num]) => ({
      num,
      build: () => kind,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  /** Picks a tender, a card or an earlier request, modulo their count. */
  targetIndex: fc.nat(99),
  position: fc.record({
    column: fc.constantFrom(...FUNNEL_COLUMNS),
    index: fc.nat(2),
  }),
  skewMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
});

export const historyArbitrary = fc.array(stepArbitrary, {
  minLength: 20,
  maxLength: 60,
  size: 'max',
});

export interface Answer {
  mutation: Mutation;
  result: MutationResult;
}

/** The cards implied by the server's answers alone, taken in the order it gave them. */
export function replayAnswers(answers: Iterable<Answer>) {
  const cards = new Map<string, object>();
  const survivorIds = new Map<string, string>();
  for (const { mutation, result } of answers) {
    const { op, rowId, fields } = mutation;
    const { status, survivorId, lostFields = [] } = result;
    if (status === 'merged') survivorIds.set(rowId, survivorId);
    if (status !== 'applied' && status !== 'conflict') continue;

    if (op === 'create') cards.set(rowId, { id: rowId, ...fields });
    if (op === 'delete') cards.delete(rowId);
    if (op === 'update') {
      const card = cards.get(survivorIds.get(rowId) ?? rowId);
      for (const [name, value] of Object.entries(fields))
        if (!lostFields.includes(name)) card[name] = value;
    }
  }
  return [...cards.values()];
}
