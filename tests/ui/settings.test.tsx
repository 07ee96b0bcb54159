import { screen } from '@testing-library/react-native';
import { createReadingFixture } from '../support/readingFixtures';
import { createBergenServices, pressControl, renderApp } from '../support/renderApp';
import { CALIBRATION } from '../support/stateFixtures';

describe('Settings', () => {
  it('switches lists to degrees', async () => {
    await renderApp(createBergenServices(), { url: '/today' });
    await pressControl('Settings');

    await pressControl('70°', 'radio');
    await pressControl('Back');

    expect(screen.getByText('Face 71°')).toBeOnTheScreen();
  });

  it('applies the dark theme', async () => {
    const { services } = await renderApp(createBergenServices(), { url: '/settings' });

    await pressControl('Dark', 'radio');

    expect(screen.getByText('Theme')).toHaveStyle({ color: '#FFFFFF' });
    expect(services.setSystemTheme).toHaveBeenLastCalledWith('dark');
  });

  it('ends on the first-launch screen after clearing all data offline', async () => {
    const services = createBergenServices({ readings: [createReadingFixture()] });
    services.setOnline(false);
    await renderApp(services, { url: '/week' });
    await pressControl('Settings');

    await pressControl('Clear all data');
    await pressControl('Clear everything');

    expect(screen.getByText('Know when to look up, and which way.')).toBeOnTheScreen();
  });

  it('keeps the data when clearing is cancelled', async () => {
    const { store } = await renderApp(createBergenServices(), { url: '/settings' });

    await pressControl('Clear all data');
    await pressControl('Cancel');

    expect(store.getState().places.saved).toHaveLength(1);
  });
});

describe('"How the estimate works"', () => {
  it.each([
    ['seen in 19% of 96 reports', async () => CALIBRATION],
    ['Not enough reports yet', async () => ({ ...CALIBRATION, bands: [] })],
    ['Couldn’t load the reports', () => Promise.reject(new TypeError('Network request failed'))],
  ])('shows "%s"', async (expectedText, fetchCalibration) => {
    const services = createBergenServices();
    services.reports.fetchCalibration = fetchCalibration;

    await renderApp(services, { url: '/settings/method' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
