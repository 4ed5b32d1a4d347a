import { type Centerline, getLinearPosition, type LinearPosition } from './centerline.js';
import { type Coordinates, toPlanarPoint } from './coordinates.js';
import { getHouseNumber } from './house-numbers.js';
import { createSpatialIndex } from './spatial-index.js';

const MAX_STREET_DISTANCE_METERS = 100;

// A house number helps a crew more than the name of a stairway or park road that is slightly nearer.
const UNNUMBERED_PENALTY_METERS = 30;

interface Candidate {
  centerline: Centerline;
  position: LinearPosition;
}

/** Returns a function that gives the nearest street address, or null with no street in 100 m. */
export function createAddressLookup(
  centerlines: Centerline[],
): (coordinates: Coordinates) => string | null {
  const spatialIndex = createSpatialIndex(centerlines, ({ points }) => points);

  return (coordinates) => {
    const point = toPlanarPoint(coordinates);
    const [nearest] = spatialIndex
      .findWithin(point, MAX_STREET_DISTANCE_METERS)
      .map((centerline) => ({ centerline, position: getLinearPosition(centerline, point) }))
      .filter(({ position }) => position.offsetMeters <= MAX_STREET_DISTANCE_METERS)
      .sort((a, b) => getWeightedDistance(a) - getWeightedDistance(b));
    return nearest ? formatAddress(nearest) : null;
  };
}

function getWeightedDistance({ centerline, position }: Candidate): number {
  const hasHouseNumbers = centerline.leftRange !== null || centerline.rightRange !== null;
  return position.offsetMeters + (hasHouseNumbers ? 0 : UNNUMBERED_PENALTY_METERS);
}

function formatAddress({ centerline, position }: Candidate): string {
  const houseNumber = getHouseNumber(centerline, position);
  return houseNumber === null ? centerline.name : `${houseNumber} ${centerline.name}`;
}
