import { useNavigation } from '@react-navigation/native';
import { useReducer, useState, type Dispatch } from 'react';

import { ROUTE_MODES, type RouteMode } from '../../../core/routing/route-request.ts';
import { useRoutePlans, type RoutePlans } from '../../api/routes/useRoutePlans.ts';
import type { NamedPlace } from '../../store/places/places.ts';
import { useSettings } from '../common/useSettings.ts';
import { usePositionSnapshot } from '../location/usePositionSnapshot.ts';
import { useCoolAccess } from '../plus/useCoolAccess.ts';
import {
  createRouteQuery,
  CURRENT_LOCATION,
  reduceDraft,
  resolveEndpoints,
  type DraftAction,
  type ResolvedEndpoints,
  type RouteDraft,
} from './route-draft.ts';

export interface Planner {
  draft: RouteDraft;
  dispatch: Dispatch<DraftAction>;
  endpoints: ResolvedEndpoints;
  isPositionUnavailable: boolean;
  mode: RouteMode;
  /** Opens the upgrade prompt for a locked mode. */
  selectMode: (mode: RouteMode) => void;
  plans: RoutePlans;
}

/** Holds the rider's input and keeps a route planned for each mode that the rider may use. */
export function usePlanner(destination: NamedPlace): Planner {
  const navigation = useNavigation();
  const { defaultMode, avoidUnpaved, bikeType } = useSettings();
  const coolAccess = useCoolAccess();
  const { position, isUnavailable } = usePositionSnapshot();
  const [chosenMode, setChosenMode] = useState(defaultMode);
  const [draft, dispatch] = useReducer(reduceDraft, {
    origin: CURRENT_LOCATION,
    stops: [],
    destination,
    avoidUnpaved,
    avoidances: [],
  });

  const allowedModes = ROUTE_MODES.filter((mode) => mode !== 'cool' || coolAccess.isAllowed);
  const mode = allowedModes.includes(chosenMode) ? chosenMode : 'safe';
  const endpoints = resolveEndpoints(draft, position);
  const plans = useRoutePlans(createRouteQuery(draft, endpoints, bikeType), allowedModes, mode);

  function selectMode(newMode: RouteMode): void {
    if (allowedModes.includes(newMode)) setChosenMode(newMode);
    else navigation.navigate('Plus');
  }

  return {
    draft,
    dispatch,
    endpoints,
    isPositionUnavailable: isUnavailable,
    mode,
    selectMode,
    plans,
  };
}
