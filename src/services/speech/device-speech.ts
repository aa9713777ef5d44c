import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { speakUtterance } from './speak-utterance.ts';
import type { SpeechService } from './speech-service.ts';

/** Identifies the latest call of `speak`, until it finishes or is stopped. */
let activeCall: symbol | undefined;

export const deviceSpeech: SpeechService = {
  speak: async (text) => {
    const call = Symbol();
    activeCall = call;
    // Without an audio session, iOS mutes speech under the silent switch and the screen lock.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
    try {
      if (activeCall === call) await speakUtterance(text);
    } finally {
      if (activeCall === call) activeCall = undefined;
      // Music stays ducked for as long as the session is active.
      if (!activeCall) await setIsAudioActiveAsync(false);
    }
  },
  stop: () => {
    activeCall = undefined;
    return Speech.stop();
  },
};
