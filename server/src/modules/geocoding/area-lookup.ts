import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { type Coordinates, toPlanarPoint } from './coordinates.js';
import { createSpatialIndex } from './spatial-index.js';
import type { Polygons } from './street-index.js';

/**
 * Returns a function that finds the area containing a point. Piers and beaches lie outside every
 * polygon, so a point there gets the area with the nearest vertex.
 */
export function createAreaLookup<Area extends { polygons: Polygons }>(
  areas: Area[],
): (coordinates: Coordinates) => Area | undefined {
  const polygonIndex = createSpatialIndex(
    areas.flatMap((area) => area.polygons.map((rings) => ({ area, rings }))),
    ({ rings }) => rings.flat(),
  );
  const vertexIndex = createSpatialIndex(
    areas.flatMap((area) => area.polygons.flat(2).map((vertex) => ({ area, vertex }))),
    ({ vertex }) => [vertex],
  );

  return ({ lat, lng }) => {
    const point = toPlanarPoint({ lat, lng });
    const containingPolygon = polygonIndex
      .findWithin(point, 0)
      .find(({ rings }) =>
        booleanPointInPolygon([lng, lat], { type: 'Polygon', coordinates: rings }),
      );
    return (containingPolygon ?? vertexIndex.findNearest(point))?.area;
  };
}
