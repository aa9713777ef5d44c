import { PlusScreen } from '../../screens/plus/PlusScreen.tsx';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen.tsx';
import { SettingsScreen } from '../../screens/settings/SettingsScreen.tsx';

export const settingsScreens = {
  Settings: SettingsScreen,
  Plus: PlusScreen,
  Privacy: PrivacyScreen,
};
