import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Badge } from '../../api/profile/profile-queries.ts';
import { TONES, type Tone } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';

// Frames are centred on the origin of a 64-unit square; glyphs fill a 24-unit square.
const HEXAGON =
  'M-4-29.7a8 8 0 0 1 8 0l19.7 11.4a8 8 0 0 1 4 6.9v22.8a8 8 0 0 1-4 6.9L4 29.7a8 8 0 0 1-8 0l-19.7-11.4a8 8 0 0 1-4-6.9v-22.8a8 8 0 0 1 4-6.9Z';
const SHIELD = 'M0-30c8 4 17 6 26 6v21c0 16-11 27-26 33-15-6-26-17-26-33v-21c9 0 18-2 26-6Z';

const BICYCLE =
  'M1 15a4 4 0 1 0 8 0 4 4 0 1 0-8 0M15 15a4 4 0 1 0 8 0 4 4 0 1 0-8 0M5 15l4-6.5h7.5L12 15 8.5 6M7 6h3M19 15l-3.5-10H18';
const FLAME =
  'M12.5 2.5c0 4 6 6.5 6 12a6.5 6.5 0 0 1-13 0c0-2.5 1-4 2.5-5.5 0 1.5 1 2.5 2 2.5-.5-3.5 0-6.5 2.5-9Z';
const ROAD = 'M4 20h11.5a3.5 3.5 0 0 0 0-7h-7a3.5 3.5 0 0 1 0-7H19M16 3l3 3-3 3';
const WARNING_SIGN = 'M12 3 2.5 19h19ZM12 9.5V13M12 16v.1';
const LEAF = 'M6.5 17.5C2 10 9 3.5 20 4c.5 11-6 18-13.5 13.5ZM4 20l10-10';
const MOUNTAIN = 'M2 19 9.5 5l4.5 8.5 3-4L22 19Z';

const DESIGNS: Record<Badge['code'], { frame: string; glyph: string; tone: Tone }> = {
  'first-ride': { frame: HEXAGON, glyph: BICYCLE, tone: 'primary' },
  'streak-7': { frame: HEXAGON, glyph: FLAME, tone: 'accent' },
  'distance-100': { frame: HEXAGON, glyph: ROAD, tone: 'primary' },
  'hazards-10': { frame: HEXAGON, glyph: WARNING_SIGN, tone: 'warning' },
  'calm-10': { frame: HEXAGON, glyph: LEAF, tone: 'primary' },
  'climb-1000': { frame: HEXAGON, glyph: MOUNTAIN, tone: 'accent' },
  'rides-50': { frame: SHIELD, glyph: BICYCLE, tone: 'warning' },
  'streak-30': { frame: SHIELD, glyph: FLAME, tone: 'danger' },
  'distance-1000': { frame: SHIELD, glyph: ROAD, tone: 'warning' },
};

interface Props {
  badge: Badge;
  size: number;
}

/** A medal in colour, or in grey while the badge is locked. */
export function BadgeArt({ badge, size }: Props): ReactElement {
  const palette = usePalette();
  const { frame, glyph, tone } = DESIGNS[badge.code];
  const fillColor = badge.earnedAt ? palette[TONES[tone].content] : palette.inset;
  const lineColor = badge.earnedAt ? palette[TONES[tone].fill] : palette.borderStrong;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-32 -32 64 64">
      <Path d={frame} fill={fillColor} />
      <G fill="none" stroke={lineColor} strokeLinecap="round" strokeLinejoin="round">
        <Path d={frame} transform="scale(0.85)" strokeWidth={1.5} opacity={0.4} />
        <Path d={glyph} transform="scale(1.25) translate(-12 -12)" strokeWidth={1.75} />
      </G>
    </Svg>
  );
}
