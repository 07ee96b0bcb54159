export const settingsStrings = {
  title: 'Settings',
  display: 'Display',
  distance: 'Distance',
  direction: 'Direction',
  theme: 'Theme',
  themes: { auto: 'Auto', light: 'Light', dark: 'Dark' },
  about: 'About',
  yourData: 'Your data',
  clearData: 'Clear all data',
  clearDataTitle: 'Clear all data?',
  clearDataMessage:
    'This deletes your places, forecasts, alerts, settings and reports from this phone. Reports already sent stay on the server, anonymously.',
  clearDataConfirm: 'Clear everything',
  dataCleared: 'All data cleared',
};
