export const reportStrings = {
  title: 'I looked',
  question: 'Did you see a rainbow?',
  seen: 'Seen',
  notSeen: 'Not seen',
  time: 'Time',
  timeOutOfRange: 'Pick a time within the last 3 hours.',
  addPhoto: 'Add a photo',
  photoAdded: 'Photo added',
  removePhoto: 'Remove photo',
  photoNote: 'For your share card. Never uploaded.',
  send: 'Send report',
  errors: {
    noValue: 'There’s no forecast for that time. Pick a later one.',
    photo: 'Couldn’t use that photo. Try another, or go without.',
  },
  unavailable: { title: 'Nothing to report on yet', message: 'Reports need a saved place with a forecast for now.' },
  needsForecast: '“I looked” needs a forecast for now.',
  thanksSeen: 'Lucky you. Thanks!',
  thanksNotSeen: 'Thanks for looking',
  thanksDetail: 'Every report shows how well the forecast holds up.',
  createCard: 'Make a share card',
  syncStates: { pending: 'Pending', sent: 'Sent', failed: 'Failed' },
  syncNotes: {
    pending: 'Saved on this phone. It will be sent as soon as it can be.',
    sent: 'Received, without a name or account.',
    failed: 'The server didn’t accept it. You can retry from My reports.',
  },
  myReports: 'My reports',
  yourReport: 'Your report',
  empty: { title: 'No reports yet', message: 'Next time you check the sky, tap “I looked” on Home.' },
  formatReportingFor: (name: string) => `Reporting for ${name}. A “no” helps just as much.`,
  formatPrivacyNote: (distance: string) =>
    `Sent without a name or account, with the place rounded to about ${distance}.`,
  formatPendingCount: (count: number) => `${count} pending`,
};

export const shareStrings = {
  title: 'Share',
  card: 'Share card',
  showPlace: 'Show place name',
  instagram: 'Instagram Stories',
  share: 'Share…',
  failed: 'Couldn’t share the card. Try again.',
  facing: 'Facing',
  at: 'At',
  formatHeadline: (placeName: string | null, isNearPlace: boolean) =>
    placeName ? `I saw a rainbow ${isNearPlace ? 'near' : 'in'} ${placeName}` : 'I saw a rainbow',
};
