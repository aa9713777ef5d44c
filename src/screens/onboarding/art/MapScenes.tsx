import type { ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { MAP_PALETTES, MARKER_COLORS } from '../../../theme/map-palettes.ts';
import { PALETTES, RISK_COLORS, type ColorScheme } from '../../../theme/palettes.ts';
import { usePalette, useScheme } from '../../../theme/usePalette.ts';

const STREETS_PATH =
  'M30 0v360M100 0v360M180 0v360M260 0v360M330 0v360M0 36h360M0 100h360M0 180h360M0 256h360';
const RIVER_PATH = 'M-10 322c70-30 130 20 210-4s110-34 170-20';
const ROUTE_PATH = 'M100 256v-62q0-14 14-14h52q14 0 14-14v-52q0-14 14-14h66';
const { outline, position, destination, hazard, onHazard } = MARKER_COLORS;

export function LocationScene(): ReactElement {
  return (
    <>
      <RouteMap scheme={useScheme()} />
      <Circle cx={100} cy={256} r={56} fill={position} opacity={0.1} />
      <Circle cx={100} cy={256} r={34} fill={position} opacity={0.16} />
    </>
  );
}

export function ThemeScene(): ReactElement {
  return (
    <>
      <Defs>
        <ClipPath id="dark-half">
          <Path d="M110 0h250v360H210z" />
        </ClipPath>
      </Defs>
      <RouteMap scheme="light" />
      <G clipPath="url(#dark-half)">
        <RouteMap scheme="dark" />
      </G>
    </>
  );
}

/** A hazard on the route, which two other riders confirm. */
export function HazardScene(): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <RouteMap scheme={useScheme()} />
      <Circle cx={176} cy={174} r={50} fill={hazard} opacity={0.25} />
      <Circle cx={176} cy={174} r={30} fill={hazard} stroke={outline} strokeWidth={4} />
      <Path d="M176 160l13 23h-26z" fill={onHazard} stroke={onHazard} strokeWidth={5} />
      <Path d="M176 166v8m0 6v.1" stroke={hazard} strokeWidth={3.5} />
      <ConfirmingRider x={92} y={108} />
      <ConfirmingRider x={266} y={236} />
    </G>
  );
}

function ConfirmingRider({ x, y }: { x: number; y: number }): ReactElement {
  const { primary, primaryTint, onPrimary } = usePalette();

  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={26} fill={primaryTint} stroke={outline} strokeWidth={4} />
      <Circle cy={-7} r={7} fill={primary} />
      <Path d="M-13 14a13 11 0 0 1 26 0z" fill={primary} />
      <Circle cx={21} cy={-19} r={11} fill={primary} stroke={outline} strokeWidth={2.5} />
      <Path d="M16-19l4 4 6-7" fill="none" stroke={onPrimary} strokeWidth={2.5} />
    </G>
  );
}

/** A calm route between parks, beside the busy road that it avoids. */
function RouteMap({ scheme }: { scheme: ColorScheme }): ReactElement {
  const { building, park, water, street, routeCasing } = MAP_PALETTES[scheme];

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Rect width={360} height={360} fill={building} />
      <Path d="M100 100h80v80h-80zM30 180h70v76H30zM260 36h70v64h-70z" fill={park} />
      <Path
        d="M124 126h.1M150 138h.1M128 154h.1M54 204h.1M72 222h.1M302 62h.1"
        stroke={RISK_COLORS[1]}
        strokeWidth={18}
        opacity={0.6}
      />
      <Path d={RIVER_PATH} stroke={water} strokeWidth={34} />
      <Path d={STREETS_PATH} stroke={street} strokeWidth={13} />
      <Path
        d="M100 256h146q14 0 14-14V100"
        stroke={RISK_COLORS[3]}
        strokeWidth={5}
        strokeDasharray={[1, 11]}
      />
      <Path d={ROUTE_PATH} stroke={routeCasing} strokeWidth={15} />
      <Path d={ROUTE_PATH} stroke={PALETTES[scheme].primary} strokeWidth={9} />
      <Circle cx={100} cy={256} r={13} fill={position} stroke={outline} strokeWidth={4} />
      <Circle cx={260} cy={100} r={20} fill={destination} stroke={outline} strokeWidth={4} />
      <Path d="M253 110V91h15l-3 5 3 5h-15" fill={outline} stroke={outline} strokeWidth={2.5} />
    </G>
  );
}
