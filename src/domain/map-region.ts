import type { Position } from '@/domain/location';

/** A map's center, and the least extent in degrees that it shows around it. */
export interface MapRegion extends Position {
  latSpan: number;
  lngSpan: number;
}

const CITY_CENTER_REGION: MapRegion = {
  lat: 37.766,
  lng: -122.419,
  latSpan: 0.005,
  lngSpan: 0.025,
};
const STREET_LAT_SPAN = 0.0006;
const STREET_LNG_SPAN = 0.004;
const MARGIN_FACTOR = 1.5;

/** The region that shows every position, at street level or wider; the city's center for none. */
export function getEnclosingRegion(positions: Position[]): MapRegion {
  if (positions.length === 0) return CITY_CENTER_REGION;

  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latSpan: Math.max((north - south) * MARGIN_FACTOR, STREET_LAT_SPAN),
    lngSpan: Math.max((east - west) * MARGIN_FACTOR, STREET_LNG_SPAN),
  };
}
