import { createFakeRoute } from '../../../test/fakes/fake-router.ts';
import { RISK_COLORS } from '../../theme/palettes.ts';
import { createRouteLines } from './route-lines.ts';

const route = createFakeRoute({
  stretches: [
    { startM: 0, endM: 400, riskBand: 4, isPushed: false },
    { startM: 400, endM: 3000, riskBand: 0, isPushed: true },
  ],
});
const [, busyLine, pushedLine] = createRouteLines(route, 'light');

describe('createRouteLines', () => {
  it('colours each stretch by its risk band', () => {
    expect([busyLine.color, pushedLine.color]).toEqual([RISK_COLORS[4], RISK_COLORS[0]]);
  });

  it('leaves no gap between stretches', () => {
    expect(busyLine.points.at(-1)).toEqual(pushedLine.points[0]);
  });

  it('dashes only a pushed stretch', () => {
    expect([busyLine.isDashed, pushedLine.isDashed]).toEqual([false, true]);
  });
});
