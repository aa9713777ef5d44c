import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { FormatError } from '../binary/container.ts';
import { createTestGraph } from '../testing/street-networks.ts';
import { decodeStreetGraph, encodeStreetGraph } from './graph-format.ts';

const SEEDED = { seed: 7, numRuns: 300 };

const graph = createTestGraph([
  { path: '0,0 100,0', name: 'Königstraße', elevationsM: [3, 5] },
  { path: '100,0 100,80', reasons: [{ code: 'speed-limit', value: 50, isAssumed: true }] },
]);
const bytes = encodeStreetGraph(graph);

describe('decodeStreetGraph', () => {
  it('restores an encoded graph', () => {
    expect(decodeStreetGraph(bytes)).toEqual(graph);
  });

  it('views the bytes without copying them', () => {
    expect(decodeStreetGraph(bytes).pointCoordinates.buffer).toBe(bytes.buffer);
  });

  it.each([3, 8])('reads bytes that start at offset %i of their buffer', (offset) => {
    const shifted = new Uint8Array(offset + bytes.length).subarray(offset);
    shifted.set(bytes);
    expect(decodeStreetGraph(shifted)).toEqual(graph);
  });

  it('refuses a newer format version', () => {
    const newer = bytes.slice();
    newer[4]++;
    expect(() => decodeStreetGraph(newer)).toThrow(
      expect.objectContaining({ code: 'NEWER_VERSION' }),
    );
  });

  it('refuses truncated data', () => {
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), (length) => {
        expect(() => decodeStreetGraph(bytes.slice(0, length))).toThrow(FormatError);
      }),
      SEEDED,
    );
  });

  it('refuses data in which any byte is changed', () => {
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (index, mask) => {
        const damaged = bytes.slice();
        damaged[index] ^= mask;
        expect(() => decodeStreetGraph(damaged)).toThrow(FormatError);
      }),
      SEEDED,
    );
  });

  it('refuses random bytes after any part of a valid header', () => {
    fc.assert(
      fc.property(fc.nat(20), fc.uint8Array({ maxLength: 200 }), (headerLength, tail) => {
        const data = Uint8Array.of(...bytes.subarray(0, headerLength), ...tail);
        expect(() => decodeStreetGraph(data)).toThrow(FormatError);
      }),
      SEEDED,
    );
  });
});
