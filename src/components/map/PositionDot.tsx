import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { MARKER_COLORS } from '../../theme/map-palettes.ts';

/** Marks the rider's position, or the start of a route. */
export function PositionDot(): ReactElement {
  const { position, outline } = MARKER_COLORS;
  return (
    <Svg width={40} height={40}>
      <Circle cx={20} cy={20} r={20} fill={position} opacity={0.18} />
      <Circle cx={20} cy={20} r={9} fill={position} stroke={outline} strokeWidth={3} />
    </Svg>
  );
}
