import { describe, expect, it } from 'vitest';

import { measurePolyline } from '../geo/polyline.ts';
import { parsePath, toGridPoint } from '../testing/street-networks.ts';
import { findDuplicateHazard, locateHazardsOnLine } from './locate-hazards.ts';

const parsePoints = (path: string) => parsePath(path).map(toGridPoint);

describe('locateHazardsOnLine', () => {
  function listDistances(route: string, hazards: string, progressM: number) {
    const line = measurePolyline(parsePoints(route));
    return locateHazardsOnLine(parsePoints(hazards), line, progressM).map(({ distanceM }) =>
      Math.round(distanceM),
    );
  }

  it('measures along the route, around a corner', () => {
    expect(listDistances('0,0 0,100 200,100', '100,100', 10)).toEqual([190]);
  });

  it('includes a hazard 19 m to the side', () => {
    expect(listDistances('0,0 0,500', '19,100', 0)).toEqual([100]);
  });

  it('excludes a hazard 21 m to the side', () => {
    expect(listDistances('0,0 0,500', '21,100', 0)).toEqual([]);
  });

  it('gives a passed hazard a negative distance', () => {
    expect(listDistances('0,0 0,500', '0,190', 200)).toEqual([-10]);
  });

  it('orders hazards as the rider meets them', () => {
    expect(listDistances('0,0 0,500', '0,120 0,40', 0)).toEqual([40, 120]);
  });

  it('uses the current pass of a street that the route rides twice', () => {
    expect(listDistances('0,0 1000,0 0,0', '300,0', 1600)).toEqual([100]);
  });
});

describe('findDuplicateHazard', () => {
  const createHazard = (type: string, eastM: number) => ({ type, ...toGridPoint([eastM, 0]) });
  const report = createHazard('pothole', 0);

  it('returns the nearest hazard of the same type', () => {
    const hazards = [createHazard('pothole', 19), createHazard('pothole', 5)];
    expect(findDuplicateHazard(hazards, report)).toBe(hazards[1]);
  });

  it('ignores another type', () => {
    expect(findDuplicateHazard([createHazard('glass', 0)], report)).toBeUndefined();
  });

  it('ignores a hazard more than 20 m away', () => {
    expect(findDuplicateHazard([createHazard('pothole', 21)], report)).toBeUndefined();
  });
});
