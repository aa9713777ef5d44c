import { describePrompt } from './describe-prompt.ts';

const left = { maneuver: 'left', wayKind: 'street', streetName: 'Mikonkatu' };
const right = { maneuver: 'right', wayKind: 'cycleway' };
const roundabout = { ...left, maneuver: 'roundabout', exitNumber: 2 };

describe('describePrompt', () => {
  it.each([
    ['Follow Mikonkatu for 1.2 kilometres', { kind: 'follow', step: left, distanceM: 1230 }],
    ['In 150 metres, turn left onto Mikonkatu', { kind: 'early', step: left, distanceM: 143 }],
    ['Turn right onto the bike path', { kind: 'maneuver', steps: [right] }],
    ['At the roundabout, take exit 2 onto Mikonkatu', { kind: 'maneuver', steps: [roundabout] }],
    [
      'Turn left onto Mikonkatu, then turn right, then turn left',
      { kind: 'maneuver', steps: [left, right, left] },
    ],
    ['Your stop is just ahead', { kind: 'maneuver', steps: [{ ...left, maneuver: 'stop' }] }],
    [
      'Get ready to walk your bike for 40 metres',
      { kind: 'stretch', warning: { kind: 'pushed', startM: 100, endM: 140 } },
    ],
  ])('says "%s"', (expected, prompt) => {
    expect(describePrompt(prompt, 'km')).toBe(expected);
  });

  it.each([
    [150, '500 feet'],
    [1609, '1 mile'],
  ])('says %i m as "%s" to a rider who uses miles', (distanceM, expected) => {
    expect(describePrompt({ kind: 'follow', step: left, distanceM }, 'mi')).toBe(
      `Follow Mikonkatu for ${expected}`,
    );
  });
});
