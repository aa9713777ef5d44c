import { describe, expect, it } from 'vitest';

import { computeBoundingBox, getCenter } from '../../../core/geo/bounding-box.ts';
import { buildTestExtract, parsePoints } from '../../test/test-maps.ts';
import { extractNeighbourhoods } from './extract-neighbourhoods.ts';

const bbox = computeBoundingBox(parsePoints('-999,-999 999,999'));
const region = { id: 'berlin', name: 'Berlin', bbox, center: getCenter(bbox) };

function listNeighbourhoods(...places: string[]) {
  const nodes = Object.fromEntries(places.map((tags, index) => [`${index},0`, tags]));
  return extractNeighbourhoods(buildTestExtract({ nodes }), region);
}

describe('extractNeighbourhoods', () => {
  it.each([
    ['Neukölln Süd', 'berlin.neukolln-sud'],
    ['Поділ', 'berlin.поділ'],
  ])('derives the id of %s from its name', (name, id) => {
    expect(listNeighbourhoods(`place=suburb name=${name}`)).toMatchObject([{ id, name }]);
  });

  it('lists a repeated name once', () => {
    expect(listNeighbourhoods('place=suburb name=Mitte', 'place=quarter name=Mitte')).toHaveLength(
      1,
    );
  });

  it('adds quarters where there are few suburbs', () => {
    expect(listNeighbourhoods('place=suburb name=A', 'place=quarter name=B')).toHaveLength(2);
  });

  it('leaves out quarters where there are five suburbs', () => {
    const suburbs = [...'ABCDE'].map((name) => `place=suburb name=${name}`);
    expect(listNeighbourhoods(...suburbs, 'place=quarter name=F')).toHaveLength(5);
  });

  it('uses the region itself when the map names none', () => {
    expect(listNeighbourhoods()).toMatchObject([{ id: 'berlin', name: 'Berlin' }]);
  });
});
