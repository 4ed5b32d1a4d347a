/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

/** Meters east and north of the city's center. */
export interface PlanarPoint {
  x: number;
  y: number;
}

// An equirectangular projection, whose distances are within 0.1% anywhere in the city.
const ORIGIN: Coordinates = { lat: 37.77, lng: -122.44 };
const METERS_PER_DEGREE_LAT = 110_992;
const METERS_PER_DEGREE_LNG = 88_106;

export function toPlanarPoint({ lat, lng }: Coordinates): PlanarPoint {
  return {
    x: (lng - ORIGIN.lng) * METERS_PER_DEGREE_LNG,
    y: (lat - ORIGIN.lat) * METERS_PER_DEGREE_LAT,
  };
}

export function toCoordinates({ x, y }: PlanarPoint): Coordinates {
  return {
    lat: roundDegrees(ORIGIN.lat + y / METERS_PER_DEGREE_LAT),
    lng: roundDegrees(ORIGIN.lng + x / METERS_PER_DEGREE_LNG),
  };
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const start = toPlanarPoint(from);
  const end = toPlanarPoint(to);
  return getVectorLength(end.x - start.x, end.y - start.y);
}

/** Several times faster than Math.hypot, and reverse geocoding calls it for every nearby edge. */
export function getVectorLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Rounds to 6 decimals, about 0.1 m. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}
