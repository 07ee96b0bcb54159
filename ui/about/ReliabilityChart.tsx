import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import type { Mode } from '../../core/api/readingSchemas';
import type { CalibrationBand } from '../../core/api/reportSchemas';
import { methodStrings } from '../../core/i18n/aboutStrings';
import { VALUE_UNITS } from '../../core/i18n/formatValue';
import { createStylesHook } from '../../theme/colorScheme';
import { PILL_RADIUS } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { CardHeading } from '../primitives/CardHeading';
import { Row } from '../primitives/Row';

function toPercentage(share: number): DimensionValue {
  return `${share * 100}%`;
}

/** For each band of shown value, the share of reports that saw a rainbow, on a scale from 0 to 100%. */
export function ReliabilityChart({ mode, bands }: { mode: Mode; bands: CalibrationBand[] }): ReactNode {
  const styles = useStyles();
  if (bands.length === 0) return null;
  return (
    <Card>
      <CardHeading icon="eye" label={methodStrings.reliabilityCharts[mode]} />
      {bands.map(({ minValue, maxValue, reportCount, seenShare, lowerBound, upperBound }) => (
        <View key={minValue} accessible style={styles.band}>
          <Row isSpread canWrap>
            <AppText variant="rowStrong">
              {minValue === maxValue ? minValue : `${minValue}–${maxValue}`}
              {VALUE_UNITS[mode]}
            </AppText>
            <AppText variant="caption" color="secondary">
              {methodStrings.formatSeenShare(Math.round(seenShare * 100), reportCount)}
            </AppText>
          </Row>
          <View style={styles.track}>
            <View style={[styles.range, { left: toPercentage(lowerBound), right: toPercentage(1 - upperBound) }]} />
            <View style={[styles.marker, { left: toPercentage(seenShare) }]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  band: { gap: 6, paddingBottom: 4 },
  track: { height: 10, justifyContent: 'center', borderRadius: PILL_RADIUS, backgroundColor: colors.track },
  range: { position: 'absolute', height: 10, borderRadius: PILL_RADIUS, backgroundColor: colors.level2 },
  marker: {
    position: 'absolute',
    width: 4,
    height: 18,
    marginLeft: -2,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.heading,
  },
}));
