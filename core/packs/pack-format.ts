import { z } from 'zod';

import {
  decodeContainer,
  encodeContainer,
  FormatError,
  type ContainerFormat,
} from '../binary/container.ts';
import type { Poi } from '../poi/poi.ts';

/** Increase it whenever the manifest or the format of any section changes. */
export const PACK_FORMAT_VERSION = 1;

const POI_FORMAT: ContainerFormat = { signature: 'CLPO', version: 1 };

const sectionSchema = z.object({ offset: z.int().nonnegative(), length: z.int().nonnegative() });

/** A pack is a PMTiles archive. Its JSON metadata locates the sections that follow the tiles. */
export const packManifestSchema = z.object({
  formatVersion: z.int(),
  graph: sectionSchema,
  places: sectionSchema,
  pois: sectionSchema,
  /** By code point range, such as `0-255`. */
  glyphs: z.record(z.string().regex(/^\d+-\d+$/), sectionSchema),
});

export type PackManifest = z.infer<typeof packManifestSchema>;
export type PackSection = z.infer<typeof sectionSchema>;

export function assertPackVersion(formatVersion: number): void {
  if (formatVersion === PACK_FORMAT_VERSION) return;
  throw new FormatError(
    formatVersion > PACK_FORMAT_VERSION ? 'NEWER_VERSION' : 'OLDER_VERSION',
    `The pack has format version ${formatVersion}; expected ${PACK_FORMAT_VERSION}`,
  );
}

export function encodePois(pois: Poi[]): Uint8Array {
  return encodeContainer(POI_FORMAT, { metadata: pois, arrays: {} });
}

export function decodePois(bytes: Uint8Array): Poi[] {
  return decodeContainer<Poi[], unknown>(POI_FORMAT, bytes).metadata;
}
