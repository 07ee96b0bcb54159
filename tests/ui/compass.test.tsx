import { act, screen } from '@testing-library/react-native';
import { NIGHT_MS, NOW_MS } from '../support/locations';
import { createBergenServices, pressControl, renderApp } from '../support/renderApp';

// The face bearing is 71°, and the declination in Bergen is about 3° east.
async function openCompass(services = createBergenServices(), nowMs = NOW_MS) {
  await renderApp(services, { nowMs });
  await pressControl('Where to look');
  return services;
}

it.each([
  [50, 'Turn right 18°'],
  [98, 'Turn left 30°'],
  [68, 'Straight ahead'],
])('says at magnetic heading %i "%s"', async (magneticHeading, expectedText) => {
  const { headings } = await openCompass();

  act(() => headings.emit(magneticHeading));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('plays one haptic while the heading jitters around the bearing', async () => {
  const { headings, haptics } = await openCompass();

  act(() => [64, 55, 70, 54, 72, 68].forEach(headings.emit));

  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('stops the sensor when the screen is closed', async () => {
  const { headings } = await openCompass();
  expect(headings.countListeners()).toBe(1);

  await pressControl('Close');

  expect(headings.countListeners()).toBe(0);
});

it('gives the bearing and the shadow tip without a sensor', async () => {
  const services = createBergenServices();
  services.heading.isAvailable.mockResolvedValue(false);

  await openCompass(services);

  expect(screen.getByText('Face 71° ENE')).toBeOnTheScreen();
  expect(screen.getByText(/your shadow points at the middle of the bow/)).toBeOnTheScreen();
});

it('works offline without a reading', async () => {
  const services = createBergenServices();
  services.setOnline(false);

  await openCompass(services);

  expect(screen.getByText('22° up, about two fists')).toBeOnTheScreen();
});

it('shows the return of low sun at night', async () => {
  await openCompass(createBergenServices(), NIGHT_MS);

  expect(screen.getByText('Sun down. This is tomorrow at 06:31, when low sun returns.')).toBeOnTheScreen();
});

it('follows a pinned interval', async () => {
  await renderApp(createBergenServices(), { url: '/today' });
  await pressControl(/^18:00, /);

  await pressControl('Where to look');

  expect(screen.getByText('Face 79° E')).toBeOnTheScreen();
});
