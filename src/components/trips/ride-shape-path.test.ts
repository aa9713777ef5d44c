import { parsePath, toGridPoint } from '../../../core/testing/street-networks.ts';
import { createRideShapePath } from './ride-shape-path.ts';

it('draws a ride north up, centred and in proportion', () => {
  const outline = [parsePath('0,0 2000,0 2000,1000').map(toGridPoint)];

  expect(createRideShapePath(outline, 100, 100)).toBe('M-50.0,25.0L50.0,25.0L50.0,-25.0');
});
