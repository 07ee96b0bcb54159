import type { ReactNode } from 'react';
import { reportStrings } from '../../core/i18n/reportStrings';
import type { SyncState } from '../../core/reports/report';
import { Badge, type BadgeAppearance } from '../primitives/Badge';

const APPEARANCES: Record<SyncState, BadgeAppearance> = {
  pending: { color: 'warning', fill: 'warningFill', icon: 'clock' },
  sent: { color: 'live', fill: 'page', icon: 'check' },
  failed: { color: 'destructive', fill: 'page', icon: 'warning' },
};

export function SyncStateBadge({ syncState }: { syncState: SyncState }): ReactNode {
  return <Badge label={reportStrings.syncStates[syncState]} {...APPEARANCES[syncState]} />;
}
