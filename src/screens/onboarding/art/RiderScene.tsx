import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MAP_PALETTES } from '../../../theme/map-palettes.ts';
import { PALETTES, RISK_COLORS } from '../../../theme/palettes.ts';
import { usePalette, useScheme } from '../../../theme/usePalette.ts';

const [TEAL, GREEN, YELLOW, ORANGE] = RISK_COLORS;
const SKIN_COLOR = PALETTES.dark.accent;

const SKYLINE_PATH =
  'M0 290V150h38v-34h44v58h26v-40l24-22 24 22v52h30v-86h40v64h28v-26h46v42h24v-58h36v168z';
const WINDOWS_PATH =
  'M52 132v60M68 132v60M124 142v40M140 142v40M198 116v60M214 116v60M268 154v40M286 154v40';

/** A rider on a cycle lane, in front of trees and a skyline. */
export function RiderScene(): ReactElement {
  const { primary, primaryTint, text } = usePalette();
  const cloudColor = MAP_PALETTES[useScheme()].majorStreet;

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Rect width={360} height={360} fill={primaryTint} />
      <Circle cx={278} cy={76} r={24} fill={YELLOW} />
      <Path d="M58 72h56M80 58h22M232 94h44" stroke={cloudColor} strokeWidth={16} />
      <Path d={SKYLINE_PATH} fill={primary} opacity={0.14} />
      <Path d={WINDOWS_PATH} stroke={primaryTint} strokeWidth={7} strokeDasharray={[4, 14]} />
      <Tree x={52} radius={34} color={GREEN} />
      <Tree x={14} radius={24} color={TEAL} />
      <Tree x={316} radius={30} color={GREEN} />
      <Rect y={286} width={360} height={74} fill={PALETTES.light.primary} />
      <Path
        d="M8 316h360"
        stroke={PALETTES.light.surface}
        strokeWidth={4}
        strokeDasharray={[22, 20]}
      />

      <G fill="none">
        <Path d="M160 196l14 34-10 20h10" stroke={text} strokeWidth={11} opacity={0.55} />
        <Circle cx={128} cy={254} r={32} stroke={text} strokeWidth={5} />
        <Circle cx={236} cy={254} r={32} stroke={text} strokeWidth={5} />
        <Path
          d="M128 254l34-40h58l-46 42zM174 256l-15-52M236 254l-22-58h12"
          stroke={primary}
          strokeWidth={6}
        />
        <Path d="M158 194l34 26-8 42h11" stroke={text} strokeWidth={12} />
        <Path d="M160 186l18-38" stroke={ORANGE} strokeWidth={26} />
        <Path d="M198 180l20 14" stroke={SKIN_COLOR} strokeWidth={8} />
        <Path d="M181 150l17 30" stroke={PALETTES.light.accent} strokeWidth={10} />
      </G>
      <Circle cx={190} cy={121} r={13} fill={SKIN_COLOR} />
      <Path d="M173 121a17 17 0 0 1 33-8l5 3z" fill={primary} />
    </G>
  );
}

function Tree({ x, radius, color }: { x: number; radius: number; color: string }): ReactElement {
  const crownY = 262 - radius;

  return (
    <>
      <Circle cx={x} cy={crownY} r={radius} fill={color} />
      <Path
        d={`M${x} 288V${crownY}m0 20l11-11`}
        fill="none"
        stroke={PALETTES.light.primary}
        strokeWidth={4}
      />
    </>
  );
}
