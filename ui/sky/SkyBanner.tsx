import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCardWidth } from '../layout/useCardWidth';
import { AppText } from '../primitives/AppText';
import { SkyCard, SkyGradient } from './SkyCard';
import { SkyDiagram } from './SkyDiagram';

const SUN_ELEVATION = 14;
const VISIBLE_DEGREES = 96;

/** A headline over an illustrative bow, or over its dotted outline. */
export function SkyBanner({ title, message, hasBow }: { title: string; message: string; hasBow: boolean }): ReactNode {
  const width = useCardWidth();
  return (
    <SkyCard>
      <SkyGradient style={[styles.sky, { paddingBottom: width * 0.4 }]}>
        <SkyDiagram
          width={width}
          pointsPerDegree={width / VISIBLE_DEGREES}
          sunElevation={SUN_ELEVATION}
          bowOpacity={hasBow ? 1 : 0}
        />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="row" color="body" isCentered style={styles.message}>
          {message}
        </AppText>
      </SkyGradient>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  sky: { gap: 6, paddingHorizontal: 20, paddingTop: 26 },
  message: { paddingHorizontal: 32 },
});
