import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener: (event: Event) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
  };
}

function createState() {
  return {
    permission: { granted: true, canAskAgain: true },
    token: 'a'.repeat(64),
    channelIds: [] as string[],
    scheduled: new Map<string | undefined, NotificationRequestInput>(),
    lastResponse: null as object | null,
  };
}

/** Stands in for expo-notifications. `system` is the test's side of it. */
export function createNativeNotifications() {
  const state = createState();
  const tokens = createEmitter<{ data: string }>();
  const arrivals = createEmitter<object>();
  const responses = createEmitter<object>();

  return {
    system: {
      state,
      reset: () => void Object.assign(state, createState()),
      receivePush: () =>
        arrivals.emit({ request: { trigger: { type: 'push' } } }),
      rotateToken(token: string) {
        state.token = token;
        tokens.emit({ data: token });
      },
      tapNotification(data: unknown) {
        state.lastResponse = {
          notification: { request: { content: { data } } },
        };
        responses.emit(state.lastResponse);
      },
    },
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async (id: string) =>
      state.channelIds.push(id),
    getPermissionsAsync: async () => state.permission,
    async requestPermissionsAsync() {
      const isPromptShown =
        Platform.OS === 'ios' || state.channelIds.length > 0;
      state.permission = { granted: isPromptShown, canAskAgain: true };
    },
    async getDevicePushTokenAsync() {
      tokens.emit({ data: state.token });
      return { data: state.token };
    },
    addPushTokenListener: tokens.addListener,
    addNotificationReceivedListener: arrivals.addListener,
    addNotificationResponseReceivedListener: responses.addListener,
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse() {
      state.lastResponse = null;
    },
    getAllScheduledNotificationsAsync: async () => [
      ...state.scheduled.values(),
    ],
    scheduleNotificationAsync: async (request: NotificationRequestInput) =>
      state.scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id: string) =>
      state.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => state.scheduled.clear(),
    dismissAllNotificationsAsync: async () => undefined,
  };
}
