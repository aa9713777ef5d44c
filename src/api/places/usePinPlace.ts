import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { toLatLng, type LatLng } from '../../../core/geo/lat-lng.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import type { NamedPlace } from '../../store/places/places.ts';

/** A searched place, or the bare position of a long press. */
export type Pin = NamedPlace | LatLng;

/** Names a bare position after the nearest street. It is "Dropped pin" while none is known. */
export function usePinPlace(pin: Pin): NamedPlace {
  const { t } = useTranslation();
  const { places } = useRuntime();
  const { data: nearestPlace } = useQuery({
    queryKey: ['places', 'nearest', toLatLng(pin)],
    queryFn: async () => (await places.findNearestPlace(pin)) ?? null,
    enabled: !('name' in pin),
    gcTime: 0,
  });

  if ('name' in pin) return pin;
  return {
    ...pin,
    name: nearestPlace?.name ?? t('map.pin.unnamed'),
    context: nearestPlace?.context,
  };
}
