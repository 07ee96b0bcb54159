import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlacePager } from '../layout/PlacePager';
import { AllPlacesPage } from './AllPlacesPage';
import { WeekPage } from './WeekPage';
import type { WeekView } from './WeekViewControl';

export function WeekScreen(): ReactNode {
  const { view } = useLocalSearchParams<{ view?: WeekView }>();
  return view === 'all' ? <AllPlacesPage /> : <PlacePager Page={WeekPage} />;
}
