import type { TimeFormat } from '../../core/i18n/formatTime';
import { createFixedUtcOffsets, type UtcOffsets } from '../../core/time/localTime';
import { useAppSelector } from '../../state/hooks';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { useServices } from '../services';

/** Formats in the reading's zone, or in the phone's until there is a reading. */
export function useTimeFormat(reading: { utcOffsets: UtcOffsets } | undefined): TimeFormat {
  const { clock } = useServices();
  const { is24Hour } = useAppSelector(selectDisplayFormat);
  return {
    is24Hour,
    utcOffsets: reading?.utcOffsets ?? createFixedUtcOffsets(clock.getUtcOffsetMinutes(clock.getNowMs())),
  };
}
