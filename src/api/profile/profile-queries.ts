import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { round } from 'es-toolkit';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { ACTIVITY_KEYS } from '../activity-keys.ts';
import { readData, type Schemas } from '../api-client.ts';
import { PERSISTED_QUERY_OPTIONS } from '../query-persister.ts';

/** About a kilometre, which is enough to order neighbourhoods. */
const POSITION_DECIMAL_COUNT = 2;

type Progress = Schemas['ProgressDto'];
export type Badge = Schemas['BadgeDto'];

export function useProgress(): UseQueryResult<Progress> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ACTIVITY_KEYS.progress,
    queryFn: () => readData(api.GET('/v1/me/progress')),
    subscribed: useIsFocused(),
  });
}

export function useNeighbourhoods(
  text: string,
  near?: LatLng,
): UseQueryResult<Schemas['NeighbourhoodListDto']> {
  const { api } = useRuntime();
  const query = {
    query: text,
    lat: near && round(near.lat, POSITION_DECIMAL_COUNT),
    lng: near && round(near.lng, POSITION_DECIMAL_COUNT),
  };
  return useQuery({
    queryKey: ['neighbourhoods', query],
    queryFn: ({ signal }) => readData(api.GET('/v1/neighbourhoods', { params: { query }, signal })),
    placeholderData: keepPreviousData,
  });
}
