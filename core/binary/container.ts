import { strFromU8, strToU8 } from 'fflate';

import { computeChecksum } from './checksum.ts';

const ARRAY_TYPES = { Uint8Array, Uint16Array, Uint32Array, Int32Array, Float32Array };
const ALIGNMENT_BYTES = 8;

// The header is five little-endian 32-bit fields, starting with the signature.
const VERSION_OFFSET = 4;
const BYTE_LENGTH_OFFSET = 8;
const CHECKSUM_OFFSET = 12;
const MANIFEST_LENGTH_OFFSET = 16;
const HEADER_BYTES = 20;

export type NumericArray = Uint8Array | Uint16Array | Uint32Array | Int32Array | Float32Array;

export interface ContainerFormat {
  /** Four ASCII characters. */
  signature: string;
  version: number;
}

/** Named typed arrays with JSON metadata. */
interface Container<Metadata, Arrays> {
  metadata: Metadata;
  arrays: Arrays;
}

type Manifest<Metadata> = Container<
  Metadata,
  { name: string; type: keyof typeof ARRAY_TYPES; length: number }[]
>;

type FormatErrorCode = 'MALFORMED' | 'NEWER_VERSION' | 'OLDER_VERSION';

export class FormatError extends Error {
  readonly code: FormatErrorCode;

  constructor(code: FormatErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function encodeContainer(
  format: ContainerFormat,
  { metadata, arrays }: Container<unknown, Record<string, NumericArray>>,
): Uint8Array {
  const entries = Object.entries(arrays).map(([name, array]) => ({
    name,
    type: array[Symbol.toStringTag],
    length: array.length,
  }));
  const manifest = strToU8(JSON.stringify({ metadata, arrays: entries }));
  let offset = alignOffset(HEADER_BYTES + manifest.length);
  const bytes = new Uint8Array(
    Object.values(arrays).reduce((end, array) => alignOffset(end + array.byteLength), offset),
  );
  bytes.set(strToU8(format.signature));
  bytes.set(manifest, HEADER_BYTES);
  for (const array of Object.values(arrays)) {
    bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset);
    offset = alignOffset(offset + array.byteLength);
  }

  const header = new DataView(bytes.buffer);
  header.setUint32(VERSION_OFFSET, format.version, true);
  header.setUint32(BYTE_LENGTH_OFFSET, bytes.length, true);
  header.setUint32(MANIFEST_LENGTH_OFFSET, manifest.length, true);
  header.setUint32(CHECKSUM_OFFSET, computeChecksum(bytes.subarray(MANIFEST_LENGTH_OFFSET)), true);
  return bytes;
}

/** Returns arrays that are views of `input`, which is copied only if it is not 8-byte aligned. */
export function decodeContainer<Metadata, Arrays>(
  format: ContainerFormat,
  input: Uint8Array,
): Container<Metadata, Arrays> {
  const bytes = input.byteOffset % ALIGNMENT_BYTES === 0 ? input : new Uint8Array(input);
  const manifestEnd = HEADER_BYTES + readValidHeader(format, bytes).manifestLength;
  const manifest: Manifest<Metadata> = JSON.parse(
    strFromU8(bytes.subarray(HEADER_BYTES, manifestEnd)),
  );

  const arrays: Record<string, NumericArray> = {};
  let offset = alignOffset(bytes.byteOffset + manifestEnd);
  for (const { name, type, length } of manifest.arrays) {
    arrays[name] = new ARRAY_TYPES[type](bytes.buffer as ArrayBuffer, offset, length);
    offset = alignOffset(offset + arrays[name].byteLength);
  }
  return { metadata: manifest.metadata, arrays: arrays as Arrays };
}

function readValidHeader(
  { signature, version }: ContainerFormat,
  bytes: Uint8Array,
): { manifestLength: number } {
  if (bytes.length < HEADER_BYTES || strFromU8(bytes.subarray(0, VERSION_OFFSET)) !== signature) {
    throw new FormatError('MALFORMED', `The data does not start with a ${signature} header`);
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const storedVersion = header.getUint32(VERSION_OFFSET, true);
  if (storedVersion !== version) {
    throw new FormatError(
      storedVersion > version ? 'NEWER_VERSION' : 'OLDER_VERSION',
      `${signature} data has format version ${storedVersion}; expected ${version}`,
    );
  }
  const byteLength = header.getUint32(BYTE_LENGTH_OFFSET, true);
  if (byteLength !== bytes.length) {
    throw new FormatError(
      'MALFORMED',
      `${signature} data has ${bytes.length} bytes; expected ${byteLength}`,
    );
  }
  const checksum = computeChecksum(bytes.subarray(MANIFEST_LENGTH_OFFSET));
  if (checksum !== header.getUint32(CHECKSUM_OFFSET, true)) {
    throw new FormatError('MALFORMED', `${signature} data does not match its checksum`);
  }
  return { manifestLength: header.getUint32(MANIFEST_LENGTH_OFFSET, true) };
}

function alignOffset(offset: number): number {
  return Math.ceil(offset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}
