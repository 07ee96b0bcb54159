import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../core/i18n/commonStrings';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { GUTTER } from '../../theme/metrics';
import { ScreenTitle } from '../layout/ScreenTitle';
import { closeScreen } from '../navigation/navigation';
import { EmptyState } from '../primitives/EmptyState';
import { FloatingIconButton } from '../primitives/IconButton';
import { IntervalList, type IntervalListProps } from './IntervalList';

const GRABBER_CLEARANCE = 24;

interface IntervalSheetProps extends Pick<IntervalListProps, 'place' | 'intervals' | 'canPin'> {
  title: string;
  subtitle: string;
}

export function IntervalSheet({ title, subtitle, ...listProps }: IntervalSheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <IntervalList
      {...listProps}
      contentContainerStyle={{
        paddingTop: GRABBER_CLEARANCE,
        paddingBottom: bottom + GUTTER,
        paddingHorizontal: GUTTER,
      }}
      header={
        <>
          <ScreenTitle title={title} subtitle={subtitle}>
            <FloatingIconButton icon="close" label={commonStrings.close} onPress={closeScreen} />
          </ScreenTitle>
          {listProps.intervals.length === 0 && <EmptyState icon="cloudOff" {...forecastStrings.noHours} />}
        </>
      }
    />
  );
}
