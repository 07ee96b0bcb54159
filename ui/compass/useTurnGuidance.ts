import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { getTurnDegrees, isHeadingAligned, smoothHeading } from '../../core/heading/heading';
import { useServices } from '../services';

/** The text follows every fifth sample, four times a second; the diagram follows each one. */
const SAMPLES_PER_TEXT_UPDATE = 5;

export interface TurnGuidanceOptions {
  faceBearing: number;
  declination: number;
  /** Receives the turn in degrees for each sample. */
  turnValue: SharedValue<number>;
}

/** Follows the heading while the screen is focused. Returns the whole-degree turn: 0 when aligned, null before a sample. */
export function useTurnGuidance({ faceBearing, declination, turnValue }: TurnGuidanceOptions): number | null {
  const { heading, haptics } = useServices();
  const [displayedTurn, setDisplayedTurn] = useState<number | null>(null);
  const isAlignedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      let smoothedHeading: number | null = null;
      let sampleCount = 0;
      return heading.addHeadingListener((magneticHeading) => {
        smoothedHeading = smoothHeading(smoothedHeading ?? magneticHeading, magneticHeading);
        const turnDegrees = getTurnDegrees(smoothedHeading, declination, faceBearing);
        turnValue.set(turnDegrees);

        const isAligned = isHeadingAligned(turnDegrees, isAlignedRef.current);
        const hasJustAligned = isAligned && !isAlignedRef.current;
        isAlignedRef.current = isAligned;
        if (hasJustAligned) haptics.playSuccess();
        if (sampleCount++ % SAMPLES_PER_TEXT_UPDATE === 0 || hasJustAligned)
          setDisplayedTurn(isAligned ? 0 : Math.round(turnDegrees));
      });
    }, [declination, faceBearing, haptics, heading, turnValue]),
  );
  return displayedTurn;
}
