/** Detects accidental damage. It reads whole 32-bit words, which is fast enough without a JIT. */
export function computeChecksum({ buffer, byteOffset, byteLength }: ArrayBufferView): number {
  const words = new Int32Array(buffer, byteOffset, byteLength >>> 2);
  const wordCount = words.length;
  let checksum = 0;
  for (let index = 0; index < wordCount; index++) {
    checksum = ((checksum << 5) | ((checksum >> 27) & 31)) ^ words[index];
  }
  return checksum >>> 0;
}
