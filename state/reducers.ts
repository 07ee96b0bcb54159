import { alertsSlice } from './alerts/alertsSlice';
import { boardSlice } from './board/boardSlice';
import { deviceSlice } from './device/deviceSlice';
import { placesSlice } from './places/placesSlice';
import { readingsSlice } from './readings/readingsSlice';
import { reportsSlice } from './reports/reportsSlice';
import { requestsSlice } from './requests/requestsSlice';
import { sessionSlice } from './session/sessionSlice';
import { settingsSlice } from './settings/settingsSlice';

export const reducers = {
  alerts: alertsSlice.reducer,
  board: boardSlice.reducer,
  device: deviceSlice.reducer,
  places: placesSlice.reducer,
  readings: readingsSlice.reducer,
  reports: reportsSlice.reducer,
  requests: requestsSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
};
