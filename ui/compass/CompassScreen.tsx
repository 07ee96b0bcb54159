import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { compassStrings } from '../../core/i18n/compassStrings';
import { reportStrings } from '../../core/i18n/reportStrings';
import { useAppSelector } from '../../state/hooks';
import { selectCanReport } from '../../state/reports/reportSelectors';
import { COLORS } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/colorScheme';
import { CARD_GAP, GUTTER } from '../../theme/metrics';
import { ActivePlacePage } from '../layout/ActivePlacePage';
import type { PlacePageProps } from '../layout/PlacePager';
import { StackHeader } from '../layout/StackHeader';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { useServices } from '../services';
import { SkyGradient } from '../sky/SkyCard';
import { useAsyncResult } from '../useAsyncResult';
import { BowFacts } from './BowFacts';
import { SkyPanorama } from './SkyPanorama';
import { FixedInstruction, TurnInstruction } from './TurnInstruction';
import { useCompassTarget } from './useCompassTarget';

function CompassPage({ place }: PlacePageProps): ReactNode {
  const { sun, declination, note } = useCompassTarget(place);
  const sensorCheck = useAsyncResult(useServices().heading.isAvailable);
  const canReport = useAppSelector((state) => selectCanReport(state, place));
  const turnValue = useSharedValue(0);
  const { bottom } = useSafeAreaInsets();
  const hasSensor = sensorCheck.status === 'loaded' && sensorCheck.result;

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    >
      <SkyGradient style={styles.sky}>
        <StackHeader title={compassStrings.title} isModal />
        <View style={styles.instruction}>
          {hasSensor ? (
            <TurnInstruction faceBearing={sun.faceBearing} declination={declination} turnValue={turnValue} />
          ) : (
            <FixedInstruction faceBearing={sun.faceBearing} />
          )}
          <AppText variant="row" color={note ? 'accent' : 'body'} isCentered>
            {note ?? compassStrings.shadowTip}
          </AppText>
        </View>
        <SkyPanorama sun={sun} turnValue={turnValue} />
      </SkyGradient>
      <View style={styles.details}>
        {sensorCheck.status !== 'loading' && !hasSensor && (
          <AppText variant="caption" color="body" isCentered>
            {compassStrings.noSensorTip}
          </AppText>
        )}
        <BowFacts sun={sun} />
        {canReport && (
          <Button
            label={reportStrings.title}
            icon="eye"
            variant="primary"
            isLarge
            onPress={() => router.navigate('/report')}
          />
        )}
      </View>
    </ScrollView>
  );
}

export function CompassScreen(): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <ActivePlacePage Page={CompassPage} />
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.dark.page },
  content: { flexGrow: 1 },
  sky: { flexGrow: 1, overflow: 'hidden' },
  instruction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 20 },
  details: { gap: CARD_GAP, padding: GUTTER },
});
