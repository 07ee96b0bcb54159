import { z } from 'zod';
import { quietHoursSchema } from '../alerts/quietHours';

export const settingsSchema = z.object({
  /** Null follows the phone's locale. */
  distanceUnit: z.enum(['km', 'mi']).nullable(),
  directionFormat: z.enum(['word', 'degrees']),
  theme: z.enum(['auto', 'light', 'dark']),
  quietHours: quietHoursSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type DistanceUnit = NonNullable<Settings['distanceUnit']>;
export type DirectionFormat = Settings['directionFormat'];

export const DEFAULT_SETTINGS: Settings = {
  distanceUnit: null,
  directionFormat: 'word',
  theme: 'auto',
  quietHours: { isEnabled: true, startMinute: 22 * 60, endMinute: 7 * 60 },
};
