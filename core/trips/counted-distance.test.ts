import { describe, expect, it } from 'vitest';

import { createGridTrack } from '../testing/timed-tracks.ts';
import { measureCountedDistanceM } from './counted-distance.ts';

describe('measureCountedDistanceM', () => {
  it('counts a fast ride at 40 km/h in full', () => {
    const track = createGridTrack('0,0 2000,0', { speedMps: 40 / 3.6 });

    expect(measureCountedDistanceM(track)).toBe(2000);
  });

  it('leaves out a train ride between two cycled parts', () => {
    const track = [
      ...createGridTrack('0,0 1000,0', { startTime: 0 }),
      ...createGridTrack('1000,0 6000,0', { startTime: 200_000, speedMps: 25 }),
      ...createGridTrack('6000,0 7000,0', { startTime: 400_000 }),
    ];

    expect(measureCountedDistanceM(track)).toBe(2000);
  });

  it('does not mistake one early timestamp for motor speed', () => {
    const track = createGridTrack('0,0 1000,0');
    track[9].t -= 4000;

    expect(measureCountedDistanceM(track)).toBe(1000);
  });

  it('leaves out the part ridden during an excluded range', () => {
    const track = createGridTrack('0,0 2000,0', { startTime: 0 });

    expect(measureCountedDistanceM(track, [{ startTime: 300_000, endTime: 900_000 }])).toBe(1500);
  });
});
