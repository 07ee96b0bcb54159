import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../core/time/durations';
import { NOW_MS } from '../support/locations';
import { createBergenServices, pressControl, pullToRefresh, renderApp } from '../support/renderApp';
import { createBoardFixture } from '../support/stateFixtures';

function renderWorld(services = createBergenServices(), nowMs = NOW_MS) {
  return renderApp(services, { url: '/world', nowMs });
}

describe('the board', () => {
  it('shows the rank, region, local time and value of an entry', async () => {
    await renderWorld();

    expect(screen.getByRole('button', { name: 'Portree' })).toHaveTextContent(
      '2PortreeScotland, United Kingdom · 16:5545%',
    );
  });

  it('ranks Conditions scores from 1 again', async () => {
    await renderWorld();

    expect(screen.getByRole('button', { name: 'Tromsø' })).toHaveTextContent(/^1Tromsø.*72\/100$/);
  });

  it('keeps the last board offline', async () => {
    const services = createBergenServices({ board: createBoardFixture() });
    services.setOnline(false);

    await renderWorld(services);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Galway')).toBeOnTheScreen();
  });

  it.each([
    [89, 'Live'],
    [90, 'Stale'],
  ])('is at %i minutes "%s"', async (ageMinutes, expectedBadge) => {
    await renderWorld(createBergenServices(), NOW_MS + ageMinutes * MINUTE_MS);

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });

  it.each([
    ['A quiet sky everywhere', async () => createBoardFixture({ entries: [] })],
    ['Couldn’t load the board', () => Promise.reject(new Error('Backend returned status 503'))],
  ])('says "%s" after such a refresh', async (expectedText, fetchBoard) => {
    const { services } = await renderWorld();

    services.board.fetchBoard = fetchBoard;
    await pullToRefresh();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a tapped entry', () => {
  async function openPortree() {
    const app = await renderWorld();
    await pressControl('Portree');
    return app;
  }

  it('opens on Home with "Save place" instead of "I looked"', async () => {
    await openPortree();

    expect(screen.getByRole('button', { name: 'Save place' })).toBeOnTheScreen();
    expect(screen.queryByText('I looked')).toBeNull();
  });

  it('is the place of the other tabs', async () => {
    await openPortree();

    await pressControl('Area', 'tab');

    expect(screen.getByText('Within 12 km of Portree')).toBeOnTheScreen();
  });

  it('is not stored', async () => {
    const { services } = await openPortree();

    expect(services.storage.rows['persist:places'] + services.storage.rows['persist:readings']).not.toContain('57.41');
  });

  it('is stored by "Save place"', async () => {
    const { services } = await openPortree();

    await pressControl('Save place');

    expect(services.storage.rows['persist:places']).toContain('Portree');
  });

  it('leads back to the board', async () => {
    const { getPathname } = await openPortree();

    await pressControl('Back to World');

    expect(getPathname()).toBe('/world');
  });
});
