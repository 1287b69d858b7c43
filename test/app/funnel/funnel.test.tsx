import { describe, expect, jest, test } from '@jest/globals';
import { memberEntity } from '@tender-finder/domain/companies';
import {
  type Card,
  cardEntity,
  toCardTender,
} from '@tender-finder/domain/funnel';
import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { setAppState } from '../../support/app/app-state';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { phoneHaptics } from '../../../app/platform/haptics/phone-haptics';
import { mockEndpoint } from '../../support/app/api-server';
import {
  fillField,
  pressAlertButton,
  pressControl,
} from '../../support/app/interactions';
import {
  createTestApp,
  TEST_COMPANY,
  TEST_USER,
} from '../../support/app/render-app';
import { buildCard } from '../../support/builders/funnel';
import { buildTender } from '../../support/builders/tenders';

jest.mock('expo-haptics');

async function launchApp(cards: Card[], path = 'funil') {
  const app = await createTestApp({ dependencies: { haptics: phoneHaptics } });
  app.sync.putRow(TEST_COMPANY.id, memberEntity, {
    ...TEST_USER,
    role: 'admin',
  });
  for (const card of cards) app.sync.putRow(TEST_COMPANY.id, cardEntity, card);
  await app.launch(path);
  return app;
}

async function openCardSheet(card = buildCard()) {
  const app = await launchApp([card], `funil?cardId=${card.id}`);
  await screen.findByLabelText('Anotações');
  return app;
}

async function findColumn(column: string) {
  return within(await screen.findByTestId(`column-${column}`));
}

function waitForMutations(app, expectedMutations: object[]) {
  return waitFor(() =>
    expect(app.sync.mutations).toMatchObject(expectedMutations),
  );
}

describe('board', () => {
  /** Drags the card two columns to the right. */
  async function dragCard(card: Card, finalState: number) {
    await screen.findByTestId('funnel-card');
    const start = { x: 50, y: 20, absoluteX: 76, absoluteY: 200 };
    const end = { ...start, absoluteX: 800 };
    await act(async () =>
      fireGestureHandler(getByGestureTestId(`drag-${card.id}`), [
        { ...start, state: State.BEGAN },
        { ...start, state: State.ACTIVE },
        end,
        { ...end, state: finalState },
      ]),
    );
  }

  test('an empty funnel explains how to add a card', async () => {
    await launchApp([]);
    expect(await screen.findByText(/toque em Acompanhar/)).toBeOnTheScreen();
  });

  test('a column shows its count and its total', async () => {
    await launchApp([
      buildCard({ estimatedValue: '1000' }),
      buildCard({}, { bidValue: '250.5' }),
    ]);
    const column = await findColumn('analysis');
    expect(column.getByText('Análise 2')).toBeOnTheScreen();
    expect(column.getByText(/1\.250,50/)).toBeOnTheScreen();
  });

  test('a suspended tender shows its status first and no countdown', async () => {
    await launchApp([
      buildCard({
        status: 'suspended',
        proposalCloseAt: '2027-01-08T20:00:00.000Z',
      }),
    ]);
    const card = await screen.findByTestId('funnel-card');
    expect(card).toHaveTextContent(/^Suspensa/);
    expect(card).not.toHaveTextContent(/hoje/);
  });

  test('a dragged card lands in the column under the finger, with haptic feedback', async () => {
    const card = buildCard();
    const app = await launchApp([card]);
    await dragCard(card, State.END);
    await waitForMutations(app, [
      { fields: { placement: { column: 'submitted' } } },
    ]);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a cancelled drag leaves the card in its column', async () => {
    const card = buildCard();
    await launchApp([card]);
    await dragCard(card, State.CANCELLED);
    const column = await findColumn('analysis');
    expect(column.getByTestId('funnel-card')).toBeOnTheScreen();
  });
});

describe('card sheet', () => {
  test('moving a won card back makes its result pending', async () => {
    await openCardSheet(buildCard({}, { column: 'won' }));
    expect(screen.getByText('Resultado: ganha')).toBeOnTheScreen();
    await pressControl('Sessão', 'radio');
    expect(screen.getByText('Resultado: pendente')).toBeOnTheScreen();
  });

  test('closing saves the notes and the bid', async () => {
    const app = await openCardSheet();
    await fillField('Anotações', 'Pedir amostra');
    await fillField('Valor da proposta', 'R$ 36.900,50');
    await pressControl('Fechar');
    await waitForMutations(app, [
      { fields: { notes: 'Pedir amostra' } },
      { fields: { bidValue: '36900.5' } },
    ]);
  });

  test('leaving the app saves the notes', async () => {
    const app = await openCardSheet();
    await app.setConnected(false);
    await fillField('Anotações', 'Pedir amostra');
    await setAppState('background');
    expect(screen.getAllByText(/1 alteração a enviar/)).not.toHaveLength(0);
  });

  test('an unreadable bid keeps the sheet open with its error', async () => {
    await openCardSheet();
    await fillField('Valor da proposta', 'mil');
    await pressControl('Concluir');
    await pressAlertButton('Continuar editando');
    expect(screen.getByText(/Digite um número/)).toBeOnTheScreen();
  });

  test('an assigned card names its assignee and who changed it', async () => {
    const app = await openCardSheet();
    await app.setConnected(false);
    await pressControl(/^Responsável/);
    await pressControl(/Conta de Teste/, 'radio');
    expect(
      screen.getByLabelText('Responsável: Conta de Teste'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Alterado por Conta de Teste/)).toBeOnTheScreen();
  });

  test('stopping tracking asks, then deletes the card after its draft', async () => {
    const app = await openCardSheet();
    await fillField('Anotações', 'Desistimos');
    await pressControl('Deixar de acompanhar');
    await pressAlertButton('Remover do funil');
    await waitForMutations(app, [{ op: 'update' }, { op: 'delete' }]);
  });

  test('notes that the server refuses stay readable', async () => {
    const app = await openCardSheet();
    app.sync.decideResult = () => ({ status: 'gone' });
    await fillField('Anotações', 'Pedir amostra');
    await pressControl('Concluir');
    await pressControl('Ver');
    expect(
      await screen.findByText('Anotações: Pedir amostra'),
    ).toBeOnTheScreen();
  });
});

describe('tracking', () => {
  async function openTender() {
    const tender = buildTender();
    mockEndpoint(getTenderEndpoint, () => ({
      ...tender,
      items: [],
      attachments: [],
    }));
    const app = await launchApp(
      [],
      `licitacao/${encodeURIComponent(tender.controlNumber)}`,
    );
    app.sync.deriveFields = () => ({ tender: toCardTender(tender) });
    return app;
  }

  test('a second tap is refused and sends nothing', async () => {
    const app = await openTender();
    await pressControl('Acompanhar');
    await pressControl('Acompanhando');
    expect(screen.getByText('Licitação já acompanhada')).toBeOnTheScreen();
    await waitForMutations(app, [
      { op: 'create', fields: { placement: { column: 'analysis' } } },
    ]);
  });

  test('a tender that a teammate tracked first is reported', async () => {
    const app = await openTender();
    app.sync.decideResult = () => ({ status: 'merged' });
    await pressControl('Acompanhar');
    expect(
      await screen.findByText('Licitação já acompanhada'),
    ).toBeOnTheScreen();
  });
});
