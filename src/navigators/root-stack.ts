import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSettings } from '../hooks/common/useSettings.ts';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen.tsx';
import { accountScreens } from './groups/account-screens.ts';
import { activityScreens } from './groups/activity-screens.ts';
import { offlineScreens } from './groups/offline-screens.ts';
import { plannerScreens } from './groups/planner-screens.ts';
import { rideScreens } from './groups/ride-screens.ts';
import { settingsScreens } from './groups/settings-screens.ts';
import { mainTabs } from './main-tabs.tsx';
import { renderRootLayout } from './render-root-layout.tsx';

const useIsOnboarded = (): boolean => useSettings().isOnboarded;
const useNeedsOnboarding = (): boolean => !useIsOnboarded();

export const rootStack = createNativeStackNavigator({
  layout: renderRootLayout,
  // From iOS 26, a swipe back starts anywhere by default, also on a map, a chart or a slider.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screens: {
    Onboarding: { screen: OnboardingScreen, if: useNeedsOnboarding },
    Tabs: { screen: mainTabs, if: useIsOnboarded },
    ...plannerScreens,
    ...rideScreens,
    ...accountScreens,
    ...activityScreens,
    ...settingsScreens,
    ...offlineScreens,
  },
});

export type RootParams = StaticParamList<typeof rootStack>;

type RootStack = typeof rootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
