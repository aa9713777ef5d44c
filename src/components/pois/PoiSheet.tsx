import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PoiLayer } from '../../hooks/pois/usePoiLayer.ts';
import { Button } from '../ui/Button.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { PoiDetails } from './PoiDetails.tsx';

interface Props {
  layer: PoiLayer;
}

/** Shows the layer's selected POI, if there is one. */
export function PoiSheet({ layer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedPoi: poi, clearSelection } = layer;
  if (!poi) return null;

  const name = poi.name || t(`pois.categories.${poi.category}`);
  const destination = { name, lat: poi.lat, lng: poi.lng };

  const openPlanner = (): void => {
    clearSelection();
    navigation.navigate('RoutePlanner', { destination });
  };

  return (
    <Sheet title={name} onClose={clearSelection}>
      <PoiDetails poi={poi} />
      <Button label={t('pois.routeHere')} icon="navigate" onPress={openPlanner} />
    </Sheet>
  );
}
