import { createSelector } from '@reduxjs/toolkit';
import type { DisplayFormat } from '../../core/i18n/formatValue';
import type { RootState } from '../types';

export const selectDisplayFormat = createSelector(
  [
    (state: RootState) => state.device.locale.is24Hour,
    (state: RootState) => state.settings.distanceUnit ?? state.device.locale.distanceUnit,
    (state: RootState) => state.settings.directionFormat,
  ],
  (is24Hour, distanceUnit, directionFormat): DisplayFormat => ({ is24Hour, distanceUnit, directionFormat }),
);
