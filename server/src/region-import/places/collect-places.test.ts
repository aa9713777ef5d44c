import { describe, expect, it } from 'vitest';

import { computeBoundingBox } from '../../../../core/geo/bounding-box.ts';
import { buildTestExtract, parsePoints, type TestMap } from '../../../test/test-maps.ts';
import { collectPlaces } from './collect-places.ts';

const REGION = { bbox: computeBoundingBox(parsePoints('-100,-100 9000,900')), countryCode: 'DE' };
const STREET = 'highway=residential name=Hauptstraße';

const collectRecords = (map: TestMap) => collectPlaces(buildTestExtract(map), REGION).records;

describe('collectPlaces', () => {
  it('makes one street of neighbouring ways with one name', () => {
    expect(collectRecords({ ways: { '0,0 900,0': STREET, '950,0 2000,0': STREET } })).toHaveLength(
      1,
    );
  });

  it('tells distant streets of one name apart by their district', () => {
    const records = collectRecords({
      ways: { '0,0 100,0': STREET, '8000,0 8100,0': STREET },
      nodes: { '0,500': 'place=suburb name=Westend', '8000,500': 'place=suburb name=Ostend' },
    });

    expect(records.filter(({ kind }) => kind === 'street')).toMatchObject([
      { context: 'Westend' },
      { context: 'Ostend' },
    ]);
  });

  it('keeps each house number of a street once', () => {
    const [street] = collectRecords({
      nodes: {
        '0,10': 'addr:street=Hauptstraße addr:housenumber=1;3',
        '5,10': 'addr:street=Hauptstraße addr:housenumber=3',
      },
    });

    expect(street.addresses).toMatchObject([{ houseNumber: '1' }, { houseNumber: '3' }]);
  });

  it('keeps the most important mapping of one place', () => {
    const records = collectRecords({
      ways: { '0,0 50,0 50,50 0,0': 'building=yes name=Ostkreuz' },
      nodes: { '20,20': 'railway=station name=Ostkreuz' },
    });

    expect(records).toMatchObject([{ kind: 'station' }]);
  });

  it('makes one station of the stations of an interchange', () => {
    const nodes = {
      '0,0': 'railway=station name=Ostkreuz (Ringbahn)',
      '30,0': 'railway=station name=Ostkreuz',
      '60,0': 'railway=station name=S Ostkreuz',
    };

    expect(collectRecords({ nodes })).toMatchObject([{ name: 'Ostkreuz' }]);
  });

  it('leaves out street furniture', () => {
    expect(collectRecords({ nodes: { '0,0': 'amenity=vending_machine name=Snacks' } })).toEqual([]);
  });

  it('leaves out a place that no street of the region reaches', () => {
    expect(collectRecords({ nodes: { '0,5000': 'amenity=cafe name=Far Away' } })).toEqual([]);
  });
});
