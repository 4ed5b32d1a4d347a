import {
  type PlanarPoint,
  toCoordinates,
  toPlanarPoint,
} from '../src/modules/geocoding/coordinates.js';
import type {
  Polygons,
  Position,
  StreetIndex,
  StreetSegment,
} from '../src/modules/geocoding/street-index.js';
import { type Grid, GRID_AREAS, GRIDS, type GridStreet } from './street-grid-layout.js';

const TOLERANCE_METERS = 0.01;

/** The infinite line that a street lies on. `direction` is a unit vector. */
interface Line {
  name: string;
  street: GridStreet;
  grid: Grid;
  origin: PlanarPoint;
  direction: PlanarPoint;
}

const LINES = GRIDS.flatMap(createLines);

/** Generates a street index of the Mission and Civic Center, which needs no download. */
export function createStreetGrid(): StreetIndex {
  const areas = GRID_AREAS.map((area) => ({ ...area, polygons: createPolygons(area.streets) }));
  return {
    segments: LINES.flatMap(createSegments),
    neighborhoods: areas.map(({ neighborhood, polygons }) => ({ name: neighborhood, polygons })),
    districts: areas.map(({ district, polygons }) => ({ number: district, polygons })),
  };
}

function createLines(grid: Grid): Line[] {
  const { x, y } = toPlanarPoint(grid.origin);
  return grid.families.flatMap(({ bearingDegrees, streets }) => {
    const radians = (bearingDegrees * Math.PI) / 180;
    const direction = { x: Math.sin(radians), y: Math.cos(radians) };
    return streets.map((street) => {
      const [name, offsetMeters] = street;
      const origin = { x: x + direction.y * offsetMeters, y: y - direction.x * offsetMeters };
      return { name, street, grid, origin, direction };
    });
  });
}

/** Splits a street at its cross streets, and spreads its house numbers evenly over its length. */
function createSegments(line: Line): StreetSegment[] {
  const [name, , , , fromNumber, toNumber] = line.street;
  const [startMeters, endMeters] = getExtent(line);
  const nodes = LINES.filter((other) => reachesLine(line, other) && reachesLine(other, line))
    .map((other) => {
      const meters = getCrossingMeters(line, other);
      const fraction = (meters - startMeters) / (endMeters - startMeters);
      const number = fromNumber + 2 * Math.round((fraction * (toNumber - fromNumber)) / 2);
      return { number, position: getPosition(line, meters) };
    })
    .sort((a, b) => a.number - b.number);

  return nodes.flatMap((start, index): StreetSegment[] => {
    const end = nodes[index + 1];
    if (!end || end.number === start.number) return [];
    return [
      {
        name,
        points: [start.position, end.position],
        leftRange: [start.number + 1, end.number - 1],
        rightRange: [Math.max(start.number, 2), Math.max(end.number - 2, 2)],
      },
    ];
  });
}

function createPolygons(streetNames: string[]): Polygons {
  const sides = streetNames.flatMap((name) => LINES.filter((line) => line.name === name));
  const corners = sides.map((side, index) =>
    getPosition(side, getCrossingMeters(side, sides.at(index - 1) ?? side)),
  );
  return [[[...corners, ...corners.slice(0, 1)]]];
}

/** Returns where the street starts and ends, in meters from its line's origin. */
function getExtent(line: Line): [number, number] {
  const [, , fromStreet, toStreet] = line.street;
  return [
    getCrossingMeters(line, findCrossLine(line, fromStreet)),
    getCrossingMeters(line, findCrossLine(line, toStreet)),
  ];
}

function findCrossLine(line: Line, name: string): Line {
  const candidates = LINES.filter(
    (other) => other.name === name && Number.isFinite(getCrossingMeters(line, other)),
  );
  const crossLine = candidates.find(({ grid }) => grid === line.grid) ?? candidates[0];
  if (!crossLine) throw new Error(`No street named "${name}" crosses "${line.name}"`);
  return crossLine;
}

function reachesLine(line: Line, other: Line): boolean {
  const extent = getExtent(line);
  const meters = getCrossingMeters(line, other);
  return (
    meters > Math.min(...extent) - TOLERANCE_METERS &&
    meters < Math.max(...extent) + TOLERANCE_METERS
  );
}

/** Returns the distance along `line` at which `other` crosses it; not finite if they are parallel. */
function getCrossingMeters(line: Line, other: Line): number {
  const x = other.origin.x - line.origin.x;
  const y = other.origin.y - line.origin.y;
  const determinant = line.direction.x * other.direction.y - line.direction.y * other.direction.x;
  return (x * other.direction.y - y * other.direction.x) / determinant;
}

function getPosition({ origin, direction }: Line, meters: number): Position {
  const { lat, lng } = toCoordinates({
    x: origin.x + direction.x * meters,
    y: origin.y + direction.y * meters,
  });
  return [lng, lat];
}
