import { encodeStreetGraph } from '../../../core/graph/graph-format.ts';
import { buildPlaceIndex } from '../../../core/search/build-place-index.ts';
import { encodePlaceIndex } from '../../../core/search/place-index-format.ts';
import type { Database } from '../database/database.ts';
import { PacksRepository } from '../packs/packs.repository.ts';
import { RegionsRepository } from '../regions/regions.repository.ts';
import { TilesRepository } from '../tiles/tiles.repository.ts';
import {
  buildRegionData,
  type ProgressListener,
  type RegionData,
  type RegionSources,
} from './build-region-data.ts';
import { buildPacks } from './packs/build-packs.ts';

/** Builds a region in memory, then replaces the region of that name in one transaction. */
export async function importRegion(
  database: Database,
  sources: RegionSources,
  onProgress?: ProgressListener,
): Promise<RegionData> {
  const data = await buildRegionData(sources, onProgress);
  const { id } = data.region;
  const regions = new RegionsRepository(database);
  const packs = new PacksRepository(database);

  onProgress?.('Building packs and saving', 0.8);
  await database.runTransaction(async () => {
    await regions.replaceRegion(data.region);
    await regions.insertArtifact(id, 'graph', encodeStreetGraph(data.graph));
    await regions.insertArtifact(id, 'places', encodePlaceIndex(buildPlaceIndex(data.catalog)));
    await regions.insertPois(id, data.pois);
    await regions.insertNeighbourhoods(id, data.neighbourhoods);
    await new TilesRepository(database).insertTiles(id, data.tiles);
    for await (const pack of buildPacks(data)) await packs.insertPack(id, pack);
  });
  onProgress?.('Done', 1);
  return data;
}
