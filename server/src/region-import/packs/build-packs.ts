import { compact, countBy, uniq } from 'es-toolkit';

import { containsPoint, type BoundingBox } from '../../../../core/geo/bounding-box.ts';
import { sliceStreetGraph } from '../../../../core/graph/graph-slices.ts';
import type { StreetGraph } from '../../../../core/graph/street-graph.ts';
import { encodePack } from '../../../../core/packs/encode-pack.ts';
import type { Poi } from '../../../../core/poi/poi.ts';
import { buildPlaceIndex } from '../../../../core/search/build-place-index.ts';
import type { PlaceCatalog } from '../../../../core/search/place-record.ts';
import { formatTileKey, listTileCoordinates } from '../../../../core/tiles/tile-coordinates.ts';
import type { NewPack } from '../../packs/packs.repository.ts';
import type { RegionDto } from '../../regions/dto/region.dto.ts';
import { listGlyphRanges, readGlyphRange } from '../../tiles/glyphs.ts';
import type { LabelledTile } from '../tiles/build-tiles.ts';
import { chooseCellSizeM, splitRegion } from './split-region.ts';

interface PackSource {
  region: Pick<RegionDto, 'id' | 'importId' | 'name' | 'center'>;
  graph: StreetGraph;
  catalog: PlaceCatalog;
  tiles: LabelledTile[];
  pois: Poi[];
}

const MAX_DISTRICT_COUNT = 6;

/** Yields the packs of a region one at a time, so that only one is in memory. */
export async function* buildPacks(source: PackSource): AsyncGenerator<NewPack> {
  const { region, graph, catalog, pois } = source;
  const areas = splitRegion(graph, region.center, chooseCellSizeM(graph));
  for (const { key, cell, bbox } of areas) {
    const tiles = selectTiles(source.tiles, bbox);
    const districts = listMainDistricts(catalog, cell);
    const name = (areas.length > 1 && districts[0]) || region.name;
    yield {
      id: `${region.id}-${key}`,
      name,
      districts: districts.filter((district) => district !== name),
      bbox,
      bytes: encodePack({
        importId: region.importId,
        bbox,
        tiles,
        glyphs: await readGlyphs(tiles),
        graph: sliceStreetGraph(graph, bbox),
        placeIndex: buildPlaceIndex(selectPlaces(catalog, bbox)),
        pois: pois.filter((poi) => containsPoint(bbox, poi)),
      }),
    };
  }
}

function selectTiles(tiles: LabelledTile[], bbox: BoundingBox): LabelledTile[] {
  const zooms = uniq(tiles.map(({ z }) => z));
  const keys = new Set(zooms.flatMap((z) => listTileCoordinates(bbox, z)).map(formatTileKey));
  return tiles.filter((tile) => keys.has(formatTileKey(tile)));
}

/** Keeps a street whole when any part of it is inside `bbox`. */
function selectPlaces(catalog: PlaceCatalog, bbox: BoundingBox): PlaceCatalog {
  const records = catalog.records.filter((record) =>
    (record.addresses ?? [record]).some((point) => containsPoint(bbox, point)),
  );
  return { ...catalog, records };
}

async function readGlyphs(tiles: LabelledTile[]): Promise<Record<string, Uint8Array>> {
  const glyphs: Record<string, Uint8Array> = {};
  for (const range of listGlyphRanges(tiles.map(({ labelText }) => labelText).join(''))) {
    glyphs[range] = await readGlyphRange(range);
  }
  return glyphs;
}

/** Returns the districts with the most places in `cell`, which are the ones that riders know. */
function listMainDistricts(catalog: PlaceCatalog, cell: BoundingBox): string[] {
  const records = catalog.records.filter((record) => containsPoint(cell, record));
  const placeCounts = countBy(
    records.flatMap(({ keywords = [] }) => keywords),
    (keyword) => keyword,
  );
  return uniq(compact(records.map(({ addresses }) => addresses?.[0].context)))
    .sort((a, b) => placeCounts[b] - placeCounts[a])
    .slice(0, MAX_DISTRICT_COUNT);
}
