import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { weekStrings } from '../../core/i18n/tabStrings';
import { SegmentedControl } from '../primitives/SegmentedControl';

export type WeekView = 'place' | 'all';

export function WeekViewControl({ view, placeName }: { view: WeekView; placeName: string }): ReactNode {
  return (
    <SegmentedControl
      label={weekStrings.view}
      options={[
        { value: 'place', label: placeName },
        { value: 'all', label: weekStrings.allPlaces },
      ]}
      value={view}
      onChange={(nextView) => router.setParams({ view: nextView })}
      surface="page"
      hasEqualSegments
    />
  );
}
