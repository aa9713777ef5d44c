import { randomUUID } from 'node:crypto';

import findTimeZone from '@photostructure/tz-lookup';

import { containsPoint } from '../../../core/geo/bounding-box.ts';
import { buildStreetGraph } from '../../../core/graph/build-street-graph.ts';
import type { StreetGraph } from '../../../core/graph/street-graph.ts';
import type { Poi } from '../../../core/poi/poi.ts';
import type { PlaceCatalog } from '../../../core/search/place-record.ts';
import type { RegionDto } from '../regions/dto/region.dto.ts';
import type { Neighbourhood } from '../regions/neighbourhood.ts';
import { createSlug } from './create-slug.ts';
import { extractNeighbourhoods } from './extract-neighbourhoods.ts';
import { extractPois } from './extract-pois.ts';
import { findStreetCenter } from './find-street-center.ts';
import { buildStreetNetwork, type NetworkSources } from './network/build-street-network.ts';
import type { OsmExtract } from './osm/osm-extract.ts';
import { readOsmExtract } from './osm/read-osm-extract.ts';
import { collectPlaces } from './places/collect-places.ts';
import { findCountry, type Country } from './tags/country.ts';
import { buildTiles, type LabelledTile } from './tiles/build-tiles.ts';

const MAX_NAME_LENGTH = 60;

export interface RegionSources extends NetworkSources {
  name: string;
  osmPath: string;
}

export interface RegionData {
  region: RegionDto;
  graph: StreetGraph;
  catalog: PlaceCatalog;
  tiles: LabelledTile[];
  pois: Poi[];
  neighbourhoods: Neighbourhood[];
}

/** `fraction` is the estimated share of the whole import that is done. */
export type ProgressListener = (stage: string, fraction: number) => void;

export async function buildRegionData(
  sources: RegionSources,
  onProgress?: ProgressListener,
): Promise<RegionData> {
  const name = sources.name.trim();
  const id = createSlug(name);
  if (id === '' || name.length > MAX_NAME_LENGTH) {
    throw new Error(`name must have a letter or digit and at most ${MAX_NAME_LENGTH} characters`);
  }

  const extract = await readOsmExtract(sources.osmPath, (fraction) =>
    onProgress?.('Reading the map', fraction * 0.15),
  );
  const center = findStreetCenter(extract);
  const country = findCountry(center);

  onProgress?.('Scoring streets', 0.15);
  const graph = buildGraph(extract, country, sources);
  const { bbox, hasElevation, hasTreeCover } = graph.metadata;
  const region: RegionDto = {
    id,
    importId: randomUUID(),
    name,
    bbox,
    center,
    countryCode: country.code,
    drivingSide: country.drivingSide,
    timeZone: findTimeZone(center.lat, center.lng),
    dataDate: extract.dataDate ?? null,
    hasElevation,
    hasTreeCover,
    hasCrashData: sources.crashSites !== undefined,
    importedAt: new Date(),
  };

  const pois = extractPois(extract, bbox);
  const neighbourhoods = extractNeighbourhoods(extract, region);

  // Memory peaks while tiles are built, and most nodes, such as trees and kerbs, have no later use.
  extract.nodes = extract.nodes.filter(({ tags }) => tags.name ?? tags['addr:housenumber']);
  onProgress?.('Building tiles', 0.5);
  const tiles = buildTiles(extract, bbox);

  onProgress?.('Collecting places', 0.7);
  return { region, graph, tiles, catalog: collectPlaces(extract, region), pois, neighbourhoods };
}

/** The network is much larger than the graph, and is released when this function returns. */
function buildGraph(extract: OsmExtract, country: Country, sources: NetworkSources): StreetGraph {
  const network = buildStreetNetwork(extract, country, sources);
  if (network.segments.length === 0) throw new Error('The map has no street open to bicycles');

  const graph = buildStreetGraph(network);
  const { bbox } = graph.metadata;
  if (sources.crashSites && !sources.crashSites.some((site) => containsPoint(bbox, site))) {
    throw new Error(`No crash record lies in the region, whose bbox is ${bbox.join(',')}`);
  }
  return graph;
}
