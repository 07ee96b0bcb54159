import type { ReactNode } from 'react';
import type { Freshness } from '../../core/forecast/freshness';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { Badge, type BadgeAppearance } from '../primitives/Badge';

const APPEARANCES: Record<Freshness, BadgeAppearance> = {
  live: { color: 'live', fill: 'card', icon: 'dot' },
  saved: { color: 'secondary', fill: 'card', icon: 'check' },
  stale: { color: 'warning', fill: 'warningFill', icon: 'history' },
  offline: { color: 'warning', fill: 'warningFill', icon: 'wifiOff' },
};

export function FreshnessBadge({ freshness }: { freshness: Freshness | null }): ReactNode {
  return freshness && <Badge label={forecastStrings.freshness[freshness]} {...APPEARANCES[freshness]} />;
}
