import type { QuietHours } from '../alerts/quietHours';
import type { AlertForecast } from '../api/alertSchemas';
import type { ReadingLocation } from '../api/readingSchemas';
import type { LeadHours } from '../places/place';

/** Every method rejects when the gateway is unreachable. Call `register` before the three that follow it. */
export interface PushGateway {
  /** Resolves with the install's token, or null when registration is refused. */
  register: (installId: string) => Promise<string | null>;
  schedule: (
    placeId: string,
    threshold: number,
    leadHours: LeadHours,
    quiet: QuietHours,
    location: ReadingLocation,
  ) => Promise<void>;
  cancel: (placeId: string) => Promise<void>;
  fetchAlertForecasts: () => Promise<AlertForecast[]>;
  /** Deletes the install's subscriptions on the server, and then its token. */
  unregister: (installId: string) => Promise<void>;
}
