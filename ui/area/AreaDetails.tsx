import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '../../core/api/readingSchemas';
import { CENTER_POINT_INDEX } from '../../core/geo/areaPoints';
import { selectIsOnline } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { useCardWidth } from '../layout/useCardWidth';
import { StaticAreaMap } from '../map/StaticAreaMap';
import { Card, UnpaddedCard } from '../primitives/Card';
import { IconDisc } from '../primitives/IconDisc';
import { Chevron } from '../primitives/ListRow';
import { TitledText } from '../primitives/TextBlocks';
import { Touchable } from '../primitives/Touchable';
import { useServices } from '../services';
import { HourSelector } from './HourSelector';
import { useAreaOutlook } from './useAreaOutlook';

export function AreaDetails({
  placeName,
  reading,
  nowMs,
}: {
  placeName: string;
  reading: Reading;
  nowMs: number;
}): ReactNode {
  const services = useServices();
  const width = useCardWidth();
  // Without tiles the native map shows a loading grid, and the static one a plain ground.
  const AreaMap = useAppSelector(selectIsOnline) ? services.AreaMap : StaticAreaMap;
  const [chosenStart, setChosenStart] = useState<string | null>(null);
  const selectedStart = chosenStart && Date.parse(chosenStart) > nowMs ? chosenStart : null;
  const { mapProps, headline, advice } = useAreaOutlook({ reading, selectedStart, nowMs });

  return (
    <>
      <UnpaddedCard>
        <AreaMap {...mapProps} centerName={placeName} width={width} height={width} />
        <HourSelector reading={reading} selectedStart={selectedStart} nowMs={nowMs} onChange={setChosenStart} />
      </UnpaddedCard>
      <Touchable onPress={() => mapProps.onPointPress(mapProps.betterPointIndex ?? CENTER_POINT_INDEX)}>
        <Card style={styles.advice}>
          <IconDisc icon="mapPin" size={44} />
          <View style={styles.adviceText}>
            <TitledText title={headline} detail={advice} />
          </View>
          <Chevron />
        </Card>
      </Touchable>
      <ForecastFooter attribution={reading.attribution} values={mapProps.points.map(({ chance }) => chance)} />
    </>
  );
}

const styles = StyleSheet.create({
  advice: { flexDirection: 'row', alignItems: 'center' },
  adviceText: { flex: 1, gap: 2 },
});
