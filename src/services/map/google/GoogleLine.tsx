import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { LINE_CASING_WIDTH, type MapLine } from '../map-adapter.ts';
import { toCoordinate } from './google-geometry.ts';

/** iOS measures dashes in metres, and Android in pixels. */
const DASH_PATTERN = Platform.OS === 'ios' ? [4, 4] : [1, PixelRatio.getPixelSizeForLayoutSize(4)];

interface Props {
  line: MapLine;
  /** At least 1, because every casing lies at 0. */
  zIndex: number;
}

export function GoogleLine({ line, zIndex }: Props): ReactElement {
  const { points, color, width, casingColor, opacity = 1, isDashed } = line;
  const shape = {
    coordinates: points.map(toCoordinate),
    lineCap: 'round',
    lineJoin: 'round',
  } as const;

  return (
    <>
      {casingColor !== undefined && (
        <Polyline
          {...shape}
          strokeColor={applyOpacity(casingColor, opacity)}
          strokeWidth={width + 2 * LINE_CASING_WIDTH}
          zIndex={0}
        />
      )}
      <Polyline
        {...shape}
        strokeColor={applyOpacity(color, opacity)}
        strokeWidth={width}
        lineDashPattern={isDashed ? DASH_PATTERN : undefined}
        zIndex={zIndex}
      />
    </>
  );
}

/** `color` is #RRGGBB. */
function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
