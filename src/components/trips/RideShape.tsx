import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { createRideShapePath } from './ride-shape-path.ts';

const SIZES = {
  thumbnail: { width: 68, height: 68, margin: 10, strokeWidth: 2.25 },
  banner: { width: 240, height: 148, margin: 16, strokeWidth: 3.5 },
};

interface Props {
  outline: readonly LatLng[][];
  size: keyof typeof SIZES;
}

/** A decorative drawing of a ride, without a map. */
export function RideShape({ outline, size }: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const { width, height, margin, strokeWidth } = SIZES[size];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        {outline.length > 0 && (
          <Path
            d={createRideShapePath(outline, width - 2 * margin, height - 2 * margin)}
            fill="none"
            stroke={palette.primary}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: {
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.primaryTint,
  },
}));
