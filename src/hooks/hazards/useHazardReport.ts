import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useRequireSignIn } from '../account/useRequireSignIn.ts';

export interface ReportPin extends LatLng {
  name?: string;
}

export interface HazardReportControl {
  /** Undefined while the sheet is closed. */
  request?: { pin?: ReportPin };
  /** Opens the sheet for a pin or for the rider's position, after sign-in for a guest. */
  open: (pin?: ReportPin) => void;
  close: () => void;
}

export function useHazardReport(): HazardReportControl {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const [request, setRequest] = useState<HazardReportControl['request']>();

  return {
    request,
    open: (pin) => requireSignIn(() => setRequest({ pin }), t('hazards.report.signInReason')),
    close: () => setRequest(undefined),
  };
}
