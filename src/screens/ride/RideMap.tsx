import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CityMap } from '../../components/map/CityMap.tsx';
import {
  createDestinationMarker,
  createOriginMarker,
  createStopMarkers,
} from '../../components/route/route-markers.tsx';
import { useRideHazardMarkers } from '../../hooks/hazards/useRideHazardMarkers.ts';
import { useActiveRide } from '../../hooks/ride/useActiveRide.ts';
import { createFollowCamera, type RideCamera } from '../../hooks/ride/useRideCamera.ts';
import { useRideLines } from '../../hooks/ride/useRideLines.ts';
import { RiderArrow } from './RiderArrow.tsx';

/** The rider sits this far above the footer, which leaves room for a hazard alert between them. */
const RIDER_CLEARANCE = 196;
const BANNER_CLEARANCE = 140;
const CONTROLS_CLEARANCE = 52;

interface Props {
  camera: RideCamera;
  footerHeight: number;
}

export function RideMap({ camera, footerHeight }: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const pose = useActiveRide((ride) => ride.pose);
  const plan = useActiveRide((ride) => ride.plan);
  const firstPosition = useActiveRide((ride) => ride.firstPosition);
  const lines = useRideLines();
  const hazardMarkers = useRideHazardMarkers();

  const { detachedCamera } = camera;
  const mapCamera =
    detachedCamera ?? createFollowCamera({ pose, plan, firstPosition }, camera.revision);
  if (!mapCamera) return null;

  // The camera centres on the unpadded part of the map, so top padding moves the rider down.
  const followPadding = {
    top: Math.max(height - footerHeight - 2 * RIDER_CLEARANCE, 0),
    bottom: footerHeight,
  };
  const overviewPadding = {
    top: insets.top + BANNER_CLEARANCE,
    right: CONTROLS_CLEARANCE,
    bottom: footerHeight + CONTROLS_CLEARANCE,
  };

  const waypointMarkers = plan
    ? [
        ...createStopMarkers(plan.request.stops ?? []),
        createDestinationMarker(plan.request.destination),
      ]
    : [];
  const riderMarkers =
    pose && detachedCamera
      ? [{ ...createOriginMarker(pose.position), accessibilityLabel: t('ride.controls.position') }]
      : [];

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        camera.refresh();
      }}
    >
      <CityMap
        camera={mapCamera}
        padding={'bounds' in mapCamera ? overviewPadding : followPadding}
        lines={lines}
        markers={[...hazardMarkers, ...waypointMarkers, ...riderMarkers]}
        onPan={camera.detach}
      />
      {pose && !detachedCamera && (
        <RiderArrow centerY={(followPadding.top + height - footerHeight) / 2} />
      )}
    </View>
  );
}
