import Flatbush from 'flatbush';
import { type PlanarPoint, toPlanarPoint } from './coordinates.js';
import type { Position } from './street-index.js';

interface SpatialIndex<Item> {
  /** Returns the items whose bounding box is within `distanceMeters` of `point` on both axes. */
  findWithin(point: PlanarPoint, distanceMeters: number): Item[];
  /** Returns the item with the nearest bounding box. */
  findNearest(point: PlanarPoint): Item | undefined;
}

/** Builds an R-tree over the bounding box of each item's positions. */
export function createSpatialIndex<Item>(
  items: Item[],
  getPositions: (item: Item) => Position[],
): SpatialIndex<Item> {
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const points = getPositions(item).map(([lng, lat]) => toPlanarPoint({ lat, lng }));
    const xValues = points.map(({ x }) => x);
    const yValues = points.map(({ y }) => y);
    tree.add(
      Math.min(...xValues),
      Math.min(...yValues),
      Math.max(...xValues),
      Math.max(...yValues),
    );
  }
  tree.finish();

  const getItems = (indexes: number[]): Item[] =>
    indexes.map((index) => items[index]).filter((item) => item !== undefined);

  return {
    findWithin: ({ x, y }, meters) =>
      getItems(tree.search(x - meters, y - meters, x + meters, y + meters)),
    findNearest: ({ x, y }) => getItems(tree.neighbors(x, y, 1))[0],
  };
}
