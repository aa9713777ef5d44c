import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import type { BoundingBox } from '../../../core/geo/bounding-box.ts';
import type { PoiCategory } from '../../../core/poi/poi.ts';
import { summarizePois } from '../../../core/poi/summarize-pois.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import type { AppRuntime } from '../../runtime/app-runtime.ts';
import { snapBoundingBox } from '../../utils/snap-bounding-box.ts';
import { readData, type Schemas } from '../api-client.ts';

export type Poi = Schemas['PoiDto'];

type PoiList = Schemas['PoiListDto'];

interface PoiResult extends PoiList {
  categories: PoiCategory[];
  isFromPack: boolean;
  /** Epoch milliseconds. */
  updatedAt: number;
}

export interface PoiState extends PoiList {
  status: 'idle' | 'loading' | 'loaded' | 'offlinePack' | 'failed';
  /** Epoch milliseconds. Undefined until something has loaded. */
  updatedAt?: number;
  refresh: () => void;
}

/** Loads the POIs in `bbox`. While a request runs or after it fails, the last result stays. */
export function usePois(bbox: BoundingBox | undefined, categories: PoiCategory[]): PoiState {
  const runtime = useRuntime();
  const area = bbox && categories.length > 0 ? snapBoundingBox(bbox) : undefined;
  const { data, isError, refetch } = useQuery({
    queryKey: ['pois', area, categories],
    queryFn: area ? () => loadPois(runtime, area, categories) : skipToken,
    refetchInterval: categories.includes('rental') && millisecondsInMinute,
    refetchOnReconnect: 'always',
  });
  const [lastResult, setLastResult] = useState(data);
  if (data && data !== lastResult) setLastResult(data);

  function getStatus(): PoiState['status'] {
    if (!area) return 'idle';
    if (isError) return 'failed';
    if (!data) return 'loading';
    return data.isFromPack ? 'offlinePack' : 'loaded';
  }

  const isSelected = (category: PoiCategory): boolean => categories.includes(category);
  return {
    items: lastResult?.items.filter(({ category }) => isSelected(category)) ?? [],
    // A cluster's count cannot be split by category.
    clusters: lastResult?.categories.every(isSelected) ? lastResult.clusters : [],
    status: getStatus(),
    updatedAt: lastResult?.updatedAt,
    refresh: () => void refetch(),
  };
}

async function loadPois(
  { api, packs }: AppRuntime,
  bbox: BoundingBox,
  categories: PoiCategory[],
): Promise<PoiResult> {
  const request = { categories, updatedAt: Date.now() };
  try {
    const query = { bbox: bbox.join(), categories };
    const list = await readData(api.GET('/v1/pois', { params: { query } }));
    return { ...list, ...request, isFromPack: false };
  } catch (error) {
    const packPois = await packs.listPois(bbox, categories);
    if (!packPois) throw error;
    return { ...summarizePois(packPois), ...request, isFromPack: true };
  }
}
