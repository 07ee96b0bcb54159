import { screen } from '@testing-library/react-native';
import { createBergenServices, pressControl, renderApp } from '../support/renderApp';

function renderArea(services = createBergenServices()) {
  services.setReadingReply({ values: { '2027-04-12T15': [21, 5, 5, 5, 5, 5, 5, 5, 38], '2027-04-12T16': 55 } });
  return renderApp(services, { url: '/area' });
}

it('shows nine labelled markers', async () => {
  await renderArea();

  expect(screen.getAllByLabelText(/^(Here|[NESW]{1,2}), \d+%$/)).toHaveLength(9);
});

it('keeps where to go apart from which way to face', async () => {
  await renderArea();

  expect(screen.getByText('Better chance to the NW (38% vs 21%)')).toBeOnTheScreen();
  expect(screen.getByText('12 km away. Once there, face ENE.')).toBeOnTheScreen();
});

it('follows the hour selector', async () => {
  await renderArea();

  await pressControl('18:00', 'radio');

  expect(screen.getByLabelText('Here, 55%')).toBeOnTheScreen();
  expect(screen.getByText('Here is as good as anywhere near')).toBeOnTheScreen();
});

it('opens the intervals of a tapped point', async () => {
  await renderArea();

  await pressControl('NW, 38%');

  expect(screen.getByRole('heading', { name: '12 km to the NW' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Now, 38%/)).toBeOnTheScreen();
});

it('uses miles in a locale that does', async () => {
  const services = createBergenServices();
  services.locale.distanceUnit = 'mi';

  await renderArea(services);

  expect(screen.getByText('Within 7.5 mi of Bergen')).toBeOnTheScreen();
});

it.each([
  ['2027-04-12T18:46:00Z', '38%'],
  ['2027-04-12T18:48:00Z', '0%'],
])('agrees with Home and Today at %s', async (time, expectedValue) => {
  await renderApp(createBergenServices(), { nowMs: Date.parse(time) });
  expect(screen.getByLabelText(new RegExp(`now, ${expectedValue} estimate`))).toBeOnTheScreen();

  await pressControl('Today', 'tab');
  expect(screen.getByLabelText(new RegExp(`^Now, ${expectedValue}`))).toBeOnTheScreen();

  await pressControl('Area', 'tab');
  expect(screen.getByLabelText(`Here, ${expectedValue}`)).toBeOnTheScreen();
});
