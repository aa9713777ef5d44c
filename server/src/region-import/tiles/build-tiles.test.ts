import { gunzipSync } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { describe, expect, it } from 'vitest';
import whichPolygon from 'which-polygon';

import { computeBoundingBox } from '../../../../core/geo/bounding-box.ts';
import { toPosition } from '../../../../core/geo/lat-lng.ts';
import { buildTestExtract, parsePoints, type TestMap } from '../../../test/test-maps.ts';
import { buildTiles } from './build-tiles.ts';

/** Lies within one tile at every zoom level. */
const BBOX = computeBoundingBox(parsePoints('-400,0 0,400'));
const SQUARE = '-300,100 -100,100 -100,300 -300,300 -300,100';

function readFeatures(map: TestMap, layerName: string, zoom = 14) {
  return buildTiles(buildTestExtract(map), BBOX)
    .filter(({ z }) => z === zoom)
    .flatMap(({ x, y, z, data }) => {
      const layer = new VectorTile(new PbfReader(gunzipSync(data))).layers[layerName];
      return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
        layer.feature(index).toGeoJSON(x, y, z),
      );
    });
}

function testForWater(map: TestMap, path: string) {
  const findWater = whichPolygon({
    type: 'FeatureCollection',
    features: readFeatures(map, 'water'),
  });
  return parsePoints(path).map((point) => findWater(toPosition(point)) !== null);
}

describe('buildTiles', () => {
  it('joins the ways of one street into one named line', () => {
    const tags = 'highway=residential name=Planufer';
    const ways = { '-300,50 -200,50': tags, '-100,50 -200,50': tags, '-100,50 0,50': tags };

    expect(readFeatures({ ways }, 'street')).toMatchObject([
      { properties: { class: 'minor', name: 'Planufer' }, geometry: { type: 'LineString' } },
    ]);
  });

  it.each([
    ['highway=primary', ['major']],
    ['highway=path bicycle=designated', ['cycleway']],
    ['highway=footway', ['path']],
    ['highway=footway footway=sidewalk', []],
    ['highway=service service=driveway', []],
  ])('draws %s as %j', (tags, expectedClasses) => {
    const features = readFeatures({ ways: { '-300,50 0,50': tags } }, 'street');

    expect(features.map(({ properties }) => properties.class)).toEqual(expectedClasses);
  });

  it('holds buildings only at the highest zoom level', () => {
    const map = { ways: { [SQUARE]: 'building=yes' } };

    expect([13, 14].map((zoom) => readFeatures(map, 'building', zoom).length)).toEqual([0, 1]);
  });

  it('leaves the island of a lake dry', () => {
    const map = {
      ways: { [SQUARE]: '', '-220,180 -180,180 -180,220 -220,220 -220,180': '' },
      relations: [{ tags: 'type=multipolygon natural=water', members: { outer: [0], inner: [1] } }],
    };

    expect(testForWater(map, '-280,200 -200,200')).toEqual([true, false]);
  });

  it.each([
    ['crosses the region', '-200,-900 -200,200', '-200,200 -200,900'],
    ['ends inside the region', '-200,50 -200,200', '-200,200 -200,350'],
  ])('puts the sea on the right of a coastline that %s', (_, firstWay, secondWay) => {
    const ways = { [secondWay]: 'natural=coastline', [firstWay]: 'natural=coastline' };

    expect(testForWater({ ways }, '-300,20 -100,20')).toEqual([false, true]);
  });

  it('puts the sea around an island', () => {
    const ways = { [SQUARE]: 'natural=coastline' };

    expect(testForWater({ ways }, '-350,200 -200,200')).toEqual([true, false]);
  });
});
