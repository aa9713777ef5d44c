import { describe, expect, it } from 'vitest';

import { createTestGraph, type TestStreet } from '../testing/street-networks.ts';

const TOWN = { name: 'Town', path: '0,0 8000,0' };

const listNames = (streets: TestStreet[]) => [...createTestGraph(streets).metadata.names].sort();

describe('buildStreetGraph', () => {
  it('keeps every large component', () => {
    const village = { name: 'Village', path: '0,3000 6000,3000' };
    expect(listNames([TOWN, village])).toEqual(['Town', 'Village']);
  });

  it('drops a small fragment', () => {
    expect(listNames([TOWN, { name: 'Courtyard', path: '0,50 200,50' }])).toEqual(['Town']);
  });

  it('drops a one-way street from which there is no way back', () => {
    const exit = { name: 'Exit', path: '8000,0 8300,0', isOneWay: true };
    expect(listNames([TOWN, exit])).toEqual(['Town']);
  });

  it('drops a segment that is closed in both directions', () => {
    const closed = { name: 'Closed', path: '0,0 50,50 8000,0', forward: undefined, isOneWay: true };
    expect(listNames([TOWN, closed])).toEqual(['Town']);
  });

  it('refuses an empty network', () => {
    expect(() => createTestGraph([])).toThrow('network.segments is empty');
  });
});
