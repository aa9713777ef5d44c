import type { ActiveRide } from '../../store/ride/ride-slice.ts';
import { describeRide } from './describe-ride.ts';

it('shows the distance and the time without a speed after arrival', () => {
  const ride = {
    progress: { status: 'arrived' },
    track: [{ t: 0 }],
    fixTime: 180_000,
    distanceM: 900,
    speedMps: 0,
  } as ActiveRide;

  expect(describeRide(ride, 'km', 180_000)).toEqual({ headline: '900 m', details: ['3 min'] });
});
