import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createGridFixes } from '../testing/guided-rides.ts';
import { createFixes } from '../testing/location-fixes.ts';
import { toGridPoint } from '../testing/street-networks.ts';
import { measureTrack } from './measure-track.ts';
import { filterTrack } from './track-recorder.ts';

/** 420 m in 60 s. Every third fix is far enough from the last point to be recorded. */
const RIDE = createGridFixes('0,0 0,420', 7);

const measureFixesM = (fixes) => measureTrack(filterTrack(fixes)).distanceM;
const replaceFix = (index, fields) => RIDE.with(index, { ...RIDE[index], ...fields });

describe('track recording', () => {
  it('keeps the length of a clean ride', () => {
    expect(measureFixesM(RIDE)).toBeCloseTo(420, 0);
  });

  it('drops a fix whose accuracy is worse than 30 m', () => {
    const fixes = replaceFix(30, { ...toGridPoint([30, 210]), accuracyM: 31 });

    expect(filterTrack(fixes).map(({ t }) => t)).not.toContain(RIDE[30].t);
  });

  it('drops a 500 m jump that claims 5 m accuracy', () => {
    expect(measureFixesM(replaceFix(31, toGridPoint([500, 217])))).toBeCloseTo(420, 0);
  });

  it('drops a first fix that lies far from the rest', () => {
    expect(filterTrack(replaceFix(0, toGridPoint([900, 0])))[0].t).toBe(RIDE[1].t);
  });

  it('drops a fix that is older than the last one', () => {
    expect(filterTrack([...RIDE, RIDE[10]])).toEqual(filterTrack(RIDE));
  });

  it('records nothing while 600 fixes wander within 8 m', () => {
    const points = range(600).map((index) =>
      toGridPoint([8 * Math.sin(index), 8 * Math.cos(index)]),
    );
    const fixes = createFixes(points).map((fix) => ({ ...fix, accuracyM: 10 }));

    expect(filterTrack(fixes)).toEqual([]);
  });

  it('leaves a recorded track unchanged', () => {
    const track = filterTrack(createGridFixes('0,0 0,300 170,300 170,90'));

    expect(filterTrack(track)).toEqual(track);
  });
});
