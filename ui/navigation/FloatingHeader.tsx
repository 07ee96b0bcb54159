import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { alertStrings } from '../../core/i18n/alertStrings';
import { placeStrings } from '../../core/i18n/placeStrings';
import { settingsStrings } from '../../core/i18n/settingsStrings';
import { GUTTER, HEADER_HEIGHT } from '../../theme/metrics';
import { EdgeFade } from '../layout/EdgeFade';
import { FloatingSurface } from '../primitives/FloatingSurface';
import { FloatingIconButton, IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Row';
import { showPlaces } from './navigation';
import { PlaceDots } from './PlaceDots';

export function FloatingHeader(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.header}>
      <EdgeFade edge="top" height={top + HEADER_HEIGHT} />
      <Row isSpread style={[styles.controls, { marginTop: top }]}>
        <FloatingIconButton icon="bell" label={alertStrings.title} onPress={() => router.navigate('/alerts')} />
        <FloatingSurface style={styles.places}>
          <IconButton icon="search" label={placeStrings.title} onPress={showPlaces} />
          <PlaceDots />
        </FloatingSurface>
        <FloatingIconButton
          icon="settings"
          label={settingsStrings.title}
          onPress={() => router.navigate('/settings')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  controls: { height: HEADER_HEIGHT, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  places: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
});
