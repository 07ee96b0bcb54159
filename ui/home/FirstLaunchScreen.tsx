import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../core/i18n/commonStrings';
import { homeStrings } from '../../core/i18n/homeStrings';
import { GUTTER } from '../../theme/metrics';
import { ToastHost } from '../layout/ToastHost';
import { showPlaces } from '../navigation/navigation';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { SkyGradient } from '../sky/SkyCard';
import { SkyDiagram } from '../sky/SkyDiagram';
import { useLocateButton } from './useLocateButton';

export function FirstLaunchScreen(): ReactNode {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const locateButton = useLocateButton();

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={[styles.screen, { paddingBottom: bottom }]}>
        <SkyGradient style={styles.sky}>
          <SkyDiagram width={width} centerX={width * 0.77} pointsPerDegree={height / 128} sunElevation={4} />
        </SkyGradient>
        <View style={styles.content}>
          <AppText variant="label" color="accent">
            {commonStrings.appName}
          </AppText>
          <AppText role="heading" variant="display">
            {homeStrings.headline}
          </AppText>
          <AppText variant="body" color="secondary" style={styles.introduction}>
            {homeStrings.introduction}
          </AppText>
          <Button {...locateButton} icon="location" variant="primary" isLarge />
          <Button label={homeStrings.choosePlace} icon="search" isLarge onPress={showPlaces} />
        </View>
      </ScrollView>
      <ToastHost top={top + GUTTER} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  sky: { flexGrow: 1, minHeight: 200, overflow: 'hidden', borderBottomLeftRadius: 40, borderBottomRightRadius: 40 },
  content: { gap: 12, padding: 24, paddingTop: 30 },
  introduction: { marginBottom: 16 },
});
