import * as Speech from 'expo-speech';

import { i18n } from '../../i18n/i18n.ts';

export function speakUtterance(text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      language: i18n.language,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  });
}
