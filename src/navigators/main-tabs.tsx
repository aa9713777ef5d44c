import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { RideRestorer } from '../components/ride/RideRestorer.tsx';
import { CommunityScreen } from '../screens/community/CommunityScreen.tsx';
import { MapScreen } from '../screens/map/MapScreen.tsx';
import { ProfileScreen } from '../screens/profile/ProfileScreen.tsx';
import { TripsScreen } from '../screens/trips/TripsScreen.tsx';
import { TabBar } from './TabBar.tsx';

export const mainTabs = createBottomTabNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <RideRestorer />
    </>
  ),
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Map: MapScreen,
    Trips: TripsScreen,
    Community: CommunityScreen,
    Profile: ProfileScreen,
  },
});
