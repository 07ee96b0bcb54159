import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../core/time/durations';
import { BERGEN, NOW_MS, PORTREE, TAVEUNI, TROMSO } from '../support/locations';
import { createReadingFixture, type ReadingFixtureOptions } from '../support/readingFixtures';
import { createAppServices, createBergenServices, pressControl, renderApp } from '../support/renderApp';
import { createPlaceFixture, createPlaceFixtures } from '../support/stateFixtures';

const VALUES = { '2027-04-12T15': 38, '2027-04-12T16': 55, '2027-04-13T06': 30, '2027-04-17T15': 23 };

function renderBergen(url: string, options: ReadingFixtureOptions = {}, nowMs = NOW_MS) {
  const services = createBergenServices();
  services.setReadingReply({ values: VALUES, ...options });
  return renderApp(services, { url, nowMs });
}

describe('Today', () => {
  it('lists each hour from now to midnight', async () => {
    await renderBergen('/today');

    const times = screen.getAllByLabelText(/sun at/).map(({ props }) => props.accessibilityLabel.split(',')[0]);

    expect(times).toEqual(['Now', '18:00', '19:00', '20:00', '21:00', '22:00', '23:00']);
  });

  it('pins a tapped hour on Home', async () => {
    await renderBergen('/today');

    await pressControl(/^18:00, 55%/);

    expect(screen.getByText('Pinned: today at 18:00')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Great chance, 55% estimate/)).toBeOnTheScreen();
  });

  it('returns from a pin to now', async () => {
    await renderBergen('/today');
    await pressControl(/^18:00, 55%/);

    await pressControl('Back to now');

    expect(screen.getByLabelText(/^Good chance now, 38% estimate/)).toBeOnTheScreen();
  });

  it('points to tomorrow late at night', async () => {
    const { getPathname } = await renderBergen('/today', {}, Date.parse('2027-04-12T21:30:00Z'));

    await pressControl('Tomorrow');

    expect(getPathname()).toBe('/day/2027-04-13');
  });
});

describe('Week', () => {
  it.each([
    ['12 Apr', /Best 18:00Face E55%/],
    ['14 Apr', /No rain forecast0%/],
    ['13 Apr', /Best 08:00Face W30\/100/],
    ['17 Apr', /Around 17:00Face ENE23%/],
    ['18 Apr', /No forecast–/],
  ])('summarises %s', async (date, expectedText) => {
    await renderBergen('/week', { modeByDate: { '2027-04-13': 'conditions', '2027-04-18': null } });

    expect(screen.getByRole('button', { name: date })).toHaveTextContent(expectedText);
  });

  it('says "Sun down" on all seven days of a polar night', async () => {
    const services = createAppServices({ places: [createPlaceFixture(TROMSO)] });

    await renderApp(services, { url: '/week', nowMs: Date.parse('2027-12-15T11:00:00Z') });

    expect(screen.getAllByText('Sun down')).toHaveLength(7);
  });

  it('opens a tapped day with its intervals', async () => {
    await renderBergen('/week');

    await pressControl('13 Apr');

    expect(screen.getByRole('button', { name: /^08:00, 30%/ })).toBeOnTheScreen();
  });
});

describe('All my places', () => {
  async function renderAllPlaces() {
    const services = createAppServices({
      places: [BERGEN, PORTREE, TAVEUNI, TROMSO].map((location) => createPlaceFixture(location)),
      readings: [
        createReadingFixture({ mode: 'conditions', defaultValue: 90, fetchedAtMs: NOW_MS - HOUR_MS }),
        createReadingFixture({ location: PORTREE, values: { '2027-04-17T16': 60 } }),
        createReadingFixture({ location: TAVEUNI, defaultValue: 10 }),
      ],
    });
    services.forecast.mode = 'error';
    await renderApp(services, { url: '/week' });
    await pressControl('All my places', 'radio');
  }

  it('is headed by the best estimate, not by a higher score', async () => {
    await renderAllPlaces();

    expect(screen.getByText('Portree, Saturday around 17:00')).toBeOnTheScreen();
  });

  it('starts each place on its own date', async () => {
    await renderAllPlaces();

    expect(screen.getAllByLabelText(/^Taveuni,/)[0]).toHaveAccessibleName('Taveuni, Tuesday 13 April, 10%');
  });

  it.each(['Stale', 'No forecast'])('marks one place as "%s"', async (badge) => {
    await renderAllPlaces();

    expect(screen.getAllByText(badge)).toHaveLength(1);
  });

  it('opens a cell as that day at that place', async () => {
    await renderAllPlaces();

    await pressControl('Portree, Saturday 17 April, 60%');

    expect(screen.getByText('Portree · 17 April · timing is rough')).toBeOnTheScreen();
  });

  it.each([
    [1, '1 saved place'],
    [20, '20 saved places'],
  ])('opens with %i places', async (placeCount, expectedSubtitle) => {
    await renderApp(createAppServices({ places: createPlaceFixtures(placeCount) }), { url: '/week?view=all' });

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Place 1,/)).toHaveLength(7);
  });
});
