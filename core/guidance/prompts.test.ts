import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createGridFixes, createGridRoute, replayFixes } from '../testing/guided-rides.ts';
import { createFixes } from '../testing/location-fixes.ts';
import { toGridPoint } from '../testing/street-networks.ts';
import { isPromptCurrent } from './prompts.ts';

const ONE_TURN = '0,0 0,1000 200,1000';

function listPrompts(path, { fixes = createGridFixes(path), ...routeOptions } = {}) {
  return replayFixes(createGridRoute(path, routeOptions), fixes).flatMap(({ prompts, position }) =>
    prompts.map((prompt) => ({ ...prompt, progressM: Math.round(position.progressM) })),
  );
}

const listPromptsOfKind = (kind, path, options) =>
  listPrompts(path, options).filter((prompt) => prompt.kind === kind);
const listManeuverOffsets = (path, options) =>
  listPromptsOfKind('maneuver', path, options).map(({ steps }) =>
    steps.map(({ startM }) => startM),
  );
const createStretch = (startM, endM, fields) => ({
  startM,
  endM,
  riskBand: 3,
  isPushed: false,
  ...fields,
});

describe('maneuver prompts', () => {
  it('gives an early prompt only after a long way', () => {
    expect(listPrompts(ONE_TURN).map(({ kind }) => kind)).toEqual([
      'follow',
      'early',
      'maneuver',
      'maneuver',
      'status',
    ]);
  });

  it('opens with the first turn when it is near', () => {
    expect(listPrompts('0,0 0,120 200,120')[0]).toMatchObject({ kind: 'early', distanceM: 120 });
  });

  it('prompts a faster rider farther from the turn', () => {
    const [slowPrompt, fastPrompt] = [4, 8].map(
      (speedMps) =>
        listPromptsOfKind('maneuver', ONE_TURN, { fixes: createGridFixes(ONE_TURN, speedMps) })[0],
    );

    expect(slowPrompt.progressM - fastPrompt.progressM).toBeGreaterThanOrEqual(20);
  });

  it('merges three turns that are 20 m apart', () => {
    const path = '0,0 0,300 20,300 20,320 300,320';

    const offsetsM = listManeuverOffsets(path, { fixes: createGridFixes(path, 6) });

    expect(offsetsM).toEqual([[300, 320, 340], [620]]);
  });

  it('announces a fifth close turn together with those still before it', () => {
    const path = '0,0 0,300 20,300 20,320 40,320 40,340 300,340';

    expect(listManeuverOffsets(path).slice(0, 2)).toEqual([
      [300, 320, 340, 360],
      [340, 360, 380],
    ]);
  });

  it('announces the exit of a spiral ramp at its entry', () => {
    const { steps, ...route } = createGridRoute('0,0 0,300 20,300 20,320 -10,320 -10,300 -300,300');
    const exit = steps.at(-2);

    const guidances = replayFixes(
      { ...route, steps: [steps[0], exit, steps.at(-1)] },
      createGridFixes('0,0 0,300'),
    );

    expect(guidances.flatMap(({ prompts }) => prompts).at(-1).steps).toEqual([exit]);
  });

  it('repeats a turn for a rider who went back past it', () => {
    const fixes = createGridFixes('0,0 0,990 0,800 0,990');

    expect(listManeuverOffsets(ONE_TURN, { fixes })).toEqual([[1000], [1000]]);
  });
});

describe('status prompts', () => {
  it('asks once to head to the route', () => {
    const fixes = createFixes(range(120).map(() => toGridPoint([50, 0])));

    expect(listPrompts(ONE_TURN, { fixes })).toMatchObject([{ status: 'approaching' }]);
  });

  it('announces the wrong direction once', () => {
    const fixes = createGridFixes('0,0 0,500 0,200');

    expect(listPromptsOfKind('status', ONE_TURN, { fixes })).toMatchObject([
      { status: 'wrong-direction' },
    ]);
  });
});

describe('stretch prompts', () => {
  const listWarnings = (...stretches) => listPromptsOfKind('stretch', ONE_TURN, { stretches });

  it('warns before a busy stretch', () => {
    expect(listWarnings(createStretch(402, 600))).toMatchObject([
      { progressM: 325, warning: { kind: 'busy' } },
    ]);
  });

  it('warns before a section to push', () => {
    expect(listWarnings(createStretch(400, 420, { riskBand: 0, isPushed: true }))).toMatchObject([
      { warning: { kind: 'pushed' } },
    ]);
  });

  it('gives one warning for busy stretches with a short gap', () => {
    expect(listWarnings(createStretch(400, 500), createStretch(530, 600))).toMatchObject([
      { warning: { startM: 400, endM: 600 } },
    ]);
  });

  it('is silent about a few busy metres', () => {
    expect(listWarnings(createStretch(400, 420))).toEqual([]);
  });
});

describe('isPromptCurrent', () => {
  it.each([
    ['on-route', 990, true],
    ['on-route', 1020, false],
    ['off-route', 990, false],
  ])('for a turn at 1000 m, %s at %i m gives %s', (status, progressM, expected) => {
    const [prompt] = listPromptsOfKind('maneuver', ONE_TURN);

    expect(isPromptCurrent(prompt, { status, progressM })).toBe(expected);
  });
});
