export interface SpeechService {
  /** Resolves when the utterance has finished or was stopped. */
  speak: (text: string) => Promise<void>;
  stop: () => Promise<void>;
}
