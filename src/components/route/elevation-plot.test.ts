import { createElevationPlot } from './elevation-plot.ts';

const HEIGHT = 100;

function plotClimb(climbM, lengthM = 1000) {
  return createElevationPlot(
    [
      { distM: 0, elevM: 30 },
      { distM: lengthM, elevM: 30 + climbM },
    ],
    300,
    HEIGHT,
  );
}

describe('createElevationPlot', () => {
  it('draws a one-metre rise as nearly level', () => {
    const { getPoint } = plotClimb(1);

    expect(getPoint(0).y - getPoint(1000).y).toBeLessThan(HEIGHT / 20);
  });

  it('fits a long climb inside the plot', () => {
    expect(plotClimb(400).linePath).toBe('M0.0 80.0L300.0 20.0');
  });

  it('draws a route without length or climb', () => {
    expect(plotClimb(0, 0).areaPath).not.toContain('NaN');
  });
});
