import { pick } from 'es-toolkit';
import { z } from 'zod';

import { HAZARD_STATUSES, HAZARD_TYPES, HAZARD_VOTES } from '../../../core/hazards/hazard.ts';
import type { KnownHazards } from '../../store/hazards/hazards-slice.ts';
import { logError } from '../../utils/log-error.ts';
import type { FileStorage } from '../files/file-storage.ts';

const CACHE_PATH = 'hazards-v1.json';

const hazardSchema = z.object({
  id: z.string(),
  type: z.enum(HAZARD_TYPES),
  lat: z.number(),
  lng: z.number(),
  note: z.string().nullable(),
  confirms: z.number(),
  peerConfirms: z.number(),
  dismisses: z.number(),
  flags: z.number(),
  status: z.enum(HAZARD_STATUSES),
  revision: z.number(),
  createdAt: z.string(),
  lastConfirmedAt: z.string(),
});

const cacheSchema = z.object({
  items: z.array(hazardSchema),
  updatedAt: z.number().optional(),
  ownVotes: z.record(z.string(), z.enum(HAZARD_VOTES)),
});

/** An unreadable cache counts as missing, because the server supplies its content again. */
export async function readHazardCache(files: FileStorage): Promise<KnownHazards | undefined> {
  try {
    const text = await files.readText(CACHE_PATH);
    return text === undefined ? undefined : cacheSchema.parse(JSON.parse(text));
  } catch (error) {
    logError(error);
    return undefined;
  }
}

export function writeHazardCache(files: FileStorage, hazards: KnownHazards): Promise<void> {
  const { items, updatedAt } = hazards;
  const knownIds = items.map(({ id }) => id);
  const ownVotes = pick(hazards.ownVotes, knownIds);
  return files.write(CACHE_PATH, JSON.stringify({ items, updatedAt, ownVotes }));
}
