import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { usePinPlace } from '../../../api/places/usePinPlace.ts';
import { ListRow } from '../../../components/ui/ListRow.tsx';
import { ListSection } from '../../../components/ui/ListSection.tsx';
import { Sheet } from '../../../components/ui/Sheet.tsx';
import type { WaypointRole } from '../../../hooks/planner/route-draft.ts';
import type { NamedPlace } from '../../../store/places/places.ts';

interface Props {
  position: LatLng;
  canAddStop: boolean;
  onSelect: (role: WaypointRole, place: NamedPlace) => void;
  onClose: () => void;
}

/** Makes a long-pressed point the origin, a stop or the destination. */
export function PinSheet({ position, canAddStop, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const place = usePinPlace(position);

  return (
    <Sheet title={place.name} onClose={onClose}>
      <ListSection>
        <ListRow
          icon="radio-button-on"
          title={t('planner.pin.origin')}
          onPress={() => onSelect('origin', place)}
        />
        {canAddStop && (
          <ListRow
            icon="add"
            title={t('planner.pin.stop')}
            onPress={() => onSelect('stop', place)}
          />
        )}
        <ListRow
          icon="flag"
          title={t('planner.pin.destination')}
          onPress={() => onSelect('destination', place)}
        />
      </ListSection>
    </Sheet>
  );
}
