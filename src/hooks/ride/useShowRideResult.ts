import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/show-toast.ts';

/** Returns a function that opens a saved trip's summary over the tabs, or says why there is none. */
export function useShowRideResult(): (tripId?: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (tripId) => {
    if (!tripId) showToast(t('ride.end.discarded'), 'info');
    const summaryRoutes = tripId ? [{ name: 'TripSummary', params: { tripId } }] : [];
    navigation.dispatch((state) => {
      const routes = [state.routes[0], ...summaryRoutes];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
