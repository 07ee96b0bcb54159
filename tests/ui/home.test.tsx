import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { DAY_MS, MINUTE_MS } from '../../core/time/durations';
import { createFixedMembers } from '../../dev/sampleWeather';
import { GALWAY, HILO, KATHMANDU, NIGHT_MS, NOW_MS, TAVEUNI } from '../support/locations';
import { createReadingFixture } from '../support/readingFixtures';
import { advanceTime, createAppServices, createBergenServices, pressControl, renderApp } from '../support/renderApp';
import { createPlaceFixture } from '../support/stateFixtures';

const STORED_READINGS = [createReadingFixture({ defaultValue: 25 })];

describe('the chance card', () => {
  it('reads as one sentence', async () => {
    await renderApp();

    const sentence =
      'Good chance now, 38% estimate, Sunlit rain in 15 of 40 forecasts, Face: 71° ENE, Watch: 14:00–20:47, Sun: 20° high';
    expect(screen.getByLabelText(sentence)).toBeOnTheScreen();
  });

  it.each([
    [createFixedMembers(0, 0), NOW_MS, 'Low sun, but no rain expected'],
    [createFixedMembers(0, 30), NOW_MS, 'Rain, but too cloudy for the sun'],
    [createFixedMembers(15), NIGHT_MS, 'The sun is back tomorrow at 06:31'],
  ])('gives the reason for a zero (%#)', async (members, nowMs, expectedReason) => {
    const services = createBergenServices();
    services.forecast.getWeather = () => members;

    await renderApp(services, { nowMs });

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('heads a dry Conditions score with "No rain forecast"', async () => {
    const services = createBergenServices();
    services.setReadingReply({ mode: 'conditions', defaultValue: 43, rain: false });

    await renderApp(services);

    expect(screen.getByLabelText(/^No rain forecast, 43\/100 Conditions/)).toBeOnTheScreen();
  });

  it('drops to 0 at sunset while offline', async () => {
    const services = createBergenServices({ readings: STORED_READINGS });
    services.setOnline(false);
    await renderApp(services, { nowMs: Date.parse('2027-04-12T18:46:00Z') });
    expect(screen.getByLabelText(/25% estimate/)).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText(/ 0% estimate.*Sun down/)).toBeOnTheScreen();
  });
});

describe('local time on a phone in London', () => {
  it.each([
    [HILO, 'United States · 05:55'],
    [KATHMANDU, 'Nepal · 21:40'],
    [TAVEUNI, 'Fiji · 03:55'],
  ])('is that of the place (%#)', async (location, expectedText) => {
    await renderApp(createAppServices({ places: [createPlaceFixture(location)] }));

    expect(screen.getByText(`${expectedText} · updated just now`)).toBeOnTheScreen();
  });

  it('follows a 12-hour setting', async () => {
    const services = createBergenServices();
    services.locale.is24Hour = false;

    await renderApp(services);

    expect(screen.getByText('2–8:47 PM')).toBeOnTheScreen();
  });
});

describe('without a chance now', () => {
  it('names the next chance', async () => {
    const services = createBergenServices();
    services.setReadingReply({ values: { '2027-04-13T05': 13, '2027-04-13T06': 30 } });

    await renderApp(services);

    expect(screen.getByText('Tomorrow 07:00–09:00')).toBeOnTheScreen();
  });

  it.each(['No chance this week', 'Best on Earth now'])('shows "%s" in a dry week', async (expectedText) => {
    const services = createBergenServices();
    services.setReadingReply({});

    await renderApp(services);
    await advanceTime();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not call a week dry when part of it has no forecast', async () => {
    const services = createBergenServices();
    services.setReadingReply({ modeByDate: { '2027-04-18': null } });

    await renderApp(services);

    expect(screen.getByText('Part of this week has no forecast.')).toBeOnTheScreen();
  });

  it('leads from "Alert me" to Alerts', async () => {
    const { getPathname } = await renderApp(createBergenServices(), { nowMs: NIGHT_MS });

    await pressControl('Alert me');

    expect(getPathname()).toBe('/alerts');
  });
});

describe('a stored reading', () => {
  it('shows as saved until the refresh ends', async () => {
    const services = createBergenServices({ readings: STORED_READINGS });
    services.forecast.mode = 'timeout';

    await renderApp(services);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('stays under the error card when the source hangs for 10 s', async () => {
    const services = createBergenServices({ readings: STORED_READINGS });
    services.forecast.mode = 'timeout';
    await renderApp(services);

    await advanceTime(9_500);

    expect(screen.getByText('Couldn’t update')).toBeOnTheScreen();
    expect(screen.getByLabelText(/25% estimate/)).toBeOnTheScreen();
  });

  it.each([
    [2, /^Good chance now, 25% estimate/],
    [8, /^No forecast for now/],
  ])('opens offline %i days later', async (dayCount, expectedLabel) => {
    const services = createBergenServices({ readings: STORED_READINGS });
    services.setOnline(false);

    await renderApp(services, { nowMs: NOW_MS + dayCount * DAY_MS });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('a failed first load', () => {
  async function renderFailedLoad() {
    const services = createBergenServices();
    services.forecast.mode = 'error';
    return renderApp(services);
  }

  it('disables "I looked"', async () => {
    await renderFailedLoad();

    expect(screen.getByRole('button', { name: 'I looked' })).toBeDisabled();
  });

  it('recovers on Retry', async () => {
    const { services } = await renderFailedLoad();

    services.forecast.mode = 'normal';
    await pressControl('Retry');

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });
});

describe('with two places', () => {
  const places = [createPlaceFixture(), createPlaceFixture(GALWAY)];

  it('shows the next place after a swipe', async () => {
    await renderApp(createAppServices({ places }));

    fireEvent.scroll(screen.getByTestId('place-pager'), {
      nativeEvent: { contentOffset: { x: Dimensions.get('window').width * 0.8 } },
    });
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Galway' })).toBeOnTheScreen();
  });

  it('opens the place of a tapped notification from a cold start', async () => {
    const services = createAppServices({ places });
    services.notifications.tapNotification(places[1].id);

    await renderApp(services);

    expect(screen.getByRole('heading', { name: 'Galway' })).toBeOnTheScreen();
  });

  it('carries the active place to another tab', async () => {
    await renderApp(createAppServices({ places }));

    await pressControl('Next place: Galway');
    await pressControl('Today', 'tab');

    expect(screen.getByText('Galway · Monday 12 April')).toBeOnTheScreen();
  });
});
