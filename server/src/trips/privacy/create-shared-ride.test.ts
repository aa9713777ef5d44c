import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  measureBearing,
  measureDistanceM,
  measureTurnAngle,
} from '../../../../core/geo/distance.ts';
import { createGridTrack } from '../../../../core/testing/timed-tracks.ts';
import type { TrackPoint } from '../../../../core/track/track-point.ts';
import { createSharedRide } from './create-shared-ride.ts';
import { createHiddenZones } from './hidden-zones.ts';

const FIGURES = {
  localDate: '2026-05-04',
  mode: null,
  distanceM: 3037,
  durationS: 611,
  climbM: 14,
  safetyScore: 84,
};

function shareTrack(track: TrackPoint[], zoneSecret = 'secret') {
  return createSharedRide({ ...FIGURES, track }, zoneSecret);
}

describe('createSharedRide', () => {
  it.each([
    ['a straight ride', createGridTrack('0,0 3000,0')],
    ['a ride that passes its start again', createGridTrack('0,0 1000,0 -1000,50 -1000,3000')],
    [
      'one long step across the start',
      createGridTrack('0,0 2000,0 -1000,0 -6000,0', { spacingM: 1600 }),
    ],
  ])('hides 200 to 500 m around both ends of %s', (_, track) => {
    fc.assert(
      fc.property(fc.uuid(), (zoneSecret) => {
        const points = shareTrack(track, zoneSecret).outline.flat();

        for (const endpoint of [track[0], track[track.length - 1]]) {
          const hiddenM = Math.min(...points.map((point) => measureDistanceM(endpoint, point)));
          expect(hiddenM).toBeGreaterThanOrEqual(200);
          expect(hiddenM).toBeLessThanOrEqual(500);
        }
      }),
    );
  });

  it('breaks the outline where the ride crosses a hidden zone', () => {
    const { outline } = shareTrack(createGridTrack('0,0 1000,0 -3000,0'));

    expect(outline).toHaveLength(2);
  });

  it('shares a wholly hidden ride as statistics only', () => {
    const ride = shareTrack(createGridTrack('0,0 400,0'));

    expect(ride).toMatchObject({ outline: [], safetyScore: 84 });
  });

  it('rounds the distance and the duration', () => {
    const ride = shareTrack(createGridTrack('0,0 3037,0'));

    expect(ride).toMatchObject({ distanceM: 3000, durationS: 600 });
  });
});

describe('createHiddenZones', () => {
  const track = createGridTrack('0,0 3000,0');

  it('puts the same zone over a door, whichever way the rider leaves or arrives', () => {
    const [startZone] = createHiddenZones(track, 'secret');
    const [, endZone] = createHiddenZones(createGridTrack('0,2000 0,0'), 'secret');

    expect(endZone).toEqual(startZone);
  });

  it('never centres a zone on the door', () => {
    fc.assert(
      fc.property(fc.uuid(), (zoneSecret) => {
        const [{ center }] = createHiddenZones(track, zoneSecret);

        expect(measureDistanceM(center, track[0])).toBeGreaterThan(39);
      }),
    );
  });

  it('barely moves a zone when GPS error moves the start', () => {
    fc.assert(
      fc.property(fc.uuid(), (zoneSecret) => {
        const [first, second] = createHiddenZones(createGridTrack('0,0 20,20'), zoneSecret);

        expect(measureDistanceM(first.center, second.center)).toBeLessThan(45);
      }),
    );
  });

  it('does not reveal the offset at one end through the offset at the other', () => {
    const [startBearing, endBearing] = createHiddenZones(track, 'secret').map(({ center }, index) =>
      measureBearing(index === 0 ? track[0] : track[track.length - 1], center),
    );

    expect(Math.abs(measureTurnAngle(startBearing, endBearing))).toBeGreaterThan(10);
  });

  it('gives two riders different zones', () => {
    expect(createHiddenZones(track, 'first')).not.toEqual(createHiddenZones(track, 'second'));
  });
});
