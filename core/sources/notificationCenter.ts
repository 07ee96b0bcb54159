import type { Unsubscribe } from './deviceSources';

export interface LocalNotification {
  id: string;
  /** The place that a tap opens. */
  placeId: string;
  title: string;
  body: string;
  fireAtMs: number;
}

export interface NotificationCenter {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  listScheduled: () => Promise<LocalNotification[]>;
  /** Replaces a scheduled notification with the same `id`, and delivers at once when `fireAtMs` has passed. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  dismissDelivered: () => Promise<void>;
  /** Also reports the tap that launched the app. */
  addTapListener: (listener: (placeId: string) => void) => Unsubscribe;
}
