import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toLatLng } from '../../../core/geo/lat-lng.ts';
import { CityMap } from '../../components/map/CityMap.tsx';
import { createOriginMarker } from '../../components/route/route-markers.tsx';
import { useCurrentPosition } from '../../hooks/location/useCurrentPosition.ts';

/** A map with the rider's live position. A location fix re-renders only this component. */
export function RiderMap({
  markers = [],
  ...mapProps
}: ComponentProps<typeof CityMap>): ReactElement {
  const { t } = useTranslation();
  const fix = useCurrentPosition();
  const riderMarkers = fix
    ? [{ ...createOriginMarker(toLatLng(fix)), accessibilityLabel: t('map.location.current') }]
    : [];

  return <CityMap {...mapProps} markers={[...markers, ...riderMarkers]} />;
}
