import Flatbush from 'flatbush';

import type { BoundingBox } from '../../../../core/geo/bounding-box.ts';
import { getRuler } from '../../../../core/geo/distance.ts';
import { toPosition, type LatLng } from '../../../../core/geo/lat-lng.ts';

export type RadiusSearch<Item> = (center: LatLng, radiusM: number) => Item[];

/** Returns a search for the items whose box meets the square around a circle. */
export function indexBoxes<Item>(
  items: readonly Item[],
  getBox: (item: Item) => BoundingBox,
): RadiusSearch<Item> {
  if (items.length === 0) return () => [];

  const index = new Flatbush(items.length);
  for (const item of items) index.add(...getBox(item));
  index.finish();
  return (center, radiusM) => {
    const [west, south, east, north] = getRuler(center.lat).bufferPoint(
      toPosition(center),
      radiusM,
    );
    return index.search(west, south, east, north).map((itemIndex) => items[itemIndex]);
  };
}
