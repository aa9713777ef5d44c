import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  isTooShortForTrip,
  measureTrack,
  MIN_TRIP_DISTANCE_M,
} from '../../../core/track/measure-track.ts';
import { showErrorToast } from '../../components/feedback/show-toast.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { useConfirmation } from '../common/useConfirmation.ts';
import { useRuntime } from '../common/useRuntime.ts';
import { useSettings } from '../common/useSettings.ts';

/** `endRide` asks first, unless the rider has arrived. */
export function useEndRide(): { endRide: () => void; isEnding: boolean } {
  const { t } = useTranslation();
  const { ride, store } = useRuntime();
  const { units } = useSettings();
  const requestConfirmation = useConfirmation();
  const ending = useMutation({ mutationFn: () => ride.endRide(), onError: showErrorToast });

  async function confirmEnd(): Promise<boolean> {
    const { track = [], progress } = store.getState().ride.active ?? {};
    if (progress?.status === 'arrived') return true;

    const measures = measureTrack(track);
    const isTooShort = isTooShortForTrip(measures);
    const action = isTooShort ? 'discard' : 'save';
    const distance = formatDistance(isTooShort ? MIN_TRIP_DISTANCE_M : measures.distanceM, units);
    return requestConfirmation({
      title: t('ride.end.title'),
      message: t(`ride.end.${action}Message`, { distance }),
      confirmLabel: t(`ride.end.${action}`),
      cancelLabel: t('ride.end.cancel'),
      isDestructive: isTooShort,
    });
  }

  return {
    endRide: () => void confirmEnd().then((isConfirmed) => isConfirmed && ending.mutate()),
    isEnding: ending.isPending,
  };
}
