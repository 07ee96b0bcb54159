import type { Coordinates } from '../geo/coordinates';
import type { DistanceUnit } from '../settings/settings';

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs: () => number;
  /** The offset of the phone's own zone at `timeMs`. */
  getUtcOffsetMinutes: (timeMs: number) => number;
}

export interface Locale {
  timeZone: string;
  is24Hour: boolean;
  distanceUnit: DistanceUnit;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface NetworkMonitor {
  isOnline: () => Promise<boolean>;
  addChangeListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  addForegroundListener: (listener: () => void) => Unsubscribe;
}

export interface LocationSource {
  /** Prompts for permission when needed. Resolves with null when it is denied, and rejects without a fix. */
  requestCoordinates: () => Promise<Coordinates | null>;
}

export interface HeadingSource {
  isAvailable: () => Promise<boolean>;
  /** Reports degrees clockwise from magnetic north, about 20 times a second. */
  addHeadingListener: (listener: (magneticHeading: number) => void) => Unsubscribe;
}

export interface PhotoStore {
  /** Resolves with a temporary URI, or null when the user cancels. */
  pickPhoto: () => Promise<string | null>;
  storePhoto: (reportId: string, temporaryUri: string) => Promise<void>;
  getPhotoUri: (reportId: string) => string;
  deleteAllPhotos: () => void;
}

export interface BackgroundTask {
  /** Must be called while the bundle loads, because the task runs without a React tree. */
  defineTask: (runTask: () => Promise<void>) => void;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}
