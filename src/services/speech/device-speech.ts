import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { speakUtterance } from './speak-utterance.ts';
import type { SpeechService } from './speech-service.ts';

export const deviceSpeech: SpeechService = {
  speak: async (text) => {
    // Without an audio session, iOS mutes speech under the silent switch and the screen lock.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
    try {
      await speakUtterance(text);
    } finally {
      // Music stays ducked for as long as the session is active.
      await setIsAudioActiveAsync(false);
    }
  },
  stop: () => Speech.stop(),
};
