export const BERGEN = { name: 'Bergen', region: 'Vestland, Norway', lat: 60.39, lon: 5.32, timeZone: 'Europe/Oslo' };
export const GALWAY = {
  name: 'Galway',
  region: 'Connacht, Ireland',
  lat: 53.27,
  lon: -9.05,
  timeZone: 'Europe/Dublin',
};
export const PORTREE = {
  name: 'Portree',
  region: 'Scotland, United Kingdom',
  lat: 57.41,
  lon: -6.2,
  timeZone: 'Europe/London',
};
export const HILO = {
  name: 'Hilo',
  region: 'Hawaii, United States',
  lat: 19.73,
  lon: -155.09,
  timeZone: 'Pacific/Honolulu',
};
export const KATHMANDU = {
  name: 'Kathmandu',
  region: 'Bagmati Province, Nepal',
  lat: 27.7,
  lon: 85.32,
  timeZone: 'Asia/Kathmandu',
};
export const TROMSO = { name: 'Tromsø', region: 'Troms, Norway', lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
export const TAVEUNI = { name: 'Taveuni', region: 'Northern, Fiji', lat: -16.8, lon: 179.98, timeZone: 'Pacific/Fiji' };

/** Monday 12 April 2027, 17:55 in Bergen, where the sun is low in the west. */
export const NOW_MS = Date.parse('2027-04-12T15:55:00Z');

/** The same day, 22:40 in Bergen. */
export const NIGHT_MS = Date.parse('2027-04-12T20:40:00Z');
