import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

/** Has a screen reader speak `message` when it appears or changes. iOS ignores `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && AppState.currentState !== 'background') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
