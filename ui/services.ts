import { createContext, use, type ComponentType } from 'react';
import type { View } from 'react-native';
import type { Settings } from '../core/settings/settings';
import type { HeadingSource } from '../core/sources/deviceSources';
import type { StoreServices } from '../core/sources/services';
import type { AreaMapProps } from './map/areaMapProps';

export interface TimeFieldProps {
  label: string;
  minuteOfDay: number;
  is24Hour: boolean;
  onChange: (minuteOfDay: number) => void;
}

export interface Haptics {
  playSelection: () => void;
  playSuccess: () => void;
}

export interface Sharing {
  /** Renders the view to a 1080 × 1920 image and resolves with its URI. */
  captureCard: (view: View) => Promise<string>;
  /** Also resolves when the user cancels. */
  openShareSheet: (imageUri: string) => Promise<void>;
  canShareToInstagram: () => Promise<boolean>;
  shareToInstagram: (imageUri: string) => Promise<void>;
}

/** Everything outside the process. An entry point passes it to `registerApp`. */
export interface AppServices extends StoreServices {
  haptics: Haptics;
  heading: HeadingSource;
  sharing: Sharing;
  /** Applies the theme to system surfaces: keyboard, pickers and sheets. */
  setSystemTheme: (theme: Settings['theme']) => void;
  openSystemSettings: () => void;
  AreaMap: ComponentType<AreaMapProps>;
  TimeField: ComponentType<TimeFieldProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside AppProviders');
  return services;
}
