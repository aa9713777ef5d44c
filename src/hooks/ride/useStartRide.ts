import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../../components/feedback/show-toast.ts';
import type { RidePlan } from '../../services/ride/ride-plan.ts';
import { useRuntime } from '../common/useRuntime.ts';
import { useRidePermission } from './useRidePermission.ts';

/** Returns a function that starts a ride and opens Navigation. Without a plan it only records. */
export function useStartRide(): (plan?: RidePlan) => void {
  const { ride } = useRuntime();
  const navigation = useNavigation();
  const requestPermission = useRidePermission();

  async function startRide(plan?: RidePlan): Promise<void> {
    if (!(await requestPermission())) return;
    await ride.startRide(plan);
    navigation.navigate('Navigation');
  }

  return (plan) => void startRide(plan).catch(showErrorToast);
}
