import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationCenter } from '../../device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.mocked(Notifications);

async function scheduleAfter(delayMs: number) {
  const notification = { id: 'alert', placeId: 'place', title: 'Title', body: 'Body', fireAtMs: Date.now() + delayMs };
  await createNotificationCenter().scheduleNotification(notification);
  return {
    notification,
    request: library.scheduleNotificationAsync.mock.calls[0][0] as Notifications.NotificationRequest,
  };
}

it('uses a date trigger for a future time', async () => {
  const { notification, request } = await scheduleAfter(3_600_000);

  expect(request.trigger).toEqual({ type: 'date', date: notification.fireAtMs, channelId: 'alerts' });
});

it('uses an immediate trigger for a time that iOS would reject', async () => {
  const { request } = await scheduleAfter(500);

  expect(request.trigger).toEqual({ channelId: 'alerts' });
});

it('cancels the earlier alarm of a notification that is now due', async () => {
  await scheduleAfter(0);

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert');
});

it('lists a scheduled notification as it was given', async () => {
  const { notification, request } = await scheduleAfter(3_600_000);
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await createNotificationCenter().listScheduled()).toEqual([notification]);
});

it('creates a channel for the permission prompt on Android only', async () => {
  await createNotificationCenter().requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('reports and clears the tap that launched the app', async () => {
  const { request } = await scheduleAfter(0);
  library.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'default',
    notification: { date: 0, request },
  });
  const listener = jest.fn();

  createNotificationCenter().addTapListener(listener);

  expect(listener).toHaveBeenCalledWith('place');
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
