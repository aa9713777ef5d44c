import seedrandom from 'seedrandom';
import { describe, expect, it } from 'vitest';

import { getEastM, planTestRoute, type TestMap } from '../../../test/test-maps.ts';

const STREET = 'highway=residential name=Street';
const STRAIGHT_STREET = { '0,0 3000,0': STREET };

function planOverTerrain(ways: TestMap['ways'], getHeightM: (eastM: number) => number | undefined) {
  const map: TestMap = { ways, elevation: (point) => getHeightM(Math.round(getEastM(point))) };
  return planTestRoute(map, '0,0 3000,0');
}

/** The middle kilometre is two ways with different names, which are not merged. */
function createStreetWith(structureTags: string) {
  return {
    '0,0 1000,0': STREET,
    '1000,0 1500,0': `${STREET} ${structureTags}`,
    '1500,0 2000,0': `${STREET} ${structureTags} name=Other`,
    '2000,0 3000,0': STREET,
  };
}

describe('elevation along a route', () => {
  it('climbs only the difference between the portals of a tunnel', () => {
    const route = planOverTerrain(createStreetWith('tunnel=yes'), (eastM) => {
      if (eastM <= 1000) return 100;
      return eastM < 2000 ? 180 : 102;
    });
    expect(route).toMatchObject({ climbM: 2, descentM: 0 });
  });

  it('stays level on a bridge over a valley', () => {
    const getHeightM = (eastM: number) => (eastM > 1000 && eastM < 2000 ? 0 : 20);
    expect(planOverTerrain(createStreetWith('bridge=yes'), getHeightM).climbM).toBe(0);
  });

  it.each(['a', 'b', 'c'])('finds no climb in ±4 m of noise on a 5%% descent (seed %s)', (seed) => {
    const route = planOverTerrain(STRAIGHT_STREET, (eastM) => {
      const noiseM = seedrandom(`${seed}${Math.round(eastM / 30)}.`)() < 0.5 ? -4 : 4;
      return 200 - 0.05 * eastM + noiseM;
    });
    expect(route.climbM).toBeLessThanOrEqual(1);
    expect(route.descentM).toBeGreaterThan(135);
  });

  it('finds no steep gradient at a 4 m spike on a level road', () => {
    const route = planOverTerrain(STRAIGHT_STREET, (eastM) =>
      Math.abs(eastM - 1500) <= 15 ? 14 : 10,
    );
    expect(route.maxGradientPct).toBeLessThan(1.5);
  });

  it('keeps a real hill between two distant map nodes', () => {
    const route = planOverTerrain(
      STRAIGHT_STREET,
      (eastM) => 50 * Math.sin((eastM / 3000) * Math.PI) ** 2,
    );
    expect(route.climbM).toBeGreaterThanOrEqual(48);
  });

  it('interpolates across a void', () => {
    const route = planOverTerrain(STRAIGHT_STREET, (eastM) =>
      Math.abs(eastM - 1500) < 300 ? undefined : 80,
    );
    expect(new Set(route.elevationProfile.map(({ elevM }) => elevM))).toEqual(new Set([80]));
  });
});
