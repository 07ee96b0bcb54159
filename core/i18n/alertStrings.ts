import type { Mode } from '../api/readingSchemas';

interface NotificationDetails {
  value: number;
  mode: Mode;
  window: string;
  direction: string;
  forecastTime: string;
}

export const alertStrings = {
  title: 'Alerts',
  threshold: 'Tell me from',
  leadTime: 'Lead time',
  nowOnly: 'Now only',
  twoHoursAhead: 'Up to 2 h ahead',
  noAlertPlanned: 'No alert coming up',
  quietHours: 'Quiet hours',
  phoneTime: 'Your phone’s time',
  quietStart: 'Quiet hours start',
  quietEnd: 'Quiet hours end',
  quietRangeEmpty: 'Start and end are the same, so no hours are quiet.',
  to: 'to',
  sendTest: 'Send a test alert',
  openSettings: 'Settings',
  note: 'Alerts use the latest forecast your phone has.',
  test: { title: 'Alerts are working', body: 'This is how Sunshower will tell you when to look.' },
  empty: { title: 'No places to watch yet', message: 'Save a place, and Sunshower can tell you when to look.' },
  permissionDenied: { title: 'Notifications are off', message: 'Allow them in your phone’s settings to get alerts.' },
  registrationRefused: { title: 'Couldn’t turn on alerts', message: 'The alert service said no. Try again later.' },
  formatNextAlert: (dayAtTime: string) => `Next alert ${dayAtTime}`,
  formatAlertCount: (count: number) => `${count || 'No'} ${count === 1 ? 'alert' : 'alerts'} in this week’s forecast`,
  formatLastChecked: (age: string) => `Last checked ${age}.`,
  formatNotificationTitle: (name: string) => `Rainbow watch: ${name}`,
  formatNotificationBody: ({ value, mode, window, direction, forecastTime }: NotificationDetails) =>
    `${mode === 'estimate' ? `${value}% estimate` : `Conditions score ${value}/100`}. ` +
    `Watch ${window} and face ${direction}. Forecast from ${forecastTime}.`,
};
