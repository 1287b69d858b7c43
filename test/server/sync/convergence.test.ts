import { SECOND_MS } from '@tender-finder/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import { createSyncDevice } from '../../support/sync-device';
import {
  type Answer,
  DEVICE_COUNT,
  historyArbitrary,
  replayAnswers,
} from './history';
import { createSyncFixture } from './sync-fixture';

const SEED = Number(process.env.SYNC_SEED ?? 2027);
const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 20);

const server = await startSharedTestServer();
const tenders = [await createTender(server), await createTender(server)];

async function createSimulation() {
  const fixture = await createSyncFixture(server);
  const requests = [];
  const answers = new Map<string, Answer>();
  function onExchange(request, { results }) {
    requests.push(request);
    for (const [index, result] of results.entries()) {
      // A repeat must get the answer that the first delivery got.
      expect(result).toEqual(answers.get(result.id)?.result ?? result);
      answers.set(result.id, { mutation: request.mutations[index], result });
    }
  }
  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    createSyncDevice(server, { ...fixture, onExchange }),
  );
  for (const device of devices) await device.synchronize();
  return { ...fixture, devices, requests, answers };
}

function runStep({ devices, requests, exchange }, step, stepIndex: number) {
  const pickTarget = (targets) => targets[step.targetIndex % targets.length];
  const device = devices[step.deviceIndex];
  const { funnel } = device;
  const cardId = pickTarget(funnel.cards)?.id;
  switch (step.kind) {
    case 'track':
      return funnel.trackTender(pickTarget(tenders));
    case 'editNotes':
      return (
        cardId && funnel.updateCard(cardId, { notes: `step ${stepIndex}` })
      );
    case 'editBid':
      return cardId && funnel.updateCard(cardId, { bidValue: `${stepIndex}` });
    case 'move':
      return cardId && funnel.moveCard(cardId, step.position);
    case 'delete':
      return cardId && funnel.deleteCard(cardId);
    case 'sync':
      return device.synchronize();
    case 'loseReply':
      return device.synchronizeWithLostReply();
    case 'repeatRequest':
      return exchange(
        pickTarget(requests).mutations,
        pickTarget(requests).cursor,
      );
    case 'restart':
      return device.restart();
    case 'skewClock':
      return device.setClockSkew(step.skewMs);
  }
}

function indexFields(cards) {
  return Object.fromEntries(
    cards.map(({ id, controlNumber, placement, notes, bidValue }) => [
      id,
      { controlNumber, placement, notes, bidValue },
    ]),
  );
}

/** Returns the results that the history produced. */
async function checkHistory(history) {
  const simulation = await createSimulation();
  const { devices, answers, card } = simulation;
  const listOutboxIds = () =>
    devices.flatMap(({ replica }) =>
      replica.outbox.entries.map(({ mutation }) => mutation.id),
    );

  const queuedIds = new Set<string>();
  for (const [stepIndex, step] of history.entries()) {
    server.clock.advance(5 * SECOND_MS);
    await runStep(simulation, step, stepIndex);
    for (const id of listOutboxIds()) queuedIds.add(id);
  }
  // The first round sends every edit; the second pulls what the others sent.
  for (const device of [...devices, ...devices]) await device.synchronize();

  const storedCards = indexFields(await simulation.listCards());
  for (const device of devices) {
    device.restart();
    expect(indexFields(device.funnel.cards), 'convergence').toEqual(
      storedCards,
    );
  }

  const initialCreate = {
    mutation: { op: 'create', rowId: card.id, fields: card },
    result: { status: 'applied' },
  };
  const expectedCards = replayAnswers([initialCreate, ...answers.values()]);
  expect(storedCards, 'acknowledged edits').toEqual(indexFields(expectedCards));
  expect(new Set(answers.keys()), 'delivered edits').toEqual(queuedIds);

  const results = [...answers.values()].map(({ result }) => result);
  const refusedIds = results
    .filter(({ status }) => status !== 'applied' && status !== 'merged')
    .map(({ id }) => id);
  expect(listOutboxIds(), 'parked edits').toEqual(
    expect.arrayContaining(refusedIds),
  );
  return results;
}

test(
  `three devices converge and lose no acknowledged edit (seed ${SEED})`,
  { timeout: HISTORY_COUNT * 10 * SECOND_MS },
  async () => {
    const results = [];
    await fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        results.push(...(await checkHistory(history)));
      }),
      {
        seed: SEED,
        numRuns: HISTORY_COUNT,
        unbiased: true,
        endOnFailure: true,
      },
    );

    // Histories without conflicts would prove nothing.
    expect(new Set(results.map(({ status }) => status))).toEqual(
      new Set(['applied', 'merged', 'conflict', 'gone']),
    );
    expect(results).toContainEqual(
      expect.objectContaining({ status: 'applied', lostFields: ['notes'] }),
    );
  },
);
