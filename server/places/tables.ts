export interface TownRow {
  /** The GeoNames id. */
  id: number;
  name: string;
  /** Ends with the country: "Vestland, Norway". */
  region: string;
  lat: number;
  lon: number;
  population: number;
  timeZone: string;
}

export interface PlaceTables {
  towns: TownRow;
}
