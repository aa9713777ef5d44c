import { describe, expect, it } from 'vitest';

import { createGridFixes, parseGridPoints } from '../testing/guided-rides.ts';
import { createFixes, samplePath } from '../testing/location-fixes.ts';
import { updateMotion } from './motion.ts';

const getMotion = (fixes) => fixes.reduce(updateMotion, undefined);

describe('updateMotion', () => {
  it('prefers the speed and heading of the device', () => {
    const fixes = createGridFixes('0,0 50,0').map((fix) => ({ ...fix, speedMps: 7, heading: 80 }));

    expect(getMotion(fixes)).toMatchObject({ speedMps: 7, heading: 80 });
  });

  it('derives them from positions where the device reports none', () => {
    expect(getMotion(createGridFixes('0,0 50,0'))).toMatchObject({
      speedMps: expect.closeTo(5, 1),
      heading: expect.closeTo(90, 0),
    });
  });

  it('keeps the heading at a standstill', () => {
    const jitter = parseGridPoints('50,3 47,0 50,-3 53,0 50,3 47,0 50,-3');
    const fixes = createFixes([...samplePath(parseGridPoints('0,0 50,0')), ...jitter]);

    expect(getMotion(fixes)).toMatchObject({ speedMps: 0, heading: expect.closeTo(90, 0) });
  });
});
