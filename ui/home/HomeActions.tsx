import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { homeStrings } from '../../core/i18n/homeStrings';
import { reportStrings } from '../../core/i18n/reportStrings';
import { isTemporaryPlace } from '../../core/places/place';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { savePlace } from '../../state/places/placeThunks';
import { selectCanReport } from '../../state/reports/reportSelectors';
import { usePlaceForecast } from '../forecast/usePlaceForecast';
import type { PlacePageProps } from '../layout/PlacePager';
import { showPlaces } from '../navigation/navigation';
import { Button, type ButtonProps } from '../primitives/Button';
import { Row } from '../primitives/Row';
import { Footnote } from '../primitives/TextBlocks';
import { useLocateButton } from './useLocateButton';

export function HomeActions({ place }: PlacePageProps): ReactNode {
  const dispatch = useAppDispatch();
  const locateButton = useLocateButton();
  const { reading, isLoading } = usePlaceForecast(place);
  const canReport = useAppSelector((state) => selectCanReport(state, place));

  const primaryButton: ButtonProps = isTemporaryPlace(place)
    ? { label: homeStrings.savePlace, onPress: () => dispatch(savePlace(place, reading)) }
    : { label: reportStrings.title, icon: 'eye', isDisabled: !canReport, onPress: () => router.navigate('/report') };

  return (
    <>
      <Row canWrap gap={7} style={styles.row}>
        <Button {...primaryButton} variant="primary" style={styles.item} />
        <Row canWrap gap={7} style={[styles.row, styles.item]}>
          <Button {...locateButton} style={styles.item} />
          <Button label={homeStrings.choosePlace} onPress={showPlaces} style={styles.item} />
        </Row>
      </Row>
      {primaryButton.isDisabled && !isLoading && <Footnote>{reportStrings.needsForecast}</Footnote>}
    </>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 8 }, item: { flexGrow: 1, maxWidth: '100%' } });
