import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/trips/trip.ts';
import { Notice } from '../../components/feedback/Notice.tsx';
import { WriteStatus } from '../../components/sync/WriteStatus.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { useTripWrite } from '../../hooks/trips/useTripWrite.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { GuestTripNotice } from './GuestTripNotice.tsx';

const MIN_UNCOUNTED_DISTANCE_M = 100;

interface Props {
  trip: Trip;
}

/** Explains why a trip lacks a score or XP, if it does. */
export function TripNotice({ trip }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useSettings();
  const user = useCurrentUser();
  const write = useTripWrite(trip.id);
  const uncountedM = trip.distanceM - (trip.countedDistanceM ?? trip.distanceM);

  if (write?.refusal) return <WriteStatus write={write} />;
  if (write && !user) return <GuestTripNotice />;
  if (write)
    return (
      <Notice icon="cloud-upload-outline" tone="warning" message={t('trips.notices.unsent')} />
    );
  if (uncountedM >= MIN_UNCOUNTED_DISTANCE_M) {
    const message = t('trips.notices.uncounted', { distance: formatDistance(uncountedM, units) });
    return <Notice icon="speedometer-outline" tone="neutral" message={message} />;
  }
  if (trip.safetyScore !== null) return null;
  return <Notice icon="map-outline" tone="neutral" message={t('trips.notices.unscored')} />;
}
