import { describe, expect, it } from 'vitest';

import { createTestGraph, toGridPoint } from '../testing/street-networks.ts';
import { findNearestStreetName } from './nearest-street.ts';

const graph = createTestGraph([
  { path: '0,0 500,0', name: 'Mill Lane' },
  { path: '0,100 500,100' },
  { path: '0,250 500,250', name: 'Park Road' },
]);

describe('findNearestStreetName', () => {
  it('skips a nearer way that has no name', () => {
    expect(findNearestStreetName(graph, toGridPoint([200, 100]))).toBe('Mill Lane');
  });

  it('finds no name far from every street', () => {
    expect(findNearestStreetName(graph, toGridPoint([200, -400]))).toBeUndefined();
  });
});
