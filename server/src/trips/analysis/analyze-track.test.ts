import { describe, expect, it } from 'vitest';

import { createTestGraph } from '../../../../core/testing/street-networks.ts';
import { createGridTrack, type TrackTiming } from '../../../../core/testing/timed-tracks.ts';
import { analyzeTrack } from './analyze-track.ts';

const graph = createTestGraph([
  { path: '0,0 1500,0', name: 'Park Path', risk: 0.1, elevationsM: [10, 40] },
  { path: '1500,0 2000,0', name: 'Main Road', risk: 0.9, elevationsM: [40, 30] },
  { path: '1500,0 1500,500', name: 'Side Street', elevationsM: [40, 40] },
]);

function analyzePath(path: string, timing?: TrackTiming) {
  return analyzeTrack(createGridTrack(path, timing), () => graph);
}

describe('analyzeTrack', () => {
  it('weights the safety score by the length ridden on each street', async () => {
    expect((await analyzePath('0,3 2000,3')).safetyScore).toBe(70);
  });

  it('takes climb and descent from the terrain', async () => {
    const { elevation } = await analyzePath('0,0 2000,0');

    expect(elevation).toMatchObject({ climbM: 30, descentM: 10 });
  });

  it('splits the ride where the risk band changes', async () => {
    const { stretches } = await analyzePath('0,0 2000,0');

    expect(stretches).toMatchObject([
      { startM: 0, riskBand: 0 },
      { endM: 2000, riskBand: 4 },
    ]);
  });

  it('lists the streets ridden, and not the street passed', async () => {
    const { streets } = await analyzePath('0,0 2000,0');

    expect(streets.map(({ name }) => name)).toEqual(['Park Path', 'Main Road']);
  });

  it('gives no score to a ride that is mostly off the known streets', async () => {
    expect(await analyzePath('0,0 500,0 500,-2000')).toMatchObject({
      safetyScore: null,
      elevation: null,
    });
  });

  it('matches no street at motor speed', async () => {
    expect((await analyzePath('0,0 2000,0', { speedMps: 20 })).streets).toEqual([]);
  });

  it('reports no elevation in a region without terrain data', async () => {
    const levelGraph = createTestGraph([{ path: '0,0 1000,0' }]);

    const { elevation } = await analyzeTrack(createGridTrack('0,0 1000,0'), () => levelGraph);

    expect(elevation).toBeNull();
  });
});
