import { router } from 'expo-router';
import { CENTER_POINT_INDEX } from '../../core/geo/areaPoints';

/** Closes every screen above the tabs and shows Home. */
export function showHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** A screen opened from a link has nothing beneath it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function showPlaces(): void {
  router.navigate('/places');
}

export function showDay(date: string, pointIndex = CENTER_POINT_INDEX): void {
  router.navigate(`/day/${date}?point=${pointIndex}`);
}
