import type { SpeechService } from '../../src/services/speech/speech-service.ts';

export interface FakeSpeech extends SpeechService {
  spokenTexts: string[];
}

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  return { spokenTexts, speak: async (text) => void spokenTexts.push(text), stop: async () => {} };
}
