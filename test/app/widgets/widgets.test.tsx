import { expect, jest, test } from '@jest/globals';
import { getAlertSummaryEndpoint } from '@tender-finder/domain/alerts';
import type { PlanStatus } from '@tender-finder/domain/billing';
import { cardEntity } from '@tender-finder/domain/funnel';
import { screen, waitFor } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { createWidgets } from '../../../app/native/widgets';
import { createPhoneBackgroundRefresh } from '../../../app/platform/background-refresh/phone-background-refresh';
import { mockEndpoint } from '../../support/app/api-server';
import { pressControl } from '../../support/app/interactions';
import { createTestApp, TEST_COMPANY } from '../../support/app/render-app';
import { buildAlertHit } from '../../support/builders/alerts';
import { buildCard } from '../../support/builders/funnel';
import { createMemoryStorage } from '../../support/memory-storage';
import { createTestClock } from '../../support/test-clock';

/** By widget name, the JSON last handed to the native side: a timeline on iOS, a view tree on Android. */
const mockNativeWidgets = new Map<string, string>();

jest.mock('expo-widgets', () => ({
  createWidget: (name: string) => ({
    updateTimeline: (entries) =>
      mockNativeWidgets.set(name, JSON.stringify(entries)),
  }),
}));
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1 }],
    drawWidgetById: (trees, name: string) =>
      mockNativeWidgets.set(name, JSON.stringify(trees)),
  },
}));
jest.mock('react-native-android-widget', () =>
  jest.requireActual('react-native-android-widget/src'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

async function createAppWithWidgets(planStatus?: PlanStatus) {
  mockNativeWidgets.clear();
  const storage = createMemoryStorage();
  const widgets = createWidgets({ storage, clock: createTestClock() });
  const app = await createTestApp({
    planStatus,
    dependencies: {
      storage,
      widgets,
      backgroundRefresh: createPhoneBackgroundRefresh(),
    },
  });
  app.sync.putRow(
    TEST_COMPANY.id,
    cardEntity,
    buildCard({ object: 'Aquisição de vassouras' }),
  );
  return app;
}

function expectWidgetToShow(name: string, text: string) {
  return waitFor(() => expect(mockNativeWidgets.get(name)).toContain(text));
}

test('Prazos shows a card that arrived by sync', async () => {
  const app = await createAppWithWidgets();

  await app.launch('mais');

  await expectWidgetToShow('Deadlines', 'Vassouras');
});

test('a widget has a light and a dark background', async () => {
  const app = await createAppWithWidgets();

  await app.launch('mais');

  await expectWidgetToShow('Deadlines', '#FFFFFF');
  await expectWidgetToShow('Deadlines', '#18221F');
});

test('on the free plan, a widget links to the paywall', async () => {
  const app = await createAppWithWidgets('none');

  await app.launch('mais');

  await expectWidgetToShow('Deadlines', '/planos?reason=widgets');
});

test('signing out clears the widgets', async () => {
  const app = await createAppWithWidgets();
  await app.launch('mais');
  await expectWidgetToShow('Deadlines', 'Vassouras');

  await pressControl(/^Sair/);

  await expectWidgetToShow('Deadlines', 'Entre no app');
});

test('the background task fetches new hits while no screen is mounted', async () => {
  const app = await createAppWithWidgets();
  await app.launch('mais');
  await expectWidgetToShow('Deadlines', 'Vassouras');
  await screen.unmountAsync();
  mockEndpoint(getAlertSummaryEndpoint, () => ({
    items: [
      {
        companyId: TEST_COMPANY.id,
        unreadCount: 1,
        unreadCountByProfile: {},
        newestHits: [buildAlertHit('profile')],
      },
    ],
  }));

  const [, runBackgroundTask] = jest.mocked(defineTask).mock.lastCall!;
  await runBackgroundTask({} as never);

  await expectWidgetToShow('Opportunities', 'Cadeiras giratórias');
});
