import { expect, it, vi } from 'vitest';
import { HttpStatusError } from '../../core/api/httpClient';
import { MINUTE_MS } from '../../core/time/durations';
import { selectPendingReportCount, selectReports } from '../../state/reports/reportsSlice';
import { submitReport } from '../../state/reports/submitReport';
import { advanceTime, launchStore } from '../support/launchStore';
import { NOW_MS } from '../support/locations';
import { createPlaceFixture, createReportFixture, createUuidFixture } from '../support/stateFixtures';
import { createDeferred, createTestServices } from '../support/testServices';

const ELEVEN_REPORTS = Array.from({ length: 11 }, (_, index) =>
  createReportFixture({ id: createUuidFixture(10 + index) }),
);

it.each([
  [400, 'failed'],
  [404, 'pending'],
  [429, 'pending'],
  [503, 'pending'],
])('leaves a report after status %i %s', async (status, expectedState) => {
  const services = createTestServices({ reports: [createReportFixture()] });
  services.reports.sendReport = () => Promise.reject(new HttpStatusError(status));

  const store = await launchStore(services);

  expect(selectReports(store.getState())[0].syncState).toBe(expectedState);
});

it('sends nothing during a Retry-After delay', async () => {
  const services = createTestServices({ reports: ELEVEN_REPORTS });
  await launchStore(services);
  const sendReport = vi.spyOn(services.reports, 'sendReport');

  await advanceTime(59 * MINUTE_MS);

  expect(sendReport).not.toHaveBeenCalled();
});

it('sends a rate-limited report later without a reconnect', async () => {
  const store = await launchStore(createTestServices({ reports: ELEVEN_REPORTS }));
  expect(selectPendingReportCount(store.getState())).toBe(1);

  await advanceTime(61 * MINUTE_MS);

  expect(selectPendingReportCount(store.getState())).toBe(0);
});

it('stores one report after a lost reply and a retry', async () => {
  const services = createTestServices({ reports: [createReportFixture()] });
  const { sendReport } = services.reports;
  vi.spyOn(services.reports, 'sendReport').mockImplementationOnce(async (payload) => {
    await sendReport(payload);
    throw new TypeError('Network request failed');
  });
  const store = await launchStore(services);

  await advanceTime(MINUTE_MS);

  expect(selectPendingReportCount(store.getState())).toBe(0);
  expect(services.reports.received).toHaveLength(1);
});

it('sends a report at the next launch after a kill during sending', async () => {
  const place = createPlaceFixture();
  const services = createTestServices({ places: [place] });
  vi.spyOn(services.reports, 'sendReport').mockReturnValueOnce(createDeferred<void>().promise);
  const store = await launchStore(services);
  await store.dispatch(
    submitReport({ id: createUuidFixture(5), place, seen: true, observedAtMs: NOW_MS, photoUri: null }),
  );
  vi.clearAllTimers();

  await launchStore(services);

  expect(services.reports.received).toMatchObject([{ payload: { id: createUuidFixture(5) } }]);
});
