import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import cityBoundary from '../../data/city-boundary.json' with { type: 'json' };
import type { Coordinates } from './coordinates.js';

const CITY_BOUNDARY: MultiPolygon = { type: 'MultiPolygon', coordinates: cityBoundary.coordinates };

export function isInsideCity({ lat, lng }: Coordinates): boolean {
  return booleanPointInPolygon([lng, lat], CITY_BOUNDARY);
}
