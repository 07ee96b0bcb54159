import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chance } from '../../core/forecast/chance';
import { LargeValue } from '../forecast/LargeValue';
import { useCardWidth } from '../layout/useCardWidth';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';
import { SkyCard, SkyGradient } from './SkyCard';
import { PRIMARY_BAND, SkyDiagram } from './SkyDiagram';

/** The share of the card's width that the bow's left half may cover. */
const BOW_WIDTH_SHARE = 0.4;
const MAX_POINTS_PER_DEGREE = 9;

interface LeadCardProps extends Pick<Chance, 'value' | 'mode'> {
  label: string;
  title: string;
  detail: string;
  sunElevation: number;
  onPress: () => void;
}

/** The best entry of a ranking, beside its bow. */
export function LeadCard({ label, value, mode, title, detail, sunElevation, onPress }: LeadCardProps): ReactNode {
  const width = useCardWidth();
  const bowWidth = width * BOW_WIDTH_SHARE;
  const halfWidthDegrees = Math.sqrt(PRIMARY_BAND.outerRadius ** 2 - sunElevation ** 2);
  const pointsPerDegree = Math.min(MAX_POINTS_PER_DEGREE, bowWidth / halfWidthDegrees);

  return (
    <Touchable onPress={onPress}>
      <SkyCard>
        <SkyGradient style={styles.sky}>
          <SkyDiagram width={width} centerX={width} pointsPerDegree={pointsPerDegree} sunElevation={sunElevation} />
          <AppText variant="label" color="accent">
            {label}
          </AppText>
          <LargeValue value={value} mode={mode} />
          <View style={[styles.caption, { marginRight: bowWidth - 16 }]}>
            <AppText variant="figure">{title}</AppText>
            <AppText variant="caption">{detail}</AppText>
          </View>
        </SkyGradient>
      </SkyCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sky: { paddingHorizontal: 20, paddingTop: 18, paddingBottom: 22 },
  caption: { marginTop: 10 },
});
