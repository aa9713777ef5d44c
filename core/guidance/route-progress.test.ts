import { describe, expect, it } from 'vitest';

import { measureDistanceM } from '../geo/distance.ts';
import { createGridRoute } from '../testing/guided-rides.ts';
import { toGridPoint } from '../testing/street-networks.ts';
import { getRiderPose, getRouteProgress } from './route-progress.ts';

const route = createGridRoute('0,0 0,500 500,500 500,1000', { maneuvers: ['right', 'stop'] });
const createPosition = (progressM) => ({ status: 'on-route', progressM, peakProgressM: progressM });

describe('getRouteProgress', () => {
  it('gives the next maneuver and the one after it', () => {
    expect(getRouteProgress(route, createPosition(380))).toMatchObject({
      nextStep: { maneuver: 'right' },
      nextStepDistanceM: 120,
      followingStep: { maneuver: 'stop' },
    });
  });

  it('keeps a maneuver until the rider is through the junction', () => {
    expect(getRouteProgress(route, createPosition(504)).nextStep.maneuver).toBe('right');
  });

  it('gives the distance and time left', () => {
    expect(getRouteProgress(route, createPosition(250))).toMatchObject({
      remainingM: expect.closeTo(1250, 0),
      remainingS: 250,
    });
  });

  it.each([
    [900, 1],
    [980, 0],
  ])('at %i m, counts %i unvisited stops of one at 1000 m', (progressM, expected) => {
    expect(getRouteProgress(route, createPosition(progressM)).unvisitedStopCount).toBe(expected);
  });
});

describe('getRiderPose', () => {
  it.each([
    [10, 0],
    [35, 35],
  ])('draws a rider who is %i m from the line %i m from it', (eastM, expectedM) => {
    const pose = getRiderPose(route, createPosition(100), { fix: toGridPoint([eastM, 100]) });

    expect(measureDistanceM(pose.position, toGridPoint([0, 100]))).toBeCloseTo(expectedM, 0);
  });

  it('faces along the route before the rider moves', () => {
    const pose = getRiderPose(route, createPosition(600), { fix: toGridPoint([100, 500]) });

    expect(pose.heading).toBeCloseTo(90, 0);
  });
});
