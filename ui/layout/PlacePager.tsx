import { useCallback, useEffect, useRef, type ComponentType, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { isTemporaryPlace, type Place } from '../../core/places/place';
import { placeSelected } from '../../state/actions';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectActivePlace, selectSavedPlaces } from '../../state/places/placeSelectors';
import { useServices } from '../services';

export interface PlacePageProps {
  place: Place;
}

/** A sideways swipe between the saved places. Only the active page and its neighbours are mounted. */
export function PlacePager({ Page }: { Page: ComponentType<PlacePageProps> }): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const activePlace = useAppSelector(selectActivePlace);
  const savedPlaces = useAppSelector(selectSavedPlaces);
  const scrollViewRef = useRef<ScrollView>(null);

  const places = activePlace && isTemporaryPlace(activePlace) ? [activePlace] : savedPlaces;
  const activeIndex = places.findIndex(({ id }) => id === activePlace?.id);

  const scrollToActivePage = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: activeIndex * width, animated: false });
  }, [activeIndex, width]);
  useEffect(scrollToActivePage, [scrollToActivePage]);

  function selectVisiblePage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const place = places[Math.round(nativeEvent.contentOffset.x / width)];
    if (!place || place === activePlace) return;
    haptics.playSelection();
    dispatch(placeSelected(place.id));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="place-pager"
      horizontal
      pagingEnabled
      scrollEnabled={places.length > 1}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToActivePage}
      onMomentumScrollEnd={selectVisiblePage}
    >
      {places.map((place, index) => (
        <View key={place.id} aria-hidden={index !== activeIndex} style={{ width }}>
          {Math.abs(index - activeIndex) <= 1 && <Page place={place} />}
        </View>
      ))}
    </ScrollView>
  );
}
