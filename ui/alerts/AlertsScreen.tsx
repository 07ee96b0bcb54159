import type { ReactNode } from 'react';
import { alertStrings } from '../../core/i18n/alertStrings';
import { formatAge } from '../../core/i18n/formatTime';
import { homeStrings } from '../../core/i18n/homeStrings';
import { selectAlertFailure, selectLastAlertCheck } from '../../state/alerts/alertSelectors';
import { sendTestAlert } from '../../state/alerts/alertThunks';
import { selectNowMs } from '../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSavedPlaces } from '../../state/places/placeSelectors';
import { StackScreen } from '../layout/StackScreen';
import { showPlaces } from '../navigation/navigation';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/EmptyState';
import { NoticeCard } from '../primitives/NoticeCard';
import { Footnote } from '../primitives/TextBlocks';
import { useServices } from '../services';
import { PlaceAlertCard } from './PlaceAlertCard';
import { QuietHoursCard } from './QuietHoursCard';

export function AlertsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useServices();
  const places = useAppSelector(selectSavedPlaces);
  const failure = useAppSelector(selectAlertFailure);
  const lastCheck = useAppSelector(selectLastAlertCheck);
  const nowMs = useAppSelector(selectNowMs);
  const [firstPlace] = places;

  if (!firstPlace) {
    return (
      <StackScreen title={alertStrings.title}>
        <EmptyState
          icon="bell"
          {...alertStrings.empty}
          action={{ label: homeStrings.choosePlace, onPress: showPlaces }}
        />
      </StackScreen>
    );
  }

  const settingsAction = { label: alertStrings.openSettings, onPress: openSystemSettings };
  return (
    <StackScreen
      title={alertStrings.title}
      banner={
        failure && (
          <NoticeCard
            icon="bellOff"
            isWarning
            {...alertStrings[failure]}
            action={failure === 'permissionDenied' ? settingsAction : undefined}
          />
        )
      }
    >
      {places.map((place) => (
        <PlaceAlertCard key={place.id} place={place} />
      ))}
      <QuietHoursCard />
      <Footnote>
        {alertStrings.note} {lastCheck && alertStrings.formatLastChecked(formatAge(lastCheck, nowMs))}
      </Footnote>
      <Button label={alertStrings.sendTest} onPress={() => void dispatch(sendTestAlert(firstPlace.id))} />
    </StackScreen>
  );
}
