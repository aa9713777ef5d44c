import { minBy } from 'es-toolkit';
import whichPolygon from 'which-polygon';

import { measureDistanceM } from '../../../../core/geo/distance.ts';
import { toPosition, type LatLng } from '../../../../core/geo/lat-lng.ts';
import { getPositions, type OsmExtract } from '../osm/osm-extract.ts';
import { isOneOf } from '../osm/osm-tags.ts';

export interface Locality {
  district?: string;
  city?: string;
}

export type LocalityFinder = (point: LatLng) => Locality;
type NameFinder = (point: LatLng) => string | undefined;

/** Points in one cell, about 100 m wide, share a result. */
const CELLS_PER_DEGREE = 1000;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

/** How far from its node a settlement's name applies, by the node's `place` tag. */
const DISTRICT_RADII_M: Record<string, number> = {
  suburb: 3000,
  town: 3000,
  village: 2000,
  quarter: 800,
  neighbourhood: 400,
};
const CITY_RADII_M: Record<string, number> = { city: 30_000, town: 4000 };

/** A district comes from its boundary where one is mapped, else from the nearest place node. */
export function createLocalityFinder(extract: OsmExtract): LocalityFinder {
  const findBoundaryName = createBoundaryFinder(extract);
  const findDistrictName = createNodeFinder(extract, DISTRICT_RADII_M);
  const findCityName = createNodeFinder(extract, CITY_RADII_M);
  const localitiesByCell = new Map<number, Locality>();

  return (point) => {
    const row = Math.round(point.lat * CELLS_PER_DEGREE);
    const cell = row * COLUMN_COUNT + Math.round(point.lng * CELLS_PER_DEGREE);
    const locality = localitiesByCell.get(cell) ?? {
      district: findBoundaryName(point) ?? findDistrictName(point),
      city: findCityName(point),
    };
    localitiesByCell.set(cell, locality);
    return locality;
  };
}

function createBoundaryFinder({ multipolygons, coordinates }: OsmExtract): NameFinder {
  const findProperties = whichPolygon({
    type: 'FeatureCollection',
    features: multipolygons
      .filter(({ tags }) => tags.boundary === 'administrative' && tags.admin_level === '10')
      .map(({ tags, polygons }) => ({
        type: 'Feature',
        properties: { name: tags.name },
        geometry: {
          type: 'MultiPolygon',
          coordinates: polygons.map((rings) =>
            rings.map((ring) => getPositions(coordinates, ring)),
          ),
        },
      })),
  });
  return (point) => findProperties(toPosition(point))?.name;
}

function createNodeFinder({ nodes }: OsmExtract, radiiM: Record<string, number>): NameFinder {
  const placeTypes = Object.keys(radiiM);
  const settlements = nodes
    .filter(({ tags }) => tags.name && isOneOf(tags.place, placeTypes))
    .map(({ tags, lat, lng }) => ({
      name: tags.name,
      radiusM: radiiM[tags.place ?? ''],
      lat,
      lng,
    }));

  return (point) => {
    const nearest = minBy(settlements, (each) => measureDistanceM(point, each) / each.radiusM);
    return nearest && measureDistanceM(point, nearest) <= nearest.radiusM
      ? nearest.name
      : undefined;
  };
}
