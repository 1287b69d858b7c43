import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import {
  reminderEntity,
  type ReminderFields,
} from '@tender-finder/domain/agenda';
import {
  type PushAddress,
  registerDeviceEndpoint,
  reportLocalRemindersEndpoint,
} from '@tender-finder/domain/notifications';
import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { HOUR_MS, MINUTE_MS } from '@tender-finder/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createPhoneNotifier } from '../../../app/platform/notifier/phone-notifier';
import { mockEndpoint } from '../../support/app/api-server';
import {
  fillField,
  pressAlertButton,
  pressControl,
} from '../../support/app/interactions';
import {
  createTestApp,
  renderApp,
  TEST_COMPANY,
} from '../../support/app/render-app';
import { buildReminderFields } from '../../support/builders/agenda';
import { TEST_NOW } from '../../support/test-clock';
import type * as nativeModule from './native-notifications';

jest.mock('expo-notifications', () =>
  jest
    .requireActual<typeof nativeModule>('./native-notifications')
    .createNativeNotifications(),
);
jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
}));

const { system } =
  jest.requireMock<ReturnType<typeof nativeModule.createNativeNotifications>>(
    'expo-notifications',
  );

const BRANCH = {
  ...TEST_COMPANY,
  id: '00000000-0000-4000-8000-000000000003',
  legalName: 'Filial Ltda',
};
const IN_ONE_HOUR = '2027-01-08T16:00:00.000Z';

beforeEach(system.reset);

async function createPhone() {
  const server = {
    addresses: [] as PushAddress[],
    reports: [] as string[][],
    pushedIds: [] as string[],
  };
  mockEndpoint(
    registerDeviceEndpoint,
    ({ body }) => void server.addresses.push(body),
  );
  mockEndpoint(reportLocalRemindersEndpoint, ({ body }) => {
    server.reports.push(body.localIds);
    return { pushedIds: server.pushedIds };
  });
  const app = await createTestApp({
    companies: [TEST_COMPANY, BRANCH],
    dependencies: { notifier: createPhoneNotifier() },
  });

  function putReminder(
    company: { id: string },
    overrides: Partial<ReminderFields> = {},
  ) {
    app.sync.putRow(company.id, reminderEntity, {
      id: randomUUID(),
      ...buildReminderFields({ dueAt: IN_ONE_HOUR, ...overrides }),
    });
  }
  return { ...app, server, putReminder };
}

async function waitForScheduled(expectedCount: number) {
  await waitFor(() => expect(system.state.scheduled.size).toBe(expectedCount));
  return [...system.state.scheduled.values()];
}

async function saveReminder() {
  await pressControl('Novo lembrete');
  await fillField('O que lembrar', 'Ligar para o fornecedor');
  await fillField('Data', '08/01/2027');
  await fillField(/^Hora/, '13:00');
  await pressControl(/^Salvar/);
}

