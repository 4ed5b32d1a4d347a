import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/http/route-handler.js';
import { coordinatesQuerySchema } from '../src/http/schemas.js';
import type { Position, StreetIndex } from '../src/modules/geocoding/street-index.js';

const boundsSchema = z.object({
  minLat: coordinatesQuerySchema.shape.lat,
  minLng: coordinatesQuerySchema.shape.lng,
  maxLat: coordinatesQuerySchema.shape.lat,
  maxLng: coordinatesQuerySchema.shape.lng,
});

/** Compares bounding boxes, because a segment can cross `bounds` with no point inside them. */
function intersectsBounds(points: Position[], bounds: z.output<typeof boundsSchema>): boolean {
  return (
    points.some(([lng]) => lng >= bounds.minLng) &&
    points.some(([lng]) => lng <= bounds.maxLng) &&
    points.some(([, lat]) => lat >= bounds.minLat) &&
    points.some(([, lat]) => lat <= bounds.maxLat)
  );
}

/** Serves the street segments that the app's fake map draws. */
export function createStreetRouter(streetIndex: StreetIndex): Router {
  return Router().get('/api/streets', (request, response) => {
    const bounds = parseInput(boundsSchema, request.query);
    const segments = streetIndex.segments.filter(({ points }) => intersectsBounds(points, bounds));
    response.json({ items: segments.map(({ name, points }) => ({ name, points })) });
  });
}
