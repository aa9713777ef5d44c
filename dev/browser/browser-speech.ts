import * as Speech from 'expo-speech';

import { speakUtterance } from '../../src/services/speech/speak-utterance.ts';
import type { SpeechService } from '../../src/services/speech/speech-service.ts';

/** The browser's speech synthesis, which has no audio session to configure. */
export const browserSpeech: SpeechService = { speak: speakUtterance, stop: () => Speech.stop() };
