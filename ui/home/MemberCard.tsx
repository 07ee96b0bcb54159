import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Interval } from '../../core/api/readingSchemas';
import { getChance } from '../../core/forecast/chance';
import { formatChance } from '../../core/i18n/formatValue';
import { homeStrings } from '../../core/i18n/homeStrings';
import { useColors } from '../../theme/colorScheme';
import { PILL_RADIUS } from '../../theme/metrics';
import { AppText } from '../primitives/AppText';
import { Row } from '../primitives/Row';
import { SummaryCard } from './SummaryCard';

/** One dot per ensemble member. Renders nothing unless the interval is an estimate in low sun. */
export function MemberCard({ interval }: { interval: Interval }): ReactNode {
  const colors = useColors();
  const { memberHits, memberTotal, rainMemberCount, lowSunRange } = interval;
  if (!lowSunRange || memberHits === null || memberTotal === null || rainMemberCount === null) return null;

  const groups = [
    { label: homeStrings.memberKinds.sunlit, count: memberHits, backgroundColor: colors.level3 },
    { label: homeStrings.memberKinds.overcast, count: rainMemberCount - memberHits, backgroundColor: colors.level1 },
    { label: homeStrings.memberKinds.dry, count: memberTotal - rainMemberCount, backgroundColor: colors.level0 },
  ];
  const dotColors = groups.flatMap(({ count, backgroundColor }) => Array<string>(count).fill(backgroundColor));

  return (
    <SummaryCard
      icon="info"
      label={homeStrings.formatWhy(formatChance(getChance(interval)))}
      link={{ label: homeStrings.method, onPress: () => router.navigate('/settings/method') }}
    >
      <Row canWrap gap={0} style={styles.dots}>
        {dotColors.map((backgroundColor, memberIndex) => (
          <View key={memberIndex} style={styles.dotCell}>
            <View style={[styles.dot, { backgroundColor }]} />
          </View>
        ))}
      </Row>
      <Row canWrap gap={14}>
        {groups.map(({ label, count, backgroundColor }) => (
          <Row key={label} gap={5}>
            <View style={[styles.dot, styles.legendDot, { backgroundColor }]} />
            <AppText variant="caption" color="secondary">{`${count} ${label}`}</AppText>
          </Row>
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  dots: { marginHorizontal: -1.5 },
  // Just under a twentieth, so that rounding never wraps the twentieth dot.
  dotCell: { width: '4.99%', padding: 1.75 },
  dot: { width: '100%', aspectRatio: 1, borderRadius: PILL_RADIUS },
  legendDot: { width: 9 },
});
