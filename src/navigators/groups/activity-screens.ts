import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { HeatmapScreen } from '../../screens/community/city/HeatmapScreen.tsx';
import { CommentsScreen } from '../../screens/community/feed/CommentsScreen.tsx';
import { ModerationScreen } from '../../screens/moderation/ModerationScreen.tsx';
import { BlockedRidersScreen } from '../../screens/profile/BlockedRidersScreen.tsx';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen.tsx';
import { NeighbourhoodScreen } from '../../screens/profile/NeighbourhoodScreen.tsx';
import { TripDetailScreen } from '../../screens/trips/TripDetailScreen.tsx';
import { TripSummaryScreen } from '../../screens/trips/TripSummaryScreen.tsx';

const useIsSignedIn = (): boolean => useCurrentUser() !== undefined;
const useIsModerator = (): boolean => useCurrentUser()?.role === 'moderator';

export const activityScreens = {
  TripSummary: TripSummaryScreen,
  TripDetail: TripDetailScreen,
  Comments: CommentsScreen,
  Heatmap: HeatmapScreen,
  DeleteAccount: DeleteAccountScreen,
  Neighbourhood: { screen: NeighbourhoodScreen, if: useIsSignedIn },
  BlockedRiders: { screen: BlockedRidersScreen, if: useIsSignedIn },
  Moderation: { screen: ModerationScreen, if: useIsModerator },
};
