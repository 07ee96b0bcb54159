import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createAppServices,
  createBergenServices,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

function renderAlerts() {
  const services = createBergenServices();
  services.setReadingReply({ values: { '2027-04-13T10': 20, '2027-04-14T16': 50 } });
  return renderApp(services, { url: '/alerts' });
}

async function renderEnabledAlerts() {
  const app = await renderAlerts();
  await pressControl('Bergen', 'switch');
  return app;
}

it('requests no permission until a switch is turned on', async () => {
  const { services } = await renderAlerts();

  expect(services.notifications.permissionRequestCount).toBe(0);
});

it('shows the time of the next alert', async () => {
  await renderEnabledAlerts();

  expect(screen.getByText('Next alert tomorrow at 10:00')).toBeOnTheScreen();
});

it('moves the next alert with the lead time', async () => {
  await renderEnabledAlerts();

  await pressControl('Now only', 'radio');

  expect(screen.getByText('Next alert tomorrow at 12:00')).toBeOnTheScreen();
});

it('moves the next alert with the end of quiet hours', async () => {
  await renderEnabledAlerts();

  await pressControl('Quiet hours end, 07:00');
  await typeText('Quiet hours end', '09:30');

  expect(screen.getByText('Next alert tomorrow at 10:30')).toBeOnTheScreen();
});

it.each([
  ['decrement', '15%, 2 alerts in this week’s forecast'],
  ['increment', '25%, 1 alert in this week’s forecast'],
])('counts the alerts after a threshold %s', async (actionName, expectedText) => {
  await renderEnabledAlerts();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: expectedText });
});

it('reverts the switch with an explanation when permission is denied', async () => {
  const { services } = await renderAlerts();
  services.notifications.isPermissionGranted = false;

  await pressControl('Bergen', 'switch');

  expect(screen.getByRole('switch', { name: 'Bergen' })).not.toBeChecked();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

it('reverts the switch with an explanation when registration is refused', async () => {
  const { services } = await renderAlerts();
  services.push.mode = 'refusing';

  await pressControl('Bergen', 'switch');

  expect(screen.getByRole('switch', { name: 'Bergen' })).not.toBeChecked();
  expect(screen.getByText('Couldn’t turn on alerts')).toBeOnTheScreen();
});

it('links to the system settings once permission is revoked', async () => {
  const { services } = await renderEnabledAlerts();
  services.notifications.isPermissionGranted = false;
  act(services.enterForeground);
  await advanceTime();

  await pressControl('Settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('delivers a test alert', async () => {
  const { services } = await renderAlerts();

  await pressControl('Send a test alert');

  expect(services.notifications.listDelivered()).toMatchObject([{ title: 'Alerts are working' }]);
});

it('leads to Place search when there is no place', async () => {
  const { getPathname } = await renderApp(createAppServices(), { url: '/alerts' });

  await pressControl('Choose place');

  expect(getPathname()).toBe('/places');
});
