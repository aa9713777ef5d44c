import Flatbush from 'flatbush';

import {
  computeBoundingBox,
  expandBoundingBox,
  type BoundingBox,
} from '../../../../core/geo/bounding-box.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';

/** Returns a search for the items whose box is within `marginM` of the box around `points`. */
export function indexBoxes<Item>(
  items: readonly Item[],
  getBox: (item: Item) => BoundingBox,
): (points: LatLng[], marginM: number) => Item[] {
  if (items.length === 0) return () => [];

  const index = new Flatbush(items.length);
  for (const item of items) index.add(...getBox(item));
  index.finish();
  return (points, marginM) =>
    index
      .search(...expandBoundingBox(computeBoundingBox(points), marginM))
      .map((itemIndex) => items[itemIndex]);
}
