import type { Queryable } from '../../../db/database.js';
import {
  type Coordinates,
  getDistanceMeters,
  toCoordinates,
  toPlanarPoint,
} from '../../geocoding/coordinates.js';
import { listOpenCityRequests, type OpenCityRequest } from './open-request-repository.js';

const RADIUS_METERS = 75;
const MAX_RESULT_COUNT = 5;

export async function findNearbyRequests(
  db: Queryable,
  center: Coordinates,
  serviceCode: string,
): Promise<(OpenCityRequest & { distanceMeters: number })[]> {
  const { x, y } = toPlanarPoint(center);
  const requests = await listOpenCityRequests(db, serviceCode, {
    southwest: toCoordinates({ x: x - RADIUS_METERS, y: y - RADIUS_METERS }),
    northeast: toCoordinates({ x: x + RADIUS_METERS, y: y + RADIUS_METERS }),
  });
  return requests
    .map((request) => ({
      ...request,
      distanceMeters: Math.round(getDistanceMeters(center, request)),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= RADIUS_METERS)
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .slice(0, MAX_RESULT_COUNT);
}
