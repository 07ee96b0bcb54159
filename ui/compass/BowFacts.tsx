import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SunGeometry } from '../../core/forecast/sunGeometry';
import { compassStrings } from '../../core/i18n/compassStrings';
import { formatBearing } from '../../core/i18n/formatValue';
import { getBowGeometry } from '../../core/solar/bowGeometry';
import { CARD_PADDING } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { ListCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Row';

export function BowFacts({ sun }: { sun: SunGeometry }): ReactNode {
  const bow = getBowGeometry(sun.sunElevation, sun.faceBearing);
  const facts = [
    { icon: 'rainbow', label: compassStrings.top, value: compassStrings.formatTop(bow.topElevation) },
    {
      icon: 'arrowsHorizontal',
      label: compassStrings.ends,
      value: compassStrings.formatEnds(formatBearing(bow.leftBearing), formatBearing(bow.rightBearing)),
    },
    {
      icon: 'rainbowCloud',
      label: compassStrings.secondBow,
      value: compassStrings.formatSecondBow(bow.secondaryInnerElevation, bow.secondaryOuterElevation),
    },
    { icon: 'aperture', label: compassStrings.wholeBow, value: compassStrings.formatLens(bow.focalLengthMm) },
  ] as const;

  return (
    <ListCard>
      {facts.map(({ icon, label, value }) => (
        <Row key={label} accessible isSpread canWrap style={styles.fact}>
          <Row gap={10}>
            <Icon name={icon} />
            <AppText variant="rowMedium">{label}</AppText>
          </Row>
          <AppText variant="row" color="body" style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: CARD_PADDING, paddingVertical: 13 },
  value: { marginLeft: 'auto' },
});
