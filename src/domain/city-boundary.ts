import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import boundary from '@/data/city-boundary.json';
import type { Position } from '@/domain/location';

export function isInsideCity({ lat, lng }: Position): boolean {
  return booleanPointInPolygon([lng, lat], {
    type: 'MultiPolygon',
    coordinates: boundary.coordinates,
  });
}
