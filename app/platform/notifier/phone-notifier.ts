import type {
  NoticeKind,
  PushAddress,
} from '@tender-finder/domain/notifications';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { createURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { LinkSource } from '../links';
import type { LocalNotice, Notifier } from './notifier';

const CHANNEL_NAMES: Record<NoticeKind, string> = {
  alerts: 'Novas licitações',
  deadlines: 'Prazos',
  documents: 'Documentos',
};

/** Android 13 shows the permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  for (const [kind, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(kind, {
      name,
      importance: kind === 'deadlines' ? HIGH : DEFAULT,
    });
  }
}

async function getPushAddress(): Promise<PushAddress> {
  const token = String((await Notifications.getDevicePushTokenAsync()).data);
  if (Platform.OS === 'android') return { provider: 'fcm', token };
  // A store build has no provisioning profile, so its environment reads as null.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return {
    provider: environment === 'development' ? 'apns_sandbox' : 'apns',
    token,
  };
}

function subscribeToTokenChanges(listener: () => void): () => void {
  let lastToken: unknown;
  // The event also follows each `getDevicePushTokenAsync`, which `listener` calls.
  const subscription = Notifications.addPushTokenListener(({ data }) => {
    if (data === lastToken) return;
    lastToken = data;
    listener();
  });
  return () => subscription.remove();
}

function subscribeToPushes(listener: () => void): () => void {
  const subscription = Notifications.addNotificationReceivedListener(
    ({ request: { trigger } }) => {
      if (trigger && 'type' in trigger && trigger.type === 'push') listener();
    },
  );
  return () => subscription.remove();
}

async function listScheduledIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function replaceScheduled(
  notices: readonly LocalNotice[],
): Promise<void> {
  // Cancelling everything first would lose reminders if the app were killed midway.
  for (const scheduledId of await listScheduledIds()) {
    if (!notices.some(({ id }) => id === scheduledId))
      await Notifications.cancelScheduledNotificationAsync(scheduledId);
  }
  for (const { id, kind, title, body, link, fireAt } of notices) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: kind,
      },
    });
  }
}

/** Clears the tap, which would otherwise open again after the next sign-in. */
function takeTappedUrl(
  response: Notifications.NotificationResponse,
): string | undefined {
  Notifications.clearLastNotificationResponse();
  const link = response.notification.request.content.data?.link;
  // `createURL(link)` would encode the link's percent signs again.
  return typeof link === 'string' ? createURL('/') + link.slice(1) : undefined;
}

const notificationLinks: LinkSource = {
  getInitialURL() {
    const response = Notifications.getLastNotificationResponse();
    return Promise.resolve(response && takeTappedUrl(response));
  },
  subscribe(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(
      (response) => {
        const url = takeTappedUrl(response);
        if (url) listener(url);
      },
    );
    return () => subscription.remove();
  },
};

export function createPhoneNotifier(): Notifier {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const channelCreation = createChannels();

  return {
    async getPermission() {
      await channelCreation;
      // Before its first prompt Android reports the status as denied.
      const { granted, canAskAgain } =
        await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },
    openSettings: () => Linking.openSettings(),
    getPushAddress,
    subscribeToTokenChanges,
    subscribeToPushes,
    listScheduledIds,
    replaceScheduled,
    async eraseAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    links: notificationLinks,
  };
}
