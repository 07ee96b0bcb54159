import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clampValue } from '../../core/clampValue';
import { placeStrings } from '../../core/i18n/placeStrings';
import { placeSelected } from '../../state/actions';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectActivePlace, selectSavedPlaces } from '../../state/places/placeSelectors';
import { createStylesHook } from '../../theme/colorScheme';
import { PILL_RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { useServices } from '../services';

const MAX_DOT_COUNT = 6;

/** The pager's position. A tap selects the next place, for those who cannot swipe and on tabs without the pager. */
export function PlaceDots(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const places = useAppSelector(selectSavedPlaces);
  const activeId = useAppSelector((state) => selectActivePlace(state)?.id);

  const activeIndex = places.findIndex(({ id }) => id === activeId);
  const nextPlace = places[(activeIndex + 1) % places.length];
  if (!nextPlace) return null;
  const firstIndex = clampValue(activeIndex - MAX_DOT_COUNT / 2, 0, places.length - MAX_DOT_COUNT);

  function selectPlace(placeId: string): void {
    haptics.playSelection();
    dispatch(placeSelected(placeId));
  }

  return (
    <>
      <View style={styles.separator} />
      <Touchable
        aria-label={placeStrings.formatNextPlace(nextPlace.name)}
        onPress={() => selectPlace(nextPlace.id)}
        style={styles.dots}
      >
        {places
          .slice(firstIndex, firstIndex + MAX_DOT_COUNT)
          .map(({ id, isDevice }) =>
            isDevice ? (
              <Icon key={id} name="location" size={14} color={id === activeId ? 'heading' : 'outline'} />
            ) : (
              <View key={id} style={[styles.dot, id === activeId && styles.activeDot]} />
            ),
          )}
      </Touchable>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  separator: { width: 1, height: 18, backgroundColor: colors.divider },
  dots: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 11,
    paddingHorizontal: 13,
  },
  dot: { width: 8, height: 8, borderRadius: PILL_RADIUS, backgroundColor: colors.outline },
  activeDot: { backgroundColor: colors.heading },
}));
