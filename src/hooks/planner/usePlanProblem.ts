import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { hasErrorCode, NetworkError } from '../../api/api-errors.ts';
import { describeError } from '../../api/describe-error.ts';
import { findRegionAt } from '../../api/regions/region.ts';
import { useRegions } from '../../api/regions/useRegions.ts';
import { showErrorToast } from '../../components/feedback/show-toast.ts';
import type { IconName } from '../../components/ui/Icon.tsx';
import { useEnableLocation } from '../location/useEnableLocation.ts';
import { useLocationPermission } from '../location/useLocationPermission.ts';
import { SEARCH_PROMPT_KEYS, type ShowOverlay } from './planner-overlay.ts';
import type { Endpoint } from './route-draft.ts';
import type { Planner } from './usePlanner.ts';

const MIN_ROUTE_LENGTH_M = 10;

interface ProblemAction {
  label: string;
  onPress: () => void;
}

export interface PlanProblem {
  icon: IconName;
  title: string;
  message: string;
  /** Takes the place of Start. */
  action: ProblemAction;
  secondaryAction?: ProblemAction;
}

/** Explains why the Planner has no route to offer, and what the rider can do about it. */
export function usePlanProblem(
  planner: Planner,
  showOverlay: ShowOverlay,
): PlanProblem | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: regions = [] } = useRegions();
  const { canLocate } = useLocationPermission();
  const enableLocation = useEnableLocation();
  const { draft, dispatch, endpoints, plans } = planner;
  const { error, selected } = plans;

  const createSearchAction = (target: Endpoint): ProblemAction => ({
    label: t(SEARCH_PROMPT_KEYS[target]),
    onPress: () => showOverlay({ kind: 'search', target }),
  });

  function describeMissingPosition(): PlanProblem {
    const onPress = (): void => void enableLocation().catch(showErrorToast);
    return {
      icon: 'material:crosshairs-off',
      title: t('planner.problems.noPositionTitle'),
      message: t('planner.problems.noPositionMessage'),
      action: createSearchAction(endpoints.origin ? 'destination' : 'origin'),
      secondaryAction: canLocate
        ? undefined
        : { label: t('planner.problems.enableLocation'), onPress },
    };
  }

  function describeDifferentCities(origin: LatLng, destination: LatLng): PlanProblem | undefined {
    const originCity = findRegionAt(regions, origin)?.name;
    const destinationCity = findRegionAt(regions, destination)?.name;
    if (!originCity || !destinationCity || originCity === destinationCity) return undefined;
    return {
      icon: 'business-outline',
      title: t('planner.problems.otherCityTitle', { destinationCity }),
      message: t('planner.problems.otherCityMessage', { originCity }),
      action: createSearchAction('origin'),
    };
  }

  function describeCoverage(): PlanProblem {
    const outsidePlace = [endpoints.origin, endpoints.destination, ...draft.stops].find(
      (place) => place && regions.length > 0 && !findRegionAt(regions, place),
    );
    const cities = regions.map(({ name }) => name).join(', ');
    return {
      icon: 'map-outline',
      title: t('planner.problems.outsideTitle'),
      message: outsidePlace
        ? t('planner.problems.outsideMessage', { name: outsidePlace.name, cities })
        : describeError(error),
      action:
        outsidePlace && draft.stops.includes(outsidePlace)
          ? {
              label: t('planner.problems.editStops'),
              onPress: () => showOverlay({ kind: 'stops' }),
            }
          : createSearchAction(outsidePlace === endpoints.destination ? 'destination' : 'origin'),
    };
  }

  function describeMissingRoute(): PlanProblem {
    const problem = {
      icon: 'material:sign-direction-remove',
      message: describeError(error),
    } as const;
    const avoidance = draft.avoidances.at(-1);
    if (hasErrorCode(error, 'NO_PAVED_ROUTE')) {
      const onPress = (): void => dispatch({ type: 'setAvoidUnpaved', avoidUnpaved: false });
      const action = { label: t('planner.problems.allowUnpaved'), onPress };
      return { ...problem, title: t('planner.problems.noPavedRouteTitle'), action };
    }
    if (!avoidance) {
      const action = createSearchAction('destination');
      return { ...problem, title: t('planner.problems.noRouteTitle'), action };
    }
    return {
      ...problem,
      title: t('planner.problems.noDetourTitle'),
      message: t('planner.problems.noDetourMessage', { name: avoidance.name }),
      action: {
        label: t('planner.stretches.undo'),
        onPress: () => dispatch({ type: 'removeAvoidance', avoidance }),
      },
    };
  }

  function describeFailure(): PlanProblem {
    const message = describeError(error);
    const action = { label: t('actions.retry'), onPress: plans.retry };
    if (hasErrorCode(error, 'PLUS_REQUIRED')) {
      const showPlus = {
        label: t('planner.problems.showPlus'),
        onPress: () => navigation.navigate('Plus'),
      };
      return {
        icon: 'lock-closed-outline',
        title: t('planner.problems.plusTitle'),
        message,
        action: showPlus,
      };
    }
    if (error instanceof NetworkError) {
      const secondaryAction = {
        label: t('map.offlineMaps'),
        onPress: () => navigation.navigate('OfflineMaps'),
      };
      return {
        icon: 'cloud-offline-outline',
        title: t('status.offlineTitle'),
        message,
        action,
        secondaryAction,
      };
    }
    return { icon: 'alert-circle-outline', title: t('status.errorTitle'), message, action };
  }

  if (!endpoints.origin || !endpoints.destination) {
    return planner.isPositionUnavailable ? describeMissingPosition() : undefined;
  }
  if (hasErrorCode(error, 'OUTSIDE_COVERAGE')) {
    return describeDifferentCities(endpoints.origin, endpoints.destination) ?? describeCoverage();
  }
  if (hasErrorCode(error, 'NO_ROUTE') || hasErrorCode(error, 'NO_PAVED_ROUTE')) {
    return describeMissingRoute();
  }
  if (error) return describeFailure();
  if (!selected || plans.isReplanning || selected.route.distanceM >= MIN_ROUTE_LENGTH_M) {
    return undefined;
  }
  return {
    icon: 'flag-outline',
    title: t('planner.problems.samePlaceTitle'),
    message: t('planner.problems.samePlaceMessage'),
    action: createSearchAction('destination'),
  };
}
