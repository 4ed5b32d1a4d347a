import { getVectorLength, type PlanarPoint, toPlanarPoint } from './coordinates.js';
import type { StreetSegment } from './street-index.js';

export type Side = 'left' | 'right';

/** The straight line between two consecutive points. `direction` is a unit vector. */
interface Edge {
  start: PlanarPoint;
  direction: PlanarPoint;
  startMeters: number;
  lengthMeters: number;
}

/** A street segment prepared for measuring in meters. */
export interface Centerline extends StreetSegment {
  edges: Edge[];
  lengthMeters: number;
}

/** A point described by how far along a centerline it is, and how far to which side. */
export interface LinearPosition {
  alongMeters: number;
  offsetMeters: number;
  side: Side;
}

export function createCenterline(segment: StreetSegment): Centerline {
  const points = segment.points.map(([lng, lat]) => toPlanarPoint({ lat, lng }));
  const edges: Edge[] = [];
  let startMeters = 0;
  for (const [index, start] of points.entries()) {
    const end = points[index + 1] ?? start;
    const lengthMeters = getVectorLength(end.x - start.x, end.y - start.y);
    if (lengthMeters === 0) continue;
    const direction = { x: (end.x - start.x) / lengthMeters, y: (end.y - start.y) / lengthMeters };
    edges.push({ start, direction, startMeters, lengthMeters });
    startMeters += lengthMeters;
  }
  return { edges, lengthMeters: startMeters, ...segment };
}

export function getLinearPosition(centerline: Centerline, point: PlanarPoint): LinearPosition {
  let nearest: LinearPosition = { alongMeters: 0, offsetMeters: Infinity, side: 'left' };
  for (const { start, direction, startMeters, lengthMeters } of centerline.edges) {
    const x = point.x - start.x;
    const y = point.y - start.y;
    const edgeMeters = clamp(x * direction.x + y * direction.y, 0, lengthMeters);
    const offsetMeters = getVectorLength(
      x - direction.x * edgeMeters,
      y - direction.y * edgeMeters,
    );
    if (offsetMeters < nearest.offsetMeters) {
      const side = direction.x * y - direction.y * x > 0 ? 'left' : 'right';
      nearest = { alongMeters: startMeters + edgeMeters, offsetMeters, side };
    }
  }
  return nearest;
}

/** The inverse of `getLinearPosition`. */
export function getPlanarPoint(centerline: Centerline, position: LinearPosition): PlanarPoint {
  const { start, direction, startMeters } = centerline.edges.reduce((current, next) =>
    next.startMeters <= position.alongMeters ? next : current,
  );
  const edgeMeters = position.alongMeters - startMeters;
  const leftMeters = position.side === 'left' ? position.offsetMeters : -position.offsetMeters;
  return {
    x: start.x + direction.x * edgeMeters - direction.y * leftMeters,
    y: start.y + direction.y * edgeMeters + direction.x * leftMeters,
  };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