describe('permission', () => {
  test('is requested when the first reminder is saved, which is then scheduled', async () => {
    system.state.permission = { granted: false, canAskAgain: true };
    await (await createPhone()).launch('agenda');
    await saveReminder();
    expect(system.state.permission.granted).toBe(false);
    await pressAlertButton('Continuar');
    expect(await waitForScheduled(1)).toMatchObject([
      { content: { title: 'Lembrete hoje às 13:00' } },
    ]);
  });

  test('once denied, leaves a banner that opens the system settings', async () => {
    system.state.permission = { granted: false, canAskAgain: false };
    const openSettings = jest
      .spyOn(Linking, 'openSettings')
      .mockResolvedValue();
    await (await createPhone()).launch('configuracoes');
    await pressControl('Abrir ajustes');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('is replaced by a note where there is no notifier', async () => {
    await renderApp('configuracoes');
    expect(
      await screen.findByText(/só pelo aplicativo para iPhone e Android/),
    ).toBeOnTheScreen();
  });
});

describe('pushes', () => {
  test('a new token is registered with its provider', async () => {
    const { launch, server } = await createPhone();
    await launch('agenda');
    await waitFor(() => expect(server.addresses).not.toEqual([]));
    system.rotateToken('b'.repeat(64));
    await waitFor(() =>
      expect(server.addresses).toContainEqual({
        provider: Platform.OS === 'ios' ? 'apns_sandbox' : 'fcm',
        token: 'b'.repeat(64),
      }),
    );
  });

  test('a received push syncs the data', async () => {
    const phone = await createPhone();
    await phone.launch('agenda');
    await screen.findByText('Nenhum prazo pela frente');
    phone.putReminder(TEST_COMPANY);
    await act(async () => system.receivePush());
    expect(await screen.findByText('Enviar amostras')).toBeOnTheScreen();
  });
});

describe('local reminders', () => {
  test('the nearest 60 of all companies are scheduled and reported', async () => {
    const phone = await createPhone();
    for (let minutes = 70; minutes > 0; minutes--) {
      const dueAt = new Date(
        Date.parse(TEST_NOW) + minutes * MINUTE_MS,
      ).toISOString();
      phone.putReminder(minutes % 2 ? TEST_COMPANY : BRANCH, { dueAt });
    }
    await phone.launch('configuracoes');
    const scheduled = await waitForScheduled(60);
    expect(scheduled.map(({ trigger }) => trigger)).toContainEqual({
      type: 'date',
      date: new Date(IN_ONE_HOUR),
      channelId: 'deadlines',
    });
    expect(
      scheduled
        .map(({ content }) => content.title)
        .sort()
        .at(-1),
    ).toBe('Lembrete hoje às 13:00');
    await waitFor(() =>
      expect(new Set(phone.server.reports.at(-1))).toEqual(
        new Set(system.state.scheduled.keys()),
      ),
    );
  });

  test('completing a reminder while offline cancels it', async () => {
    const phone = await createPhone();
    phone.putReminder(TEST_COMPANY);
    await phone.launch('agenda');
    await waitForScheduled(1);
    await phone.setConnected(false);
    await pressControl(/^Concluir/);
    expect(await waitForScheduled(0)).toEqual([]);
  });

  test('a reminder that has been shown is not scheduled again', async () => {
    const phone = await createPhone();
    phone.putReminder(TEST_COMPANY);
    await phone.launch('agenda');
    await waitFor(() => expect(phone.server.reports.at(-1)).toHaveLength(1));
    phone.clock.advance(HOUR_MS + MINUTE_MS);
    system.state.scheduled.clear();
    phone.server.reports.length = 0;
    await phone.restart('agenda');
    await waitFor(() => expect(phone.server.reports.at(-1)).toHaveLength(1));
    expect(system.state.scheduled.size).toBe(0);
  });

  test('a reminder that the server has pushed is cancelled', async () => {
    const phone = await createPhone();
    phone.putReminder(TEST_COMPANY);
    await phone.launch('agenda');
    const scheduled = await waitForScheduled(1);
    phone.server.pushedIds = scheduled.map(({ identifier }) =>
      String(identifier),
    );
    await phone.restart('agenda');
    expect(await waitForScheduled(0)).toEqual([]);
  });

  test('signing out clears them', async () => {
    const phone = await createPhone();
    phone.putReminder(TEST_COMPANY);
    await phone.launch('configuracoes');
    await waitForScheduled(1);
    await pressControl('Sair');
    expect(await waitForScheduled(0)).toEqual([]);
  });
});

describe('a tap', () => {
  test('opens the reminder in its own company', async () => {
    const phone = await createPhone();
    phone.putReminder(BRANCH, { title: 'Visita técnica' });
    await phone.launch('agenda');
    const [request] = await waitForScheduled(1);
    await act(async () => system.tapNotification(request?.content.data));
    expect(await screen.findByDisplayValue('Visita técnica')).toBeOnTheScreen();
  });

  test('opens a tab from under another screen', async () => {
    const phone = await createPhone();
    phone.putReminder(BRANCH, { title: 'Visita técnica' });
    await phone.launch('configuracoes');
    await waitForScheduled(1);
    await act(async () =>
      system.tapNotification({ link: `/agenda?empresa=${BRANCH.id}` }),
    );
    expect(await screen.findByText('Visita técnica')).toBeOnTheScreen();
  });

  test('of another company asks before dropping the text of an open form', async () => {
    const phone = await createPhone();
    await phone.launch('empresa');
    await fillField('Razão social', 'Novo Nome Ltda');
    await act(async () =>
      system.tapNotification({ link: `/alertas?empresa=${BRANCH.id}` }),
    );
    await pressAlertButton('Continuar editando');
    expect(await screen.findByDisplayValue('Novo Nome Ltda')).toBeOnTheScreen();
  });

  test('that starts the app opens its company', async () => {
    const phone = await createPhone();
    phone.putReminder(BRANCH, { title: 'Visita técnica' });
    system.tapNotification({ link: `/agenda?empresa=${BRANCH.id}` });
    await phone.launch();
    expect(await screen.findByText('Visita técnica')).toBeOnTheScreen();
  });

  test('keeps the slash of a control number', async () => {
    const controlNumber = '11222333000181-1-000001/2027';
    const requestedNumbers: string[] = [];
    mockEndpoint(getTenderEndpoint, ({ params }) => {
      requestedNumbers.push(params.controlNumber);
      return new Response(null, { status: 404 });
    });
    const phone = await createPhone();
    system.tapNotification({
      link: `/licitacao/${encodeURIComponent(controlNumber)}?empresa=${BRANCH.id}`,
    });
    await phone.launch();
    await waitFor(() => expect(requestedNumbers).toContain(controlNumber));
  });

  test('says so when its company is not among those of the user', async () => {
    const phone = await createPhone();
    system.tapNotification({ link: `/agenda?empresa=${randomUUID()}` });
    await phone.launch();
    expect(
      await screen.findByText(/empresa à qual você não tem acesso/),
    ).toBeOnTheScreen();
  });
});
