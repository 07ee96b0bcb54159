import { roundCoordinate, type Coordinates } from '../geo/coordinates';
import type { KeyValueStorage } from '../sources/deviceSources';
import type { BackendServices } from '../sources/services';
import { boardSchema } from './boardSchemas';
import { emptyReplySchema } from './commonSchemas';
import type { HttpClient } from './httpClient';
import { geocodeResultsSchema, nearestPlaceSchema } from './placeSchemas';
import { createPushClient } from './pushClient';
import { readingSchema } from './readingSchemas';
import { calibrationSchema } from './reportSchemas';

function createCoordinatesQuery({ lat, lon }: Coordinates): Record<string, string> {
  return { lat: String(roundCoordinate(lat)), lon: String(roundCoordinate(lon)) };
}

export function createBackendClients(httpClient: HttpClient, storage: KeyValueStorage): BackendServices {
  const { baseUrl, sendRequest } = httpClient;
  return {
    readings: {
      fetchReading(location, signal) {
        const query = { ...createCoordinatesQuery(location), timeZone: location.timeZone };
        return sendRequest({ path: '/readings', query, replySchema: readingSchema, signal });
      },
    },
    geocode: {
      search: (text, signal) =>
        sendRequest({ path: '/places', query: { query: text }, replySchema: geocodeResultsSchema, signal }),
      findNearest(coordinates) {
        const query = createCoordinatesQuery(coordinates);
        return sendRequest({ path: '/places/nearest', query, replySchema: nearestPlaceSchema });
      },
    },
    board: { fetchBoard: (signal) => sendRequest({ path: '/board', replySchema: boardSchema, signal }) },
    reports: {
      async sendReport(body, signal) {
        await sendRequest({ method: 'POST', path: '/reports', body, replySchema: emptyReplySchema, signal });
      },
      fetchCalibration: (signal) => sendRequest({ path: '/calibration', replySchema: calibrationSchema, signal }),
    },
    push: createPushClient(httpClient, storage),
    tileBaseUrl: `${baseUrl}/tiles`,
  };
}
