declare module 'magvar' {
  /** Returns the declination in degrees, positive when magnetic north is east of true north. */
  export function magvar(lat: number, lon: number, altitudeKm: number, date: Date): number;
}
