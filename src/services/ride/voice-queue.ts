import { logError } from '../../utils/log-error.ts';
import type { SpeechService } from '../speech/speech-service.ts';

interface Utterance {
  text: string;
  /** An utterance for which this returns false is dropped, even in mid-sentence. */
  isCurrent: () => boolean;
  /** Puts it ahead of the waiting utterances. */
  isUrgent?: boolean;
}

/** Speaks one utterance at a time. The engine's own queue could not drop an outdated one. */
export class VoiceQueue {
  private waiting: Utterance[] = [];
  private speaking?: Utterance;

  constructor(
    private readonly speech: SpeechService,
    private readonly isEnabled: () => boolean,
  ) {}

  enqueue(utterance: Utterance): void {
    if (utterance.isUrgent) this.waiting.unshift(utterance);
    else this.waiting.push(utterance);
    this.advance();
  }

  /** Drops what is outdated or muted, and starts the next utterance if none is being spoken. */
  advance(): void {
    const shouldSpeak = ({ isCurrent }: Utterance): boolean => this.isEnabled() && isCurrent();
    this.waiting = this.waiting.filter(shouldSpeak);
    if (this.speaking && !shouldSpeak(this.speaking)) this.stopSpeaking();

    const utterance = this.speaking ? undefined : this.waiting.shift();
    if (utterance) void this.speak(utterance);
  }

  clear(): void {
    this.waiting = [];
    this.stopSpeaking();
  }

  private async speak(utterance: Utterance): Promise<void> {
    this.speaking = utterance;
    await this.speech.speak(utterance.text).catch(logError);
    if (this.speaking !== utterance) return;
    this.speaking = undefined;
    this.advance();
  }

  private stopSpeaking(): void {
    this.speaking = undefined;
    this.speech.stop().catch(logError);
  }
}
