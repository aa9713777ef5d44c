import { NavigationScreen } from '../../screens/ride/NavigationScreen.tsx';

export const rideScreens = {
  // Only End leaves this screen, so the swipe back is off.
  Navigation: { screen: NavigationScreen, options: { gestureEnabled: false } },
};
