import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { PUSH_CHANNEL, type PushToken } from '@fernleaf/contract';

import type { PushGateway, PushMessage, PushPermission } from '../push';

/** Android says `denied` even before the first prompt, so the status itself is of no use. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

function toToken({ data }: Notifications.DevicePushToken): PushToken {
  return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

/** Pushes about the same thing share an identifier, so the date is part of the id. */
function toMessage({ request, date }: Notifications.Notification): PushMessage {
  return { id: `${request.identifier} ${date}`, data: request.content.data };
}

/** Android 13 shows no permission prompt until the app has a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: 'Campus',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPushGateway(): PushGateway {
  let lastOpenedId: string | undefined;

  // Without a handler, a push that arrives while the app is in front is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    clearDelivered: () => Notifications.dismissAllNotificationsAsync(),

    async requestPermission() {
      await ensureChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async register() {
      await ensureChannel();
      return toToken(await Notifications.getDevicePushTokenAsync());
    },

    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener(token => listener(toToken(token)));
      return () => subscription.remove();
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(received =>
        listener(toMessage(received))
      );
      return () => subscription.remove();
    },

    onOpen(listener) {
      // The tap that started the app can come both as the last response and as an event.
      function deliver(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const message = toMessage(response.notification);
        if (message.id === lastOpenedId) return;
        lastOpenedId = message.id;
        listener(message);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
      deliver(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
