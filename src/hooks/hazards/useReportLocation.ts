import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useCurrentPosition } from '../location/useCurrentPosition.ts';
import { useLocationPermission } from '../location/useLocationPermission.ts';
import type { ReportPin } from './useHazardReport.ts';

/** A less accurate fix could put the hazard on another street. */
const MAX_FIX_ERROR_M = 50;

export interface ReportLocation {
  /** The pin, or else the rider's position. Undefined while there is neither. */
  position?: LatLng;
  label: string;
  isPicking: boolean;
  startPicking: () => void;
  /** Moves the pin to `position`, if one is given. */
  finishPicking: (position?: LatLng) => void;
}

export function useReportLocation(initialPin?: ReportPin): ReportLocation {
  const { t } = useTranslation();
  const { status } = useLocationPermission();
  const fix = useCurrentPosition();
  const [pin, setPin] = useState(initialPin);
  const [isPicking, setIsPicking] = useState(false);
  const accurateFix = fix && fix.accuracyM <= MAX_FIX_ERROR_M ? fix : undefined;

  function getLabel(): string {
    if (pin) return pin.name ?? t('hazards.report.pin');
    if (accurateFix) return t('hazards.report.currentLocation');
    return t(status === 'granted' ? 'hazards.report.locating' : 'hazards.report.noLocation');
  }

  return {
    position: pin ?? accurateFix,
    label: getLabel(),
    isPicking,
    startPicking: () => {
      Keyboard.dismiss();
      setIsPicking(true);
    },
    finishPicking: (position) => {
      if (position) setPin(position);
      setIsPicking(false);
    },
  };
}
