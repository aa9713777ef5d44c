import { z } from 'zod';

/** One version of the offline map of an area. */
export const packSchema = z.object({
  id: z.string(),
  md5: z.string().regex(/^[0-9a-f]{32}$/),
  name: z.string(),
  regionName: z.string(),
  importId: z.string(),
  districts: z.array(z.string()),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  sizeBytes: z.number(),
  formatVersion: z.number(),
  dataDate: z.string().nullable(),
  updatedAt: z.string(),
});

const packDownloadSchema = z.object({
  pack: packSchema,
  status: z.enum(['queued', 'downloading', 'failed']),
  receivedBytes: z.number(),
  failure: z.enum(['network', 'storage', 'damaged', 'outdated', 'newerFormat']).optional(),
});

/** During an update, an area has both a ready pack and a download. */
export const storedPacksSchema = z.object({
  readyPacks: z.array(packSchema),
  downloads: z.array(packDownloadSchema),
});

export type Pack = z.infer<typeof packSchema>;
export type PackDownload = z.infer<typeof packDownloadSchema>;
export type PackFailure = NonNullable<PackDownload['failure']>;
export type StoredPacks = z.infer<typeof storedPacksSchema>;
