import { describe, expect, it } from 'vitest';

import { createStreet, getPointEast, indexPlaces } from '../testing/place-records.ts';
import { findNearestPlace } from './find-nearest-place.ts';

const index = indexPlaces(
  createStreet('Ohlauer Straße', 0, ['1']),
  createStreet('Planufer', 900, ['8']),
);

describe('findNearestPlace', () => {
  it('returns the address beside the point', () => {
    expect(findNearestPlace([index], getPointEast(1090))).toMatchObject({
      name: 'Planufer 8',
      kind: 'address',
    });
  });

  it('returns the street where no house is close', () => {
    expect(findNearestPlace([index], getPointEast(880))).toMatchObject({
      name: 'Planufer',
      kind: 'street',
    });
  });

  it('returns nothing far from every street', () => {
    expect(findNearestPlace([index], getPointEast(2000))).toBeUndefined();
  });
});
