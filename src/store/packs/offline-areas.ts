import { sortBy, uniqBy } from 'es-toolkit';

import { containsPoint, getCenter } from '../../../core/geo/bounding-box.ts';
import { measureDistanceM } from '../../../core/geo/distance.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { Pack, PackDownload, StoredPacks } from './pack.ts';

export interface OfflineArea {
  /** The newest known version. */
  pack: Pack;
  readyPack?: Pack;
  download?: PackDownload;
  isRidersArea: boolean;
}

/** Returns the areas on the server and on the phone, nearest to `position` first. */
export function listOfflineAreas(
  serverPacks: Pack[],
  { readyPacks, downloads }: StoredPacks,
  position?: LatLng,
): OfflineArea[] {
  const packs = uniqBy(
    [...serverPacks, ...downloads.map(({ pack }) => pack), ...readyPacks],
    ({ id }) => id,
  );
  const containsRider = ({ bbox }: Pack): boolean =>
    position !== undefined && containsPoint(bbox, position);
  const sortedPacks = sortBy(packs, [
    (pack) => !containsRider(pack),
    ({ bbox }) => position && measureDistanceM(position, getCenter(bbox)),
  ]);

  return sortedPacks.map((pack, index) => {
    const readyPack = readyPacks.find(({ id }) => id === pack.id);
    const download = downloads.find((each) => each.pack.id === pack.id);
    return { pack, readyPack, download, isRidersArea: index === 0 && containsRider(pack) };
  });
}
