import { describe, expect, it } from 'vitest';

import { buildTestExtract } from '../../../test/test-maps.ts';
import { indexNodeIds, MISSING_NODE } from './node-id-index.ts';
import { OsmExtractBuilder } from './osm-extract-builder.ts';

describe('indexNodeIds', () => {
  it('finds unsorted, negative and 64-bit ids, and no others', () => {
    const nodeIds = [7, -102458, 2 ** 32 + 7, 13_000_000_000];
    expect([...nodeIds, 8].map(indexNodeIds(nodeIds))).toEqual([0, 1, 2, 3, MISSING_NODE]);
  });
});

describe('OsmExtractBuilder', () => {
  it('splits a street at its missing nodes', () => {
    const { ways } = buildTestExtract({ ways: { '0,0 1,0 ? 3,0 4,0 ? 6,0': 'highway=path' } });
    expect(ways.map(({ nodeIndexes }) => nodeIndexes.join())).toEqual(['0,1', '2,3']);
  });

  it('closes an area over its missing nodes', () => {
    const { ways } = buildTestExtract({ ways: { '? 0,0 9,0 9,9 ?': 'leisure=park' } });
    expect(ways).toMatchObject([{ nodeIndexes: [0, 1, 2, 0] }]);
  });

  it('joins the ways of a ring whatever their direction', () => {
    const { multipolygons } = buildTestExtract({
      ways: { '0,0 9,0 9,9': '', '0,0 0,9 9,9': '' },
      relations: [{ tags: 'type=multipolygon', members: { outer: [0, 1] } }],
    });
    expect(multipolygons[0].polygons).toEqual([[[2, 3, 0, 1, 2]]]);
  });

  it('puts a hole in the outer ring around it', () => {
    const { multipolygons } = buildTestExtract({
      ways: { '0,0 90,0 0,90 0,0': '', '200,0 290,0 200,90 200,0': '', '9,9 20,9 9,20 9,9': '' },
      relations: [{ tags: 'type=multipolygon', members: { outer: [0, 1], inner: [2] } }],
    });
    const polygons = multipolygons[0].polygons.map((rings) => rings.join(' '));
    expect(polygons.toSorted()).toEqual(['0,1,2,0 6,7,8,6', '3,4,5,3']);
  });

  it('drops a multipolygon whose ring lacks a way', () => {
    const { multipolygons } = buildTestExtract({
      ways: { '0,0 9,0 9,9': '' },
      relations: [{ tags: 'type=multipolygon', members: { outer: [0, 5] } }],
    });
    expect(multipolygons).toEqual([]);
  });

  it('takes the data date from the header', () => {
    const builder = new OsmExtractBuilder();
    builder.addElement({ osmosis_replication_timestamp: 1772832086 });
    expect(builder.buildExtract().dataDate).toBe('2026-03-06');
  });
});
