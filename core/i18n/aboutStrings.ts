import { MIN_BAND_REPORT_COUNT } from '../api/reportSchemas';

export const methodStrings = {
  title: 'How the estimate works',
  banner: { title: 'Sun behind, rain ahead', message: 'A rainbow is sunlight coming back out of falling drops.' },
  ruleHeading: 'Three things at once',
  rain: { title: 'Falling rain', message: 'More than 0.1 mm in the hour. Snow doesn’t count.' },
  sun: { title: 'A low sun', message: 'Between 0° and 42° high. Any higher, and the bow sinks below the horizon.' },
  cloud: { title: 'A gap in the cloud', message: 'Less than 80% cover on the sun’s side of you.' },
  valueHeading: 'The number',
  estimate: {
    title: 'The estimate',
    message:
      'A weather model is run about 40 times from slightly different starts. If 15 runs have all three, the estimate is 38%. It isn’t yet calibrated against real rainbows.',
  },
  conditions: {
    title: 'The Conditions score',
    message:
      'When those runs are unavailable, one forecast is scored out of 100: 40 for rain, 30 for clear sky and 30 for low sun. It ranks hours and is not a percentage.',
  },
  direction: {
    title: 'The direction',
    message: 'Always opposite the sun. It’s pure geometry, and never raises the chance.',
  },
  limitsHeading: 'What it can’t see',
  resolution: {
    title: 'Single showers',
    message:
      'Model cells are 10 to 20 km (6 to 12 mi) wide, so nearby points often agree. Those on the sun’s side use their own cloud.',
  },
  terrain: { title: 'Hills and thin cloud', message: 'Terrain is ignored, and thin high cloud counts as cloud.' },
  timing: {
    title: 'Exact hours far ahead',
    message: 'From the fourth day, the model moves in steps of 6 to 12 hours.',
  },
  reliabilityHeading: 'How well it holds up',
  reliabilityCharts: { estimate: 'When the estimate was', conditions: 'When the score was' },
  reliabilityNote: 'From “I looked” reports. The mark is how often a rainbow was seen, and the blue bar its 95% range.',
  reliabilityFailed: { title: 'Couldn’t load the reports', message: 'Check your connection.' },
  notEnoughReports: {
    title: 'Not enough reports yet',
    message: `A range of values appears here once it has ${MIN_BAND_REPORT_COUNT} reports. Tap “I looked” to add yours.`,
  },
  formatSeenShare: (percent: number, reportCount: number) =>
    `seen in ${percent}% of ${reportCount.toLocaleString('en')} reports`,
  formatBrierScore: (score: number) => `Brier score ${score.toFixed(3)} (0 is perfect).`,
};

export const privacyStrings = {
  title: 'Privacy',
  account: {
    title: 'No account',
    message: 'No name, email, adverts or tracking. Nothing here is linked to who you are.',
  },
  location: {
    title: 'Location only when you ask',
    message:
      'It’s read when you tap “Use my location”, and rounded to about 1 km (0.6 mi) before it leaves your phone.',
  },
  reports: {
    title: 'Reports',
    message:
      'A report holds your answer, the time, the rounded place, the value shown and a random ID made by this app.',
  },
  alerts: {
    title: 'Alerts',
    message:
      'For each place with alerts on, our server keeps its rounded position, time zone and threshold under a separate random key. It’s deleted after 30 days without contact.',
  },
  photos: {
    title: 'Photos',
    message: 'They’re never uploaded. Only the finished card leaves your phone, when you share it.',
  },
  logs: { title: 'Server logs', message: 'They hold no places, searches, addresses or IDs.' },
  clearing: {
    title: 'Clearing your data',
    message: '“Clear all data” empties this app and makes a new random ID. Reports already sent stay, anonymously.',
  },
};

export const sourceStrings = {
  title: 'Data sources and licences',
  weather: {
    title: 'Weather data by Open-Meteo.com',
    message: 'From the ICON models of Deutscher Wetterdienst (DWD), CC BY 4.0. Our values are derived from this data.',
    url: 'https://open-meteo.com/',
  },
  places: { title: 'GeoNames', message: 'Place names and time zones, CC BY 4.0.', url: 'https://www.geonames.org/' },
  map: {
    title: '© OpenStreetMap contributors',
    message: 'Coasts and lakes, Open Database License.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  sun: {
    title: 'SunCalc',
    message: 'The sun’s position, BSD 2-Clause licence.',
    url: 'https://github.com/mourner/suncalc',
  },
  compass: {
    title: 'World Magnetic Model',
    message: 'Compass correction, by NOAA and the British Geological Survey. Public domain.',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  font: {
    title: 'Figtree',
    message: 'The typeface, SIL Open Font License.',
    url: 'https://github.com/erikdkennedy/figtree',
  },
  icons: { title: 'Phosphor', message: 'The icons, MIT licence.', url: 'https://phosphoricons.com/' },
};
