import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { PALETTES } from '../../theme/palettes.ts';

const LANE_PATH = 'M66.7 30.1A26 26 0 1 0 66.7 69.9';

interface Props {
  size: number;
}

/** A lane that curves into a C, around a rider. */
export function Logo({ size }: Props): ReactElement {
  const { primary, onPrimary } = PALETTES.light;
  const lane = { d: LANE_PATH, fill: 'none', strokeLinecap: 'round' } as const;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={primary} />
      <Path {...lane} stroke={onPrimary} strokeWidth={17} />
      <Path {...lane} stroke={primary} strokeWidth={2.4} strokeDasharray={[6, 8]} />
      <Circle cx={76} cy={50} r={6.5} fill={PALETTES.dark.primary} />
    </Svg>
  );
}
