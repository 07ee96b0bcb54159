import type { BoardSource } from './boardSource';
import type {
  AppLifecycle,
  BackgroundTask,
  Clock,
  KeyValueStorage,
  Locale,
  LocationSource,
  NetworkMonitor,
  PhotoStore,
} from './deviceSources';
import type { GeocodeSource } from './geocodeSource';
import type { NotificationCenter } from './notificationCenter';
import type { PushGateway } from './pushGateway';
import type { ReadingSource } from './readingSource';
import type { ReportGateway } from './reportGateway';

export interface BackendServices {
  readings: ReadingSource;
  geocode: GeocodeSource;
  board: BoardSource;
  reports: ReportGateway;
  push: PushGateway;
  /** Followed by `/{theme}/{z}/{x}/{y}.png`. */
  tileBaseUrl: string;
}

/** Everything outside the process that the store uses. */
export interface StoreServices extends BackendServices {
  clock: Clock;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  location: LocationSource;
  notifications: NotificationCenter;
  backgroundTask: BackgroundTask;
  photos: PhotoStore;
  getLocale: () => Locale;
  createUuid: () => string;
}
