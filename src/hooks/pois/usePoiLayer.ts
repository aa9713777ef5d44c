import { xor } from 'es-toolkit';
import { useState } from 'react';

import type { PoiCategory } from '../../../core/poi/poi.ts';
import { usePois, type Poi, type PoiState } from '../../api/pois/usePois.ts';
import type { ClusterCamera } from '../../components/map/cluster-points.ts';
import { createPoiMarkers } from '../../components/pois/create-poi-markers.tsx';
import type { MapMarker, MapViewport } from '../../services/map/map-adapter.ts';

export interface PoiLayer {
  categories: PoiCategory[];
  toggleCategory: (category: PoiCategory) => void;
  pois: PoiState;
  markers: MapMarker[];
  selectedPoi?: Poi;
  clearSelection: () => void;
}

/** The Map's points of interest. A press on a cluster calls `moveCamera`. */
export function usePoiLayer(
  viewport: MapViewport | undefined,
  moveCamera: (camera: ClusterCamera) => void,
): PoiLayer {
  const [categories, setCategories] = useState<PoiCategory[]>([]);
  const [pressedPoi, selectPoi] = useState<Poi>();
  const pois = usePois(viewport?.bbox, categories);

  return {
    categories,
    toggleCategory: (category) => setCategories((current) => xor(current, [category]).sort()),
    pois,
    markers: viewport ? createPoiMarkers(pois, viewport, { selectPoi, moveCamera }) : [],
    // An open sheet follows a rental station's live count.
    selectedPoi: pois.items.find(({ id }) => id === pressedPoi?.id) ?? pressedPoi,
    clearSelection: () => selectPoi(undefined),
  };
}
