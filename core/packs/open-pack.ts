import { attempt } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import { bytesToHeader } from 'pmtiles';

import { FormatError } from '../binary/container.ts';
import { decodeStreetGraph } from '../graph/graph-format.ts';
import type { StreetGraph } from '../graph/street-graph.ts';
import type { Poi } from '../poi/poi.ts';
import { decodePlaceIndex } from '../search/place-index-format.ts';
import type { PlaceIndex } from '../search/place-index.ts';
import {
  assertPackVersion,
  decodePois,
  packManifestSchema,
  type PackManifest,
  type PackSection,
} from './pack-format.ts';
import { PMTILES_HEADER_BYTES, PMTILES_SIGNATURE } from './pmtiles-header.ts';

interface PackFile {
  sizeBytes: number;
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

/** Each method reads only its own section, and rejects with `FormatError` if that is damaged. */
export interface PackReader {
  readGraph: () => Promise<StreetGraph>;
  readPlaceIndex: () => Promise<PlaceIndex>;
  readPois: () => Promise<Poi[]>;
  readGlyphs: () => Promise<{ range: string; bytes: Uint8Array }[]>;
}

/** Rejects with `FormatError` unless `file` is a pack of the supported format version. */
export async function openPack(file: PackFile): Promise<PackReader> {
  const { graph, places, pois, glyphs } = await readManifest(file);
  return {
    readGraph: async () => decodeStreetGraph(await readSection(file, graph)),
    readPlaceIndex: async () => decodePlaceIndex(await readSection(file, places)),
    readPois: async () => decodePois(await readSection(file, pois)),
    readGlyphs: () =>
      Promise.all(
        Object.entries(glyphs).map(async ([range, section]) => ({
          range,
          bytes: await readSection(file, section),
        })),
      ),
  };
}

async function readSection(file: PackFile, { offset, length }: PackSection): Promise<Uint8Array> {
  if (offset + length > file.sizeBytes) {
    throw new FormatError(
      'MALFORMED',
      `A section ends at byte ${offset + length} of a pack of ${file.sizeBytes} bytes`,
    );
  }
  return file.readBytes(offset, length);
}

async function readManifest(file: PackFile): Promise<PackManifest> {
  const headerBytes = await readSection(file, { offset: 0, length: PMTILES_HEADER_BYTES });
  if (strFromU8(headerBytes.subarray(0, PMTILES_SIGNATURE.length)) !== PMTILES_SIGNATURE) {
    throw new FormatError('MALFORMED', 'The pack does not start with a PMTiles version 3 header');
  }
  const header = bytesToHeader(new Uint8Array(headerBytes).buffer);
  return parseManifest(
    await readSection(file, {
      offset: header.jsonMetadataOffset,
      length: header.jsonMetadataLength,
    }),
  );
}

function parseManifest(bytes: Uint8Array): PackManifest {
  const [, json] = attempt((): unknown => JSON.parse(strFromU8(bytes)));
  const version = packManifestSchema.pick({ formatVersion: true }).safeParse(json)
    .data?.formatVersion;
  if (version !== undefined) assertPackVersion(version);

  const { data: manifest, error } = packManifestSchema.safeParse(json);
  if (error) throw new FormatError('MALFORMED', `The pack's manifest is invalid: ${error.message}`);
  return manifest;
}
