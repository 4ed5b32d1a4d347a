import type { Position } from '@/domain/location';
import type { MapRegion } from '@/domain/map-region';

/** The length of a degree of longitude relative to one of latitude, in San Francisco. */
const LNG_SCALE = 0.79;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  pixelsPerDegree: number;
  convertToPoint(position: Position): Point;
  convertToPosition(point: Point): Position;
}

/** Fits `region` into `size`, shifted by the pixels that the user has panned. */
export function createProjection(region: MapRegion, size: Size, pan: Point): Projection {
  const pixelsPerDegree = Math.min(
    size.width / (region.lngSpan * LNG_SCALE),
    size.height / region.latSpan,
  );
  const origin = { x: size.width / 2 + pan.x, y: size.height / 2 + pan.y };
  return {
    pixelsPerDegree,
    convertToPoint: ({ lat, lng }) => ({
      x: origin.x + (lng - region.lng) * LNG_SCALE * pixelsPerDegree,
      y: origin.y - (lat - region.lat) * pixelsPerDegree,
    }),
    convertToPosition: ({ x, y }) => ({
      lat: region.lat - (y - origin.y) / pixelsPerDegree,
      lng: region.lng + (x - origin.x) / (LNG_SCALE * pixelsPerDegree),
    }),
  };
}
