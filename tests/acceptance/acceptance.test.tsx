import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../core/time/durations';
import { HILO, NOW_MS } from '../support/locations';
import { createReadingFixture } from '../support/readingFixtures';
import {
  advanceTime,
  createAppServices,
  createBergenServices,
  pressControl,
  pullToRefresh,
  renderApp,
  typeText,
} from '../support/renderApp';
import { createPlaceFixture, createReportFixture } from '../support/stateFixtures';

async function chooseBergen(): Promise<void> {
  await renderApp(createAppServices());
  await pressControl('Choose place');
  await typeText('Search places', 'Bergen');
  await pressControl(/Vestland/);
}

async function sendSeenReport(): Promise<void> {
  await pressControl('I looked');
  await pressControl('Seen', 'radio');
  await pressControl('Send report');
}

describe('1. a fresh install', () => {
  it('shows only the two place buttons', async () => {
    await renderApp(createAppServices());

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Use my location',
      'Choose place',
    ]);
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('requests no location', async () => {
    const services = createAppServices();
    const requestCoordinates = jest.spyOn(services.location, 'requestCoordinates');

    await renderApp(services);

    expect(requestCoordinates).not.toHaveBeenCalled();
  });
});

describe('2. choosing Bergen', () => {
  it('shows its value, bearing and window on Home', async () => {
    await chooseBergen();

    expect(screen.getByLabelText(/38% estimate.*Face: 71° ENE, Watch: 14:00–20:47/)).toBeOnTheScreen();
  });

  it('adds it to the saved places', async () => {
    await chooseBergen();

    await pressControl('Places');

    expect(screen.getByRole('button', { name: 'Norway · 17:55' })).toHaveTextContent(/Bergen/);
  });
});

it('3. shows a Conditions score and no percent sign when the ensemble fails', async () => {
  const { services } = await renderApp();

  services.forecast.mode = 'no-ensemble';
  await pullToRefresh();

  expect(screen.getByLabelText(/71\/100 Conditions/)).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

it('4. shows 0 and "Sun too high" on Today for rain with the sun at 55°', async () => {
  const services = createAppServices({ places: [createPlaceFixture(HILO)] });

  await renderApp(services, { url: '/today', nowMs: Date.parse('2027-04-12T20:02:00Z') });

  expect(screen.getByRole('button', { name: 'Now, 0%, sun at 55°, Sun too high, Rain' })).toHaveTextContent(
    /0%.*Sun too high/,
  );
});

it('5. reads 70° ENE for a sun at azimuth 250° and elevation 20°', async () => {
  await renderApp(createBergenServices(), { nowMs: Date.parse('2027-04-11T15:52:00Z') });

  expect(screen.getByText('70° ENE')).toBeOnTheScreen();
  expect(screen.getByText('20° high')).toBeOnTheScreen();
});

it('6. shows the stored reading as offline after a relaunch in airplane mode', async () => {
  const { services } = await renderApp();
  screen.unmount();

  services.setOnline(false);
  await renderApp(services);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByLabelText(/38% estimate/)).toBeOnTheScreen();
});

it('7. marks a reading of 45 minutes stale when the refresh fails', async () => {
  const services = createBergenServices({ readings: [createReadingFixture({ fetchedAtMs: NOW_MS - 45 * MINUTE_MS })] });
  services.forecast.mode = 'error';

  await renderApp(services);

  expect(screen.getByText('Stale')).toBeOnTheScreen();
});

it('8. alerts once for 65 at threshold 60, also after a second refresh', async () => {
  const services = createAppServices({
    places: [createPlaceFixture(undefined, { alertEnabled: true, alertThreshold: 60 })],
  });
  services.setReadingReply({ values: { '2027-04-12T16': 65 } });
  await renderApp(services);
  expect(services.notifications.listDelivered()).toHaveLength(1);

  await pullToRefresh();

  expect(services.notifications.listDelivered()).toHaveLength(1);
});

it.each([
  [0, 5],
  [100, 95],
])('9. limits a threshold of %i to %i', async (sliderValue, expectedThreshold) => {
  await renderApp(createBergenServices(), { url: '/alerts' });
  await pressControl('Bergen', 'switch');

  fireEvent(screen.getByTestId('threshold-slider', { includeHiddenElements: true }), 'slidingComplete', sliderValue);
  await advanceTime();

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: new RegExp(`^${expectedThreshold}%`) });
});

it('10. sends a report with two decimals and no name or account', async () => {
  const { services } = await renderApp(createAppServices());
  services.location.requestCoordinates = async () => ({ lat: 59.91234, lon: 10.75678 });
  await pressControl('Use my location');

  await sendSeenReport();

  expect(services.reports.received[0].payload).toStrictEqual({
    id: expect.any(String),
    installId: expect.any(String),
    seen: true,
    observedAt: '2027-04-12T15:55:00Z',
    latR: 59.91,
    lonR: 10.76,
    shownValue: 38,
    mode: 'estimate',
  });
});

it('11. shows an offline report as pending, and as sent after a reconnect', async () => {
  const { services } = await renderApp();
  act(() => services.setOnline(false));
  await sendSeenReport();
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  act(() => services.setOnline(true));
  await advanceTime();

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('12. offers only the share sheet without Instagram', async () => {
  const report = createReportFixture();

  await renderApp(createBergenServices({ reports: [report] }), { url: `/share/${report.id}` });

  expect(screen.getByRole('button', { name: 'Share…' })).toBeOnTheScreen();
  expect(screen.queryByText('Instagram Stories')).toBeNull();
});
