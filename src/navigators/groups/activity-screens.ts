import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen.tsx';
import { TripSummaryScreen } from '../../screens/trips/TripSummaryScreen.tsx';

export const activityScreens = {
  TripSummary: TripSummaryScreen,
  DeleteAccount: DeleteAccountScreen,
};
