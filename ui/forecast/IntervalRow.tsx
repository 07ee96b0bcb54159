import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Interval } from '../../core/api/readingSchemas';
import { getChance } from '../../core/forecast/chance';
import { getSunPhase } from '../../core/forecast/sunGeometry';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatBearing, formatChance, formatDegrees, joinPhrases } from '../../core/i18n/formatValue';
import { todayStrings } from '../../core/i18n/tabStrings';
import { createStylesHook } from '../../theme/colorScheme';
import { CARD_PADDING } from '../../theme/metrics';
import { useIsCompact } from '../layout/useCardWidth';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';
import { Touchable } from '../primitives/Touchable';
import { useTextWidth } from '../primitives/useTextWidth';
import { FaceDirection } from './FaceDirection';
import { ValuePill } from './ValuePill';

const MAX_FONT_SCALE = 1.3;

interface IntervalRowProps {
  interval: Interval;
  time: string;
  /** True for times such as "12:45 PM". */
  hasLongTimes: boolean;
  isCurrent: boolean;
  isPinned: boolean;
  onPress?: (interval: Interval, isCurrent: boolean) => void;
}

export const IntervalRow = memo(function IntervalRow({
  interval,
  time,
  hasLongTimes,
  isCurrent,
  isPinned,
  onPress,
}: IntervalRowProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact() || hasLongTimes;
  const timeWidth = useTextWidth(hasLongTimes ? 68 : 47, MAX_FONT_SCALE);
  const chance = getChance(interval);
  const phase = getSunPhase(interval);
  const sunColor = phase === 'down' ? 'secondary' : 'sun';
  const description = joinPhrases(
    time,
    chance ? formatChance(chance) : forecastStrings.dayStatuses.noForecast,
    forecastStrings.formatSunElevation(formatDegrees(interval.sunElevation)),
    phase === 'low'
      ? forecastStrings.formatFace(formatBearing(interval.faceBearing))
      : forecastStrings.sunPhases[phase],
    chance && (chance.rain ? forecastStrings.rain : forecastStrings.dry),
  );

  return (
    <Touchable
      aria-label={description}
      aria-selected={isPinned}
      accessibilityHint={onPress && todayStrings.pinHint}
      disabled={!onPress}
      onPress={() => onPress?.(interval, isCurrent)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <View style={styles.pin}>{isPinned && <Icon name="pin" size={12} weight="fill" />}</View>
      <AppText variant="rowStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ minWidth: timeWidth }}>
        {time}
      </AppText>
      <ValuePill chance={chance} maxFontScale={MAX_FONT_SCALE} />
      <View style={[styles.sun, !isCompact && styles.inlineSun]}>
        <Row gap={3} style={styles.elevation}>
          <Icon name={phase === 'down' ? 'moon' : 'sun'} size={15} color={sunColor} weight="fill" />
          <AppText variant="captionStrong" color={sunColor}>
            {formatDegrees(interval.sunElevation)}
          </AppText>
        </Row>
        {phase === 'low' ? (
          <FaceDirection bearing={interval.faceBearing} isProminent />
        ) : (
          <AppText variant="row" color="secondary">
            {forecastStrings.sunPhases[phase]}
          </AppText>
        )}
      </View>
      {chance?.rain && <Icon name="rain" size={21} weight="fill" />}
      {chance?.rain === false && (
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {forecastStrings.dry}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
  },
  currentRow: { backgroundColor: colors.selected },
  pin: { position: 'absolute', left: 3 },
  sun: { flex: 1, flexDirection: 'column-reverse' },
  inlineSun: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  elevation: { minWidth: 48 },
}));
