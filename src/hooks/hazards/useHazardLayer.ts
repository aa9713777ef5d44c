import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createHazardClusterMarker } from '../../components/hazards/hazard-markers.tsx';
import {
  canExpandClusters,
  clusterPoints,
  getClusterCamera,
  type ClusterCamera,
} from '../../components/map/cluster-points.ts';
import type { MapMarker, MapViewport } from '../../services/map/map-adapter.ts';
import { selectVisibleHazards, type VisibleHazard } from '../../store/hazards/hazard-selectors.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { useRuntime } from '../common/useRuntime.ts';

export interface HazardLayer {
  markers: MapMarker[];
  selectedHazard?: VisibleHazard;
  clearSelection: () => void;
}

/** The Map's live hazards. A press on a cluster calls `moveCamera`. */
export function useHazardLayer(
  viewport: MapViewport | undefined,
  moveCamera: (camera: ClusterCamera) => void,
): HazardLayer {
  const feed = useRuntime().hazards;
  const isFocused = useIsFocused();
  const hazards = useAppSelector(selectVisibleHazards);
  const [lastOpenedId, setLastOpenedId] = useState<string>();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (viewport && isFocused) feed.watchArea(viewport.bbox);
  }, [feed, viewport, isFocused]);

  /** Hazards at one spot share a pin, and each press opens the next of them. */
  function openNextHazard(members: VisibleHazard[]): void {
    const index = members.findIndex(({ id }) => id === lastOpenedId);
    setLastOpenedId(members[(index + 1) % members.length].id);
    setIsOpen(true);
  }

  function createMarkers(view: MapViewport): MapMarker[] {
    return clusterPoints(hazards, view).map((cluster) => ({
      ...createHazardClusterMarker(cluster),
      onPress: () => {
        if (cluster.count === 1 || !canExpandClusters(view)) openNextHazard(cluster.members);
        else moveCamera(getClusterCamera(cluster, view));
      },
    }));
  }

  return {
    markers: viewport ? createMarkers(viewport) : [],
    selectedHazard: isOpen ? hazards.find(({ id }) => id === lastOpenedId) : undefined,
    clearSelection: () => setIsOpen(false),
  };
}
