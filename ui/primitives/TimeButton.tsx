import type { ReactNode } from 'react';
import { formatMinuteOfDay } from '../../core/i18n/formatTime';
import { joinPhrases } from '../../core/i18n/formatValue';
import { createStylesHook } from '../../theme/colorScheme';
import { PILL_RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import type { TimeFieldProps } from '../services';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type TimeButtonProps = Omit<TimeFieldProps, 'onChange'> & { onPress: () => void };

/** Shows a time, for a picker that opens as a dialog. */
export function TimeButton({ label, minuteOfDay, is24Hour, onPress }: TimeButtonProps): ReactNode {
  const time = formatMinuteOfDay(minuteOfDay, is24Hour);
  return (
    <Touchable aria-label={joinPhrases(label, time)} onPress={onPress} style={useStyles().button}>
      <AppText variant="rowStrong">{time}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.page,
  },
}));
