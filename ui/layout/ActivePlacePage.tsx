import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectActivePlace } from '../../state/places/placeSelectors';
import type { PlacePageProps } from './PlacePager';

/** Renders `Page` for the active place, with fresh state for each place. A link that arrives without one goes Home. */
export function ActivePlacePage({ Page }: { Page: ComponentType<PlacePageProps> }): ReactNode {
  const place = useAppSelector(selectActivePlace);
  return place ? <Page key={`${place.lat},${place.lon}`} place={place} /> : <Redirect href="/" />;
}
