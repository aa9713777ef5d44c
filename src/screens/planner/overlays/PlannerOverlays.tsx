import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toLatLng } from '../../../../core/geo/lat-lng.ts';
import type { Route } from '../../../../core/routing/route.ts';
import { PlaceSearch } from '../../../components/places/PlaceSearch.tsx';
import { SavePlaceSheet } from '../../../components/places/SavePlaceSheet.tsx';
import {
  SEARCH_PROMPT_KEYS,
  type PlannerOverlay,
  type ShowOverlay,
} from '../../../hooks/planner/planner-overlay.ts';
import {
  canAddStop,
  CURRENT_LOCATION,
  type DraftAction,
  type WaypointRole,
} from '../../../hooks/planner/route-draft.ts';
import type { Planner } from '../../../hooks/planner/usePlanner.ts';
import type { NamedPlace } from '../../../store/places/places.ts';
import { DeparturePicker } from './DeparturePicker.tsx';
import { OptionsSheet } from './OptionsSheet.tsx';
import { PinSheet } from './PinSheet.tsx';
import { StopsSheet } from './StopsSheet.tsx';

interface Props {
  overlay: PlannerOverlay;
  planner: Planner;
  route?: Route;
  showOverlay: ShowOverlay;
}

export function PlannerOverlays({ overlay, planner, route, showOverlay }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, endpoints } = planner;
  const closeOverlay = (): void => showOverlay(undefined);

  function applyAction(action: DraftAction): void {
    planner.dispatch(action);
    closeOverlay();
  }

  function selectPlace(role: WaypointRole, place: NamedPlace): void {
    if (role === 'stop') applyAction({ type: 'addStop', place });
    else applyAction({ type: 'setEndpoint', endpoint: role, waypoint: place });
  }

  function renderSearch(role: WaypointRole): ReactElement {
    const near = endpoints.destination ?? endpoints.origin;
    return (
      <PlaceSearch
        placeholder={t(SEARCH_PROMPT_KEYS[role])}
        near={near && toLatLng(near)}
        onSelect={(place) => selectPlace(role, place)}
        onSelectCurrentLocation={
          role === 'stop'
            ? undefined
            : () => applyAction({ type: 'setEndpoint', endpoint: role, waypoint: CURRENT_LOCATION })
        }
        onClose={closeOverlay}
      />
    );
  }

  switch (overlay.kind) {
    case 'search':
      return renderSearch(overlay.target);
    case 'pin':
      return (
        <PinSheet
          position={overlay.position}
          canAddStop={canAddStop(draft)}
          onSelect={selectPlace}
          onClose={closeOverlay}
        />
      );
    case 'options':
      return <OptionsSheet planner={planner} route={route} showOverlay={showOverlay} />;
    case 'stops':
      return <StopsSheet planner={planner} showOverlay={showOverlay} />;
    case 'departure':
      return (
        <DeparturePicker
          departAt={draft.departAt}
          onSelect={(departAt) => applyAction({ type: 'setDepartAt', departAt })}
          onClose={closeOverlay}
        />
      );
    case 'save':
      return (
        endpoints.destination && (
          <SavePlaceSheet place={endpoints.destination} onClose={closeOverlay} />
        )
      );
  }
}
