import { fireEvent, screen } from '@testing-library/react-native';
import { NOW_MS } from '../support/locations';
import { advanceTime, createBergenServices, pressControl, renderApp, typeText } from '../support/renderApp';
import { createReportFixture } from '../support/stateFixtures';

describe('the report form', () => {
  async function renderForm(answer = 'Seen', nowMs = NOW_MS) {
    const app = await renderApp(createBergenServices(), { url: '/report', nowMs });
    await pressControl(answer, 'radio');
    return app;
  }

  async function chooseTime(time: string): Promise<void> {
    await pressControl(/^Time, /);
    await typeText('Time', time);
  }

  it('queues one report for a double tap', async () => {
    const { store } = await renderForm();
    const button = screen.getByRole('button', { name: 'Send report' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(store.getState().reports.items).toHaveLength(1);
  });

  it('dates a time before midnight to the previous day', async () => {
    const { services } = await renderForm('Seen', Date.parse('2027-04-12T22:30:00Z'));

    await chooseTime('23:15');
    await pressControl('Send report');

    expect(services.reports.received[0].payload.observedAt).toBe('2027-04-12T21:15:00Z');
  });

  it('sends the value of the chosen time', async () => {
    const { services } = await renderForm('Seen', Date.parse('2027-04-12T20:00:00Z'));

    await chooseTime('20:00');
    await pressControl('Send report');

    expect(services.reports.received[0].payload.shownValue).toBe(38);
  });

  it.each(['14:54', '17:56'])('rejects %s at 17:55', async (time) => {
    await renderForm();

    await chooseTime(time);

    expect(screen.getByText('Pick a time within the last 3 hours.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('stays open when the photo cannot be stored', async () => {
    const { services } = await renderForm();
    services.photos.storePhoto = () => Promise.reject(new Error('ENOSPC'));
    await pressControl('Add a photo');

    await pressControl('Send report');

    expect(screen.getByText(/^Couldn’t use that photo/)).toBeOnTheScreen();
  });

  it.each([
    ['Seen', 1],
    ['Not seen', 0],
  ])('offers after "%s" %i share card', async (answer, expectedCount) => {
    await renderForm(answer);

    await pressControl('Send report');

    expect(screen.queryAllByText('Make a share card')).toHaveLength(expectedCount);
  });
});

describe('My reports', () => {
  function renderMyReports() {
    return renderApp(createBergenServices({ reports: [createReportFixture({ syncState: 'failed' })] }), {
      url: '/settings/reports',
    });
  }

  it('sends a failed report on Retry', async () => {
    await renderMyReports();

    await pressControl('Retry');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('leads back to the card of a sighting', async () => {
    await renderMyReports();

    await pressControl('Share card');

    expect(screen.getByText('I saw a rainbow in Bergen')).toBeOnTheScreen();
  });
});

describe('the share card', () => {
  async function renderCard() {
    const report = createReportFixture();
    const services = createBergenServices({ reports: [report] });
    services.sharing.canShareToInstagram.mockResolvedValue(true);
    await renderApp(services, { url: `/share/${report.id}` });
    return services.sharing;
  }

  it('shows the value with its tag, the direction, the date and the attribution', async () => {
    await renderCard();

    expect(screen.root).toHaveTextContent(/12 April 2027.*estimate38%FacingENEAt17:55SunshowerSample data/);
  });

  it('hides the place', async () => {
    await renderCard();

    await pressControl('Show place name', 'switch');

    expect(screen.queryByText(/Bergen/)).toBeNull();
  });

  it('sends the rendered image to Instagram', async () => {
    const sharing = await renderCard();

    await pressControl('Instagram Stories');

    expect(sharing.shareToInstagram).toHaveBeenCalledWith('file:///card.jpg');
  });

  it('falls back to the share sheet when Instagram fails', async () => {
    const sharing = await renderCard();
    sharing.shareToInstagram.mockRejectedValue(new Error('Activity not found'));

    await pressControl('Instagram Stories');

    expect(sharing.openShareSheet).toHaveBeenCalledWith('file:///card.jpg');
  });

  it('reports a failed capture', async () => {
    const sharing = await renderCard();
    sharing.captureCard.mockRejectedValue(new Error('Snapshot failed'));

    await pressControl('Share…');

    expect(screen.getByText('Couldn’t share the card. Try again.')).toBeOnTheScreen();
  });
});
