import { useCallback, useEffect, useRef, type ComponentType, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { isTemporaryPlace, type Place } from '../../core/places/place';
import { placeSelected } from '../../state/actions';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectActivePlace, selectSavedPlaces } from '../../state/places/placeSelectors';
import { useServices } from '../services';

/** In pages. Covers the rounding of offsets to whole pixels. */
const PAGE_TOLERANCE = 0.02;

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
  const isSwipingRef = useRef(false);

  const places = activePlace && isTemporaryPlace(activePlace) ? [activePlace] : savedPlaces;
  const activeIndex = places.findIndex(({ id }) => id === activePlace?.id);

  const scrollToActivePage = useCallback(() => {
    if (!isSwipingRef.current) scrollViewRef.current?.scrollTo({ x: activeIndex * width, animated: false });
  }, [activeIndex, width]);
  useEffect(scrollToActivePage, [scrollToActivePage]);

  function selectVisiblePage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const position = nativeEvent.contentOffset.x / width;
    // Only a swipe passes between pages; scrollTo and layout changes jump from one page to another.
    const wasSwiping = isSwipingRef.current;
    isSwipingRef.current = Math.abs(position - Math.round(position)) > PAGE_TOLERANCE;
    const place = places[Math.round(position)];
    if (!(wasSwiping || isSwipingRef.current) || !place || place === activePlace) return;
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
      onScroll={selectVisiblePage}
      scrollEventThrottle={16}
    >
      {places.map((place, index) => (
        <View key={place.id} aria-hidden={index !== activeIndex} style={{ width }}>
          {Math.abs(index - activeIndex) <= 1 && <Page place={place} />}
        </View>
      ))}
    </ScrollView>
  );
}
