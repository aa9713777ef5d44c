import { describe, expect, it } from 'vitest';

import { computeBoundingBox } from '../../../core/geo/bounding-box.ts';
import { buildTestExtract, getEastM, parsePoints, type TestMap } from '../../test/test-maps.ts';
import { extractPois } from './extract-pois.ts';

function listPois(map: TestMap) {
  return extractPois(buildTestExtract(map), computeBoundingBox(parsePoints('-999,-999 999,999')));
}

describe('extractPois', () => {
  it.each([
    ['amenity=bicycle_parking', 'parking'],
    ['amenity=bicycle_rental', 'rental'],
    ['amenity=bicycle_repair_station', 'repair'],
    ['shop=bicycle', 'repair'],
    ['amenity=drinking_water', 'water'],
    ['amenity=fountain drinking_water=yes', 'water'],
    ['amenity=toilets', 'toilet'],
    ['railway=station', 'transit'],
  ])('reads %s as %s', (tags, category) => {
    expect(listPois({ nodes: { '0,0': tags } })).toMatchObject([{ id: 'n0', category }]);
  });

  it.each([
    ['a decorative fountain', '0,0', 'amenity=fountain'],
    ['private parking', '0,0', 'amenity=bicycle_parking access=private'],
    ['a station outside the region', '5000,0', 'railway=station'],
  ])('leaves out %s', (_, position, tags) => {
    expect(listPois({ nodes: { [position]: tags } })).toEqual([]);
  });

  it('places an area at its centre', () => {
    const [poi] = listPois({ ways: { '0,0 40,0 40,20 0,20 0,0': 'amenity=bicycle_parking' } });
    expect(getEastM(poi)).toBeCloseTo(20);
  });

  it('reads capacity, cover, fee and hours', () => {
    const tags = 'amenity=bicycle_parking capacity=24 covered=yes fee=no opening_hours=24/7';
    const [{ extra }] = listPois({ nodes: { '0,0': tags } });
    expect(extra).toEqual({ capacity: 24, isCovered: true, hasFee: false, openingHours: '24/7' });
  });

  it('omits details that are absent or unreadable', () => {
    const [{ extra }] = listPois({ nodes: { '0,0': 'amenity=bicycle_parking capacity=many' } });
    expect(extra).toEqual({});
  });

  it('lists the platforms of one stop once', () => {
    const stop = 'railway=tram_stop name=Market';
    expect(listPois({ nodes: { '0,0': stop, '60,0': stop } })).toHaveLength(1);
  });
});
