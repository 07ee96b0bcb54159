import { useState } from 'react';
import { homeStrings } from '../../core/i18n/homeStrings';
import { useAppDispatch } from '../../state/hooks';
import { locateDevice } from '../../state/places/locateDevice';
import { showPlaces } from '../navigation/navigation';
import type { ButtonProps } from '../primitives/Button';

/** Returns the props of a "Use my location" button. Without a fix it opens Place search. */
export function useLocateButton(): Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'> {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function requestLocation(): Promise<void> {
    setIsBusy(true);
    const isLocated = await dispatch(locateDevice());
    setIsBusy(false);
    if (!isLocated) showPlaces();
  }

  return { label: homeStrings.useLocation, isBusy, onPress: () => void requestLocation() };
}
