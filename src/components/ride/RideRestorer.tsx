import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isTooShortForTrip } from '../../../core/track/measure-track.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { useRidePermission } from '../../hooks/ride/useRidePermission.ts';
import { useShowRideResult } from '../../hooks/ride/useShowRideResult.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { selectIsRiding } from '../../store/ride/ride-slice.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { ConfirmationDialog } from '../feedback/ConfirmationDialog.tsx';
import { showErrorToast } from '../feedback/show-toast.ts';

/** Returns from the tabs to a running ride, and offers to resume or save an interrupted one. */
export function RideRestorer(): ReactElement | null {
  const { t } = useTranslation();
  const { ride } = useRuntime();
  const { units } = useSettings();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isRiding = useAppSelector(selectIsRiding);
  const interrupted = useAppSelector((state) => state.ride.interrupted);
  const requestPermission = useRidePermission();
  const showRideResult = useShowRideResult();
  const [isAnswered, setIsAnswered] = useState(false);

  // Android can discard the screens, and mount them again, while the ride keeps running.
  useEffect(() => {
    if (isRiding && isFocused) navigation.navigate('Navigation');
  }, [navigation, isRiding, isFocused]);

  async function handleAnswer(shouldResume: boolean): Promise<void> {
    setIsAnswered(true);
    if (!shouldResume) showRideResult(await ride.endRide());
    else if (await requestPermission()) await ride.resumeRide();
    else setIsAnswered(false);
  }

  if (!interrupted || isAnswered) return null;
  const { destinationName, distanceM } = interrupted;
  return (
    <ConfirmationDialog
      title={
        destinationName
          ? t('ride.interrupted.titleWithDestination', { destinationName })
          : t('ride.interrupted.title')
      }
      message={t('ride.interrupted.message', { distance: formatDistance(distanceM, units) })}
      confirmLabel={t('ride.interrupted.resume')}
      cancelLabel={t(isTooShortForTrip(interrupted) ? 'ride.end.discard' : 'ride.end.save')}
      onAnswer={(shouldResume) => void handleAnswer(shouldResume).catch(showErrorToast)}
    />
  );
}
