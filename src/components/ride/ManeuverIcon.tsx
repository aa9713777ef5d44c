import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Maneuver } from '../../../core/routing/route.ts';

const STRAIGHT = 'M12 21V4M7 9l5-5 5 5';

/** Strokes in a 24 × 24 box. */
const PATHS: Record<Maneuver, string> = {
  depart: STRAIGHT,
  continue: STRAIGHT,
  'slight-left': 'M16 21v-6a5 5 0 0 0-1.5-3.5L7 4M7 11V4h7',
  left: 'M19 21v-7a5 5 0 0 0-5-5H4M9 4L4 9l5 5',
  'sharp-left': 'M19 21V7a3 3 0 0 0-5.1-2.1L4 15M4 8v7h7',
  'slight-right': 'M8 21v-6a5 5 0 0 1 1.5-3.5L17 4M17 11V4h-7',
  right: 'M5 21v-7a5 5 0 0 1 5-5h10M15 4l5 5-5 5',
  'sharp-right': 'M5 21V7a3 3 0 0 1 5.1-2.1L20 15M20 8v7h-7',
  'keep-left': 'M12 21v-7a6 6 0 0 0-1.8-4.2L4.5 4M4.5 10V4h6',
  'keep-right': 'M12 21v-7a6 6 0 0 1 1.8-4.2L19.5 4M19.5 10V4h-6',
  'u-turn': 'M19 21V9a5.5 5.5 0 0 0-11 0v9M3 13l5 5 5-5',
  roundabout: 'M9 22v-4a5 5 0 1 1 .01 0M12.6 9.4L19 3M19 9V3h-6',
  stop: 'M12 21s-7-6-7-11a7 7 0 0 1 14 0c0 5-7 11-7 11zM12 10h.01',
  arrive: 'M6 21V4h13l-3 4.5 3 4.5H6',
};

/** The branch of a fork that the rider does not take. */
const UNUSED_BRANCHES: Partial<Record<Maneuver, string>> = {
  'keep-left': 'M12 14a6 6 0 0 1 1.8-4.2L19.5 4',
  'keep-right': 'M12 14a6 6 0 0 0-1.8-4.2L4.5 4',
};

interface Props {
  maneuver: Maneuver;
  size: number;
  color: string;
}

export function ManeuverIcon({ maneuver, size, color }: Props): ReactElement {
  const unusedBranch = UNUSED_BRANCHES[maneuver];

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {unusedBranch && <Path d={unusedBranch} opacity={0.35} />}
      <Path d={PATHS[maneuver]} />
    </Svg>
  );
}
