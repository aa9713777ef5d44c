import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computeBoundingBox } from '../../../core/geo/bounding-box.ts';
import type { Trip } from '../../api/trips/trip.ts';
import { CityMap } from '../../components/map/CityMap.tsx';
import {
  createDestinationMarker,
  createOriginMarker,
} from '../../components/route/route-markers.tsx';
import type { MapMarker } from '../../services/map/map-adapter.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, sizes, spacing } from '../../theme/metrics.ts';
import { useScheme } from '../../theme/usePalette.ts';
import { createTripLines } from './trip-lines.ts';

const MAP_HEIGHT_FRACTION = 0.36;
/** Keeps the track centred, and clear of the exit button and the panel's corners. */
const MAP_PADDING = { left: sizes.touchTarget, right: sizes.touchTarget, bottom: radii.card };

interface Props {
  trip: Trip;
  /** Floats over the top left corner of the map. */
  exitButton: ReactNode;
  replayMarker?: MapMarker;
  /** Stays under the map while `children` scrolls. */
  toolbar?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The map of a trip, above a panel that scrolls. */
export function TripLayout({
  trip,
  exitButton,
  replayMarker,
  toolbar,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  const insets = useSafeAreaInsets();
  const mapHeight = insets.top + useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const { track } = trip;
  const endpointMarkers = [
    createOriginMarker(track[0]),
    createDestinationMarker(track[track.length - 1]),
  ];

  return (
    <View style={styles.screen}>
      <View style={{ height: mapHeight }}>
        <CityMap
          camera={{ bounds: computeBoundingBox(track), durationMs: 0 }}
          padding={{ ...MAP_PADDING, top: insets.top }}
          lines={createTripLines(trip, scheme)}
          markers={endpointMarkers.concat(replayMarker ?? [])}
        />
        <View style={[styles.exit, { top: insets.top + spacing.sm }]}>{exitButton}</View>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        {toolbar}
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1 },
  exit: { position: 'absolute', left: spacing.lg },
  panel: {
    flex: 1,
    marginTop: -radii.card,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: palette.background,
    boxShadow: `0 -1px 0 ${palette.border}`,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
