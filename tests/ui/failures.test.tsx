import { screen } from '@testing-library/react-native';
import { createBergenServices, pressControl, renderApp } from '../support/renderApp';

it.each(['/missing', '/day/not-a-date', '/day/2027-04-12?point=9', '/share/unknown'])(
  'leads from %s to Home',
  async (url) => {
    await renderApp(createBergenServices(), { url });

    await pressControl('Go to Home');

    expect(screen.getByRole('heading', { name: 'Bergen' })).toBeOnTheScreen();
  },
);

it('leads from a screen that always crashes to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createBergenServices();
  services.AreaMap = function FailingMap() {
    throw new Error('Render failed');
  };
  await renderApp(services);
  await pressControl('Area', 'tab');

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'Bergen' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('opens the saved places on a second attempt after a failed read', async () => {
  const services = createBergenServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  await renderApp(services);

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'Bergen' })).toBeOnTheScreen();
});
