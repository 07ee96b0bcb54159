import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chance } from '../../core/forecast/chance';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { VALUE_UNITS } from '../../core/i18n/formatValue';
import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../primitives/AppText';
import { Badge } from '../primitives/Badge';
import { Row } from '../primitives/Row';

/** The lead value, always with the tag that says what kind of value it is. */
export function LargeValue({ value, mode }: Pick<Chance, 'value' | 'mode'>): ReactNode {
  const valueText = (
    <AppText variant="value" style={styles.value}>
      {value}
      <AppText variant="value" style={mode === 'estimate' ? styles.percentUnit : styles.scoreUnit}>
        {VALUE_UNITS[mode]}
      </AppText>
    </AppText>
  );

  if (mode === 'estimate') {
    return (
      <Row canWrap gap={10}>
        {valueText}
        <View style={styles.estimateTag}>
          <Badge label={forecastStrings.modes.estimate} color="heading" fill="divider" />
        </View>
      </Row>
    );
  }
  return (
    <View>
      {valueText}
      <Row canWrap>
        <AppText variant="bodyStrong">{forecastStrings.modes.conditions}</AppText>
        <Badge label={forecastStrings.notPercentage} color="heading" fill="divider" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { height: TEXT_STYLES.value.lineHeight },
  percentUnit: { fontSize: 36, letterSpacing: 0 },
  scoreUnit: { fontSize: 24, letterSpacing: 0 },
  estimateTag: { alignSelf: 'flex-end', marginBottom: 10 },
});
