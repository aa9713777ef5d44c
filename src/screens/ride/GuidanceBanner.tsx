import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { measureDistanceM } from '../../../core/geo/distance.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { ManeuverBanner } from './ManeuverBanner.tsx';
import { StatusBanner } from './StatusBanner.tsx';

/** Shows the next maneuver, or why there is none. */
export function GuidanceBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useSettings();
  const ride = useAppSelector((state) => state.ride.active);
  if (!ride) return null;

  const { pose, plan, progress, rerouteStatus = 'pending' } = ride;
  if (!pose) return <StatusBanner status="locating" message={t('ride.banner.locating.message')} />;
  if (!plan || !progress) {
    return <StatusBanner status="recording" message={t('ride.banner.recording.message')} />;
  }

  const { status } = progress;
  if (status === 'on-route') {
    return <ManeuverBanner progress={progress} destinationName={plan.destinationName} />;
  }

  const distance = formatDistance(measureDistanceM(pose.position, progress.routePoint), units);
  const messages = {
    approaching: t('ride.banner.approaching.message', { distance }),
    'wrong-direction': t('ride.banner.wrong-direction.message'),
    'off-route': t(`ride.reroute.${rerouteStatus}`),
    arrived: plan.destinationName,
  };
  return <StatusBanner status={status} message={messages[status]} />;
}
