import { attempt, Mutex } from 'es-toolkit';

import type { TrackPoint } from '../../../core/track/track-point.ts';
import type { FileStorage } from '../files/file-storage.ts';
import type { RidePlan } from './ride-plan.ts';

export const JOURNAL_PATH = 'ride-journal-v1.jsonl';

export type JournalEntry =
  | { type: 'start'; id: string; plan?: RidePlan }
  | { type: 'plan'; plan: RidePlan }
  | { type: 'points'; points: TrackPoint[]; progressM: number }
  | { type: 'alert'; id: string };

/** Everything that is needed to resume or save a ride. */
export interface RideRecord {
  id: string;
  plan?: RidePlan;
  progressM: number;
  track: TrackPoint[];
  alertedIds: string[];
}

export function createRideRecord(id: string, plan?: RidePlan): RideRecord {
  return { id, plan, progressM: 0, track: [], alertedIds: [] };
}

/** The ride in progress as an append-only file, with one JSON entry per line. */
export class RideJournal {
  private readonly mutex = new Mutex();

  constructor(private readonly files: FileStorage) {}

  append(entry: JournalEntry): Promise<void> {
    // The line break comes first, so that an entry cut short by a kill cannot damage the next one.
    return this.runInOrder(() => this.files.append(JOURNAL_PATH, `\n${JSON.stringify(entry)}`));
  }

  remove(): Promise<void> {
    return this.runInOrder(() => this.files.remove(JOURNAL_PATH));
  }

  async readRecord(): Promise<RideRecord | undefined> {
    const text = (await this.files.readText(JOURNAL_PATH)) ?? '';
    let record: RideRecord | undefined;
    for (const line of text.split('\n')) {
      const [, entry] = attempt((): JournalEntry => JSON.parse(line));
      if (entry?.type === 'start') record = createRideRecord(entry.id, entry.plan);
      else if (entry && record) applyEntry(record, entry);
    }
    return record;
  }

  private async runInOrder(operation: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    await operation().finally(() => this.mutex.release());
  }
}

function applyEntry(record: RideRecord, entry: JournalEntry): void {
  switch (entry.type) {
    case 'plan':
      record.plan = entry.plan;
      record.progressM = 0;
      break;
    case 'points':
      record.track.push(...entry.points);
      record.progressM = entry.progressM;
      break;
    case 'alert':
      record.alertedIds.push(entry.id);
  }
}
