import { describe, expect, it } from 'vitest';

import { createGridTrack } from '../testing/timed-tracks.ts';
import { createOutline } from './outline.ts';

describe('createOutline', () => {
  it('bounds the point count of a long ride', () => {
    const [line] = createOutline([createGridTrack('0,0 100000,0')]);

    expect(line.length).toBeLessThanOrEqual(122);
  });

  it('keeps only coordinates', () => {
    const [line] = createOutline([createGridTrack('0,0 1000,0')]);

    expect(new Set(line.flatMap(Object.keys))).toEqual(new Set(['lat', 'lng']));
  });

  it('drops a part too short to draw', () => {
    const parts = [createGridTrack('0,0 1000,0'), createGridTrack('0,100 5,100')];

    expect(createOutline(parts)).toHaveLength(1);
  });
});
