import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { selectIsDrawingPacks, selectReadyPacks } from '../../store/packs/packs-slice.ts';
import { useScheme } from '../../theme/usePalette.ts';
import { createMapStyle, getPackResources, getServerResources } from './style/create-map-style.ts';

/** Returns the style of both MapLibre adapters. It draws packs while the server is unreachable. */
export function useMapStyle(): StyleSpecification {
  const { apiBaseUrl, files } = useRuntime().services;
  const scheme = useScheme();
  const packs = useAppSelector((state) => selectIsDrawingPacks(state) && selectReadyPacks(state));
  return createMapStyle(
    scheme,
    packs ? getPackResources(files, packs) : getServerResources(apiBaseUrl),
  );
}
