import type { LocalNotification, NotificationCenter } from '../core/sources/notificationCenter';
import { createEmitter } from './createEmitter';

export interface FakeNotifications extends NotificationCenter {
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  /** Lists every notification whose time has come, in order of delivery. */
  listDelivered: () => LocalNotification[];
  /** With no listener yet, the tap is the one that launches the app. */
  tapNotification: (placeId: string) => void;
}

export function createFakeNotifications(getNowMs: () => number): FakeNotifications {
  const scheduled = new Map<string, LocalNotification>();
  const delivered: LocalNotification[] = [];
  const taps = createEmitter<string>();
  let launchPlaceId: string | null = null;

  /** Delivers what has become due, as the system would have by now, and then runs `operation`. */
  function runAfterDelivery<Result>(operation: () => Result): Result {
    for (const notification of scheduled.values()) {
      if (notification.fireAtMs > getNowMs()) continue;
      scheduled.delete(notification.id);
      delivered.push(notification);
    }
    return operation();
  }

  const fake: FakeNotifications = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    hasPermission: () => Promise.resolve(fake.isPermissionGranted),
    requestPermission() {
      fake.permissionRequestCount++;
      return fake.hasPermission();
    },
    listDelivered: () => runAfterDelivery(() => [...delivered]),
    listScheduled: () => Promise.resolve(runAfterDelivery(() => [...scheduled.values()])),
    scheduleNotification: (notification) =>
      Promise.resolve(runAfterDelivery(() => void scheduled.set(notification.id, notification))),
    cancelNotification: (id) => Promise.resolve(runAfterDelivery(() => void scheduled.delete(id))),
    dismissDelivered: () => Promise.resolve(runAfterDelivery(() => void delivered.splice(0))),
    tapNotification(placeId) {
      if (taps.countListeners() === 0) launchPlaceId = placeId;
      taps.emit(placeId);
    },
    addTapListener(listener) {
      if (launchPlaceId) listener(launchPlaceId);
      launchPlaceId = null;
      return taps.addListener(listener);
    },
  };
  return fake;
}
