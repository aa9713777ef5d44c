import { Vibration } from 'react-native';

import type { Haptics } from './haptics.ts';

/** Android only. The vibration on iOS has a fixed length. */
const ALERT_DURATION_MS = 600;

export const deviceHaptics: Haptics = {
  // Haptic feedback generators are too faint on a bike, and iOS silences them in the background.
  playAlert: () => Vibration.vibrate(ALERT_DURATION_MS),
};
