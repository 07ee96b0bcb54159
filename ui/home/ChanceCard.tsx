import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChance, isRainbowPossible, type Chance } from '../../core/forecast/chance';
import { getSunGeometry, getSunPhase } from '../../core/forecast/sunGeometry';
import { commonStrings } from '../../core/i18n/commonStrings';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatChance, joinPhrases, MISSING_VALUE } from '../../core/i18n/formatValue';
import { COLORS } from '../../theme/colors';
import { LargeValue } from '../forecast/LargeValue';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import type { PlacePageProps } from '../layout/PlacePager';
import { useCardWidth, useIsCompact } from '../layout/useCardWidth';
import { AppText } from '../primitives/AppText';
import { CompassRuler } from '../sky/CompassRuler';
import { FigureRow } from '../sky/FigureRow';
import { SkyCard, SkyGradient } from '../sky/SkyCard';
import { PRIMARY_BAND, SkyDiagram } from '../sky/SkyDiagram';
import { formatExplanation, formatHeading, listFigures } from './chanceCardText';
import { CompassButton } from './CompassButton';

const MAX_POINTS_PER_DEGREE = 4.1;

/** The room between the text and the horizon, which the primary bow never exceeds. */
const BOW_HEIGHT = 106;

// The small dial ends above the value's tag, which may therefore pass beneath it.
const REGULAR_DIAL = { size: 94, clearance: 94 };
const COMPACT_DIAL = { size: 60, clearance: 42 };

function getBowOpacity(chance: Chance | null): number {
  return chance && isRainbowPossible(chance) ? Math.min(1, 0.35 + chance.value / 75) : 0;
}

function ValueSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <View style={[styles.skeletonBlock, styles.skeletonHeading]} />
      <View style={[styles.skeletonBlock, styles.skeletonValue]} />
      <View style={styles.skeletonBlock} />
    </View>
  );
}

export function ChanceCard({ place }: PlacePageProps): ReactNode {
  const forecast = usePlaceForecast(place);
  const width = useCardWidth();
  const dial = useIsCompact() ? COMPACT_DIAL : REGULAR_DIAL;

  const interval = forecast.pinnedInterval ?? forecast.currentInterval;
  const chance = interval && getChance(interval);
  const sun = interval ?? getSunGeometry(place, forecast.nowMs);
  const phase = getSunPhase(sun);
  const pointsPerDegree = Math.min(
    MAX_POINTS_PER_DEGREE,
    BOW_HEIGHT / (PRIMARY_BAND.outerRadius - sun.sunElevation),
    width / (2 * PRIMARY_BAND.outerRadius),
  );

  const heading = forecast.isLoading
    ? commonStrings.loading
    : formatHeading(interval, forecast.pinnedInterval !== null);
  const explanation = formatExplanation(interval, place, forecast);
  const figures = listFigures(sun, interval, forecast);
  const description = joinPhrases(
    heading,
    chance && `${formatChance(chance)} ${forecastStrings.modes[chance.mode]}`,
    explanation,
    ...figures.map(({ label, value }) => value !== MISSING_VALUE && `${label}: ${value}`),
  );

  return (
    <SkyCard>
      <View accessible aria-label={description}>
        <SkyGradient isNight={phase === 'down'} style={[styles.sky, phase === 'low' && styles.skyWithBow]}>
          {phase === 'low' && (
            <SkyDiagram
              width={width}
              pointsPerDegree={pointsPerDegree}
              sunElevation={sun.sunElevation}
              bowOpacity={getBowOpacity(chance)}
            />
          )}
          <View style={{ marginRight: dial.clearance }}>
            {forecast.isLoading ? (
              <ValueSkeleton />
            ) : (
              <>
                <AppText variant="label" color="accent" style={styles.heading}>
                  {heading}
                </AppText>
                {chance ? (
                  <LargeValue {...chance} />
                ) : (
                  <AppText variant="value" color="outline">
                    {MISSING_VALUE}
                  </AppText>
                )}
              </>
            )}
          </View>
          {explanation !== null && (
            <AppText variant="row" color="body" style={styles.explanation}>
              {explanation}
            </AppText>
          )}
        </SkyGradient>
        {phase === 'low' && (
          <CompassRuler width={width} pointsPerDegree={pointsPerDegree} faceBearing={sun.faceBearing} />
        )}
        <FigureRow figures={figures} />
      </View>
      <View style={styles.compass}>
        <CompassButton phase={phase} faceBearing={sun.faceBearing} size={dial.size} />
      </View>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  sky: { paddingHorizontal: 20, paddingTop: 18, paddingBottom: 26 },
  skyWithBow: { paddingBottom: BOW_HEIGHT + 8 },
  heading: { marginRight: 18 },
  explanation: { marginTop: 4 },
  compass: { position: 'absolute', top: 16, right: 16 },
  skeleton: { gap: 13, paddingVertical: 4 },
  skeletonBlock: { height: 13, borderRadius: 12, backgroundColor: COLORS.dark.divider },
  skeletonHeading: { width: '55%' },
  skeletonValue: { width: '68%', height: 54 },
});
