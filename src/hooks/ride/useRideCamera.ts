import { useState } from 'react';

import { computeBoundingBox } from '../../../core/geo/bounding-box.ts';
import { measurePolyline, slicePolyline } from '../../../core/geo/polyline.ts';
import { getBearingAtOffset } from '../../../core/guidance/route-line.ts';
import type { RiderPose } from '../../../core/guidance/route-progress.ts';
import type { Route } from '../../../core/routing/route.ts';
import type { MapCamera } from '../../components/map/map-camera.ts';
import type { ActiveRide } from '../../store/ride/ride-slice.ts';
import { useRuntime } from '../common/useRuntime.ts';

/** Each move lasts until the next fix, so the map glides under the rider. */
const FOLLOW_VIEW = { zoom: 16.8, pitch: 55, durationMs: 1000, easing: 'linear' } as const;

export interface RideCamera {
  /** Set while the camera does not follow the rider. */
  detachedCamera?: MapCamera;
  revision: number;
  detach: () => void;
  showOverview: () => void;
  recenter: () => void;
  /** Repeats the current move, which a change of layout requires. */
  refresh: () => void;
}

export function useRideCamera(): RideCamera {
  const { store } = useRuntime();
  const [detachedCamera, setDetachedCamera] = useState<MapCamera>();
  const [revision, setRevision] = useState(0);
  const refresh = (): void => setRevision((previous) => previous + 1);
  const getRide = (): Partial<ActiveRide> => store.getState().ride.active ?? {};

  return {
    detachedCamera,
    revision,
    refresh,
    detach: () => setDetachedCamera(detachedCamera ?? createFollowCamera(getRide(), revision)),
    showOverview: () => {
      setDetachedCamera(createOverviewCamera(getRide(), revision));
      refresh();
    },
    recenter: () => {
      setDetachedCamera(undefined);
      refresh();
    },
  };
}

/** Before the first accurate fix, the camera waits where the ride is likely to start. */
export function createFollowCamera(
  { pose, plan, firstPosition }: Partial<ActiveRide>,
  revision: number,
): MapCamera | undefined {
  const startPose = plan
    ? getStartPose(plan.route)
    : firstPosition && { position: firstPosition, heading: 0 };
  const target = pose ?? startPose;
  return target && { ...FOLLOW_VIEW, center: target.position, heading: target.heading, revision };
}

function getStartPose({ polyline }: Route): RiderPose {
  return { position: polyline[0], heading: getBearingAtOffset(measurePolyline(polyline), 0) };
}

function createOverviewCamera(
  { pose, plan, progress }: Partial<ActiveRide>,
  revision: number,
): MapCamera | undefined {
  if (!plan || !progress) return undefined;
  const line = measurePolyline(plan.route.polyline);
  const points = slicePolyline(line, progress.progressM, line.lengthM);
  return { bounds: computeBoundingBox(pose ? [pose.position, ...points] : points), revision };
}
