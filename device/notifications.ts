import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { alertStrings } from '../core/i18n/alertStrings';
import type { LocalNotification, NotificationCenter } from '../core/sources/notificationCenter';
import { SECOND_MS } from '../core/time/durations';

const CHANNEL_ID = 'alerts';

/** iOS truncates a trigger date to the second, and rejects one that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 5 * SECOND_MS;

/** Android 13 shows no permission prompt until the app has a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: alertStrings.title,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function createTrigger(fireAtMs: number): Notifications.NotificationTriggerInput {
  if (fireAtMs - Date.now() < MIN_TRIGGER_DELAY_MS) return { channelId: CHANNEL_ID };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId: CHANNEL_ID };
}

function toLocalNotification({ identifier, content }: Notifications.NotificationRequest): LocalNotification {
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    placeId: String(content.data?.placeId),
    // iOS returns a date trigger as a relative interval, so the time is kept in `data`.
    fireAtMs: Number(content.data?.fireAtMs),
  };
}

/** Local notifications only: no remote push token is ever requested. */
export function createNotificationCenter(): NotificationCenter {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(toLocalNotification),
    async scheduleNotification({ id, title, body, placeId, fireAtMs }) {
      // On Android an immediate notification would leave the alarm of an earlier one with the same id.
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { placeId, fireAtMs } },
        trigger: createTrigger(fireAtMs),
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    addTapListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(toLocalNotification(response.notification.request).placeId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
