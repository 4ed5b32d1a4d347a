import { type Centerline, clamp, type LinearPosition, type Side } from './centerline.js';
import type { AddressRange } from './street-index.js';

// A centerline ends in the middle of the cross street, where there are no houses.
const CORNER_SETBACK_METERS = 12;
const CURB_OFFSET_METERS = 6;

interface HouseLocation {
  centerline: Centerline;
  position: LinearPosition;
  /** The distance from the requested number to the nearest number of the range; 0 if it is in it. */
  numberDifference: number;
}

/** Interpolates the house number. A side without addresses takes those of the opposite side. */
export function getHouseNumber(centerline: Centerline, position: LinearPosition): number | null {
  const range =
    getRange(centerline, position.side) ?? centerline.leftRange ?? centerline.rightRange;
  if (!range) return null;
  const [first, last] = range;
  const { startMeters, lengthMeters } = getFrontage(centerline);
  const fraction = clamp((position.alongMeters - startMeters) / lengthMeters, 0, 1);
  return first + 2 * Math.round(fraction * Math.trunc((last - first) / 2));
}

/** Finds the curb position for `houseNumber` on the closest address range of one street. */
export function locateHouseNumber(
  centerlines: Centerline[],
  houseNumber: number,
): HouseLocation | undefined {
  return centerlines
    .flatMap((centerline) => [
      locateOnSide(centerline, 'left', houseNumber),
      locateOnSide(centerline, 'right', houseNumber),
    ])
    .filter((location) => location !== null)
    .sort((a, b) => a.numberDifference - b.numberDifference)[0];
}

function locateOnSide(
  centerline: Centerline,
  side: Side,
  houseNumber: number,
): HouseLocation | null {
  const range = getRange(centerline, side);
  if (!range) return null;
  const [first, last] = range;
  const nearestNumber = clamp(houseNumber, Math.min(first, last), Math.max(first, last));
  const parityDifference = Math.abs(houseNumber - first) % 2;
  const fraction = first === last ? 0.5 : (nearestNumber - first) / (last - first);
  const { startMeters, lengthMeters } = getFrontage(centerline);
  const alongMeters = startMeters + fraction * lengthMeters;
  return {
    centerline,
    position: { alongMeters, offsetMeters: CURB_OFFSET_METERS, side },
    numberDifference: Math.abs(houseNumber - nearestNumber) + parityDifference,
  };
}

function getRange(centerline: Centerline, side: Side): AddressRange | null {
  return side === 'left' ? centerline.leftRange : centerline.rightRange;
}

/** The part of the centerline over which its house numbers are spread. */
function getFrontage(centerline: Centerline): { startMeters: number; lengthMeters: number } {
  const setbackMeters = Math.min(CORNER_SETBACK_METERS, centerline.lengthMeters / 4);
  return { startMeters: setbackMeters, lengthMeters: centerline.lengthMeters - 2 * setbackMeters };
}
