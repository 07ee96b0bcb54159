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

/** A search key that finds a town. */
export interface TownNameRow {
  key: string;
  townId: number;
  /** The country code and the GeoNames admin1 code: "US.TX". */
  regionCode: string;
  /** The region code and the GeoNames admin2 code: "US.TX.277". */
  countyCode: string;
  /** Whether the key spells the name that results show. */
  isPrimary: boolean;
  exactScore: number;
  prefixScore: number;
}

/** A search key that can follow a town's name: "tx", "texas", "usa" and "texasusa" for US.TX. */
export interface RegionNameRow {
  key: string;
  /** A `regionCode` or a `countyCode`. */
  code: string;
}

export interface PlaceTables {
  towns: TownRow;
  townNames: TownNameRow;
  regionNames: RegionNameRow;
  /** One row, once an import has committed. */
  gazetteerImports: { version: string };
}
