import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createAppServices,
  createBergenServices,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { createPlaceFixtures } from '../support/stateFixtures';

function renderPlaces(services = createBergenServices()) {
  return renderApp(services, { url: '/places' });
}

async function runRowAction(actionName: string): Promise<void> {
  fireEvent(screen.getByRole('button', { name: 'Bergen' }), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

describe('search', () => {
  it.each([
    ['G ', 0],
    [' Ga', 1],
  ])('finds for "%s" %i results', async (text, expectedCount) => {
    await renderPlaces();

    await typeText('Search places', text);

    expect(screen.queryAllByText('Galway')).toHaveLength(expectedCount);
  });

  it('says when nothing matches', async () => {
    await renderPlaces();

    await typeText('Search places', 'zzqqxx');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  it('keeps the saved places under "Search unavailable"', async () => {
    const { services } = await renderPlaces();
    services.geocode.isAvailable = false;

    await typeText('Search places', 'Galway');

    expect(screen.getByText('Search unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Bergen' })).toBeOnTheScreen();
  });

  it('explains the limit of 20 places', async () => {
    await renderPlaces(createAppServices({ places: createPlaceFixtures(20) }));
    await typeText('Search places', 'Galway');

    await pressControl('Galway');

    expect(screen.getByText('You can save 20 places. Delete one to add another.')).toBeOnTheScreen();
  });

  it('returns to Home from any tab', async () => {
    const { getPathname } = await renderApp(createBergenServices(), { url: '/week' });
    await pressControl('Places');
    await typeText('Search places', 'Galway');

    await pressControl('Galway');

    expect(getPathname()).toBe('/');
  });
});

describe('a saved place', () => {
  it('takes a new name without its extra spaces', async () => {
    const { store } = await renderPlaces();
    await runRowAction('rename');

    await typeText('Name', '  The   cabin ');
    await pressControl('Save');

    expect(store.getState().places.saved[0].name).toBe('The cabin');
  });

  it('rejects a blank name', async () => {
    await renderPlaces();
    await runRowAction('rename');

    await typeText('Name', '  ');
    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('is deleted', async () => {
    await renderPlaces();

    await runRowAction('delete');

    expect(screen.queryByText('Bergen')).toBeNull();
  });

  it('is restored by Undo', async () => {
    await renderPlaces();
    await runRowAction('delete');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Bergen' })).toHaveTextContent(/38%/);
  });
});

describe('"Use my location"', () => {
  it('names the nearest town', async () => {
    await renderApp(createAppServices());

    await pressControl('Use my location');

    expect(screen.getByText(/^Near Oslo · located just now/)).toBeOnTheScreen();
  });

  it.each([
    ['a denial', async () => null, 'Location off — choose a place instead'],
    ['no fix', () => Promise.reject(new Error('No fix')), 'Couldn’t find your location — choose a place instead'],
  ])('opens Place search with a toast after %s', async (_cause, requestCoordinates, expectedToast) => {
    const { services, getPathname } = await renderApp(createAppServices());
    services.location.requestCoordinates = requestCoordinates;

    await pressControl('Use my location');

    expect(getPathname()).toBe('/places');
    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });
});
