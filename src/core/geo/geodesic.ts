import { Geodesic } from 'geographiclib-geodesic';

export interface Position {
  lat: number;
  lon: number;
}

export interface GeodesicLine {
  distanceM: number;
  /** True course at the end of the line, from 0 to 360. */
  courseDeg: number;
}

/** WGS84 geodesic. A spherical formula is off by up to 0.3%, more than the receiver's error. */
export function measureGeodesic(from: Position, to: Position): GeodesicLine {
  const { s12 = 0, azi2 = 0 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { distanceM: s12, courseDeg: (azi2 + 360) % 360 };
}
