/** A fist at arm's length covers about 10°. */
const FIST_DEGREES = 10;
const FIST_COUNTS = ['near the horizon', 'about one fist', 'about two fists', 'about three fists', 'about four fists'];

export const compassStrings = {
  title: 'Where to look',
  aligned: 'Straight ahead',
  shadowTip: 'Sun behind you. Follow your shadow.',
  noSensorTip: 'This phone has no compass. Put the sun behind you: your shadow points at the middle of the bow.',
  unforecastRainTip: 'See rain that the forecast missed? This is where the bow will stand.',
  top: 'Top of the bow',
  ends: 'Ends',
  secondBow: 'Second bow',
  wholeBow: 'Whole bow',
  formatTurn: (degrees: number) => `Turn ${degrees > 0 ? 'right' : 'left'} ${Math.abs(degrees)}°`,
  formatTop: (degrees: number) => `${Math.round(degrees)}° up, ${FIST_COUNTS[Math.round(degrees / FIST_DEGREES)]}`,
  formatEnds: (left: string, right: string) => `${left} and ${right}`,
  formatSecondBow: (inner: number, outer: number) => `${Math.round(inner)}–${Math.round(outer)}° up`,
  formatLens: (focalLengthMm: number) => `${focalLengthMm} mm or wider`,
  formatNextLowSun: (phase: string, dayAtTime: string) => `${phase}. This is ${dayAtTime}, when low sun returns.`,
};
