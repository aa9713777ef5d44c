import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { getHeapStatistics } from 'node:v8';

import { OSMTransform } from 'osm-pbf-parser-node';

import { OSM_TAG_KEYS, type OsmTags } from './osm-tags.ts';

const SIGNATURE = 'OSMHeader';
const SIGNATURE_END_OFFSET = 32;
/** The heap that an import needs for each byte of a city's file. */
const HEAP_BYTES_PER_FILE_BYTE = 16;
const BYTES_PER_MB = 1_000_000;

export interface NodeElement {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface WayElement {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface RelationElement {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement =
  | { type?: undefined; osmosis_replication_timestamp: number }
  | NodeElement
  | WayElement
  | RelationElement;

/** Turns the exceptions of `OSMTransform`, which would be uncaught, into stream errors. */
class OsmDecoder extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new Error(`a data block is corrupt (${String(cause)})`, { cause }));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new Error('the file is truncated; download it again', { cause }));
    }
  }
}

function assertFitsInHeap(fileBytes: number): void {
  const maxBytes = getHeapStatistics().heap_size_limit / HEAP_BYTES_PER_FILE_BYTE;
  if (fileBytes <= maxBytes) return;
  throw new Error(
    `the file exceeds the ${Math.floor(maxBytes / BYTES_PER_MB)} MB that fit in Node's heap; ` +
      'crop it with osmium extract, or raise --max-old-space-size in NODE_OPTIONS',
  );
}

/** Streams the header and every element of an .osm.pbf file to `onElement`. */
export async function readOsmElements(
  path: string,
  onElement: (element: OsmElement) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const firstBytes = await buffer(createReadStream(path, { end: SIGNATURE_END_OFFSET }));
  if (!firstBytes.includes(SIGNATURE)) throw new Error('the file is not in the .osm.pbf format');

  const { size } = await stat(path);
  assertFitsInHeap(size);

  const file = createReadStream(path);
  const keys = [...OSM_TAG_KEYS];
  const decoder = new OsmDecoder({ withTags: { node: keys, way: keys, relation: keys } });
  await pipeline(file, decoder, async (blocks: AsyncIterable<OsmElement[]>) => {
    for await (const elements of blocks) {
      for (const element of elements) onElement(element);
      onProgress?.(file.bytesRead / size);
    }
  });
}
