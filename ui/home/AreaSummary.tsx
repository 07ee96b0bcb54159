import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { homeStrings } from '../../core/i18n/homeStrings';
import { areaStrings } from '../../core/i18n/tabStrings';
import { CARD_PADDING } from '../../theme/metrics';
import { useAreaOutlook, type AreaSelection } from '../area/useAreaOutlook';
import { useCardWidth } from '../layout/useCardWidth';
import { StaticAreaMap } from '../map/StaticAreaMap';
import { AppText } from '../primitives/AppText';
import { SummaryCard } from './SummaryCard';

const MAP_HEIGHT = 250;

export function AreaSummary({ placeName, ...selection }: AreaSelection & { placeName: string }): ReactNode {
  const { mapProps, distance, headline } = useAreaOutlook(selection);
  const width = useCardWidth() - 2 * CARD_PADDING;
  return (
    <SummaryCard
      icon="map"
      label={areaStrings.formatWithin(distance)}
      link={{ label: homeStrings.map, onPress: () => router.navigate('/area') }}
    >
      <View aria-hidden style={styles.map}>
        <StaticAreaMap {...mapProps} centerName={placeName} width={width} height={MAP_HEIGHT} />
      </View>
      <AppText variant="rowStrong">{headline}</AppText>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: 16, overflow: 'hidden', pointerEvents: 'none' } });
