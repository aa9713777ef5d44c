import { assertPackVersion } from '../../../core/packs/pack-format.ts';
import type { Pack } from '../../store/packs/pack.ts';
import { runWithTimeout } from '../../utils/run-with-timeout.ts';
import type { AppServices } from '../app-services.ts';
import { DownloadError } from './pack-failure.ts';
import { extractGlyphs, getPackPath, openPackFile } from './pack-files.ts';

const CHUNK_BYTES = 1024 * 1024;
/** Lets a chunk arrive at 200 kbit/s. */
const CHUNK_TIMEOUT_MS = 45_000;
/** Stays free, so that a download never stops a ride from being saved. */
const RESERVED_BYTES = 50_000_000;

interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** Appends the missing bytes to the file of `pack`, and resolves when the file is verified. */
export async function downloadPack(
  services: AppServices,
  pack: Pack,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const { files } = services;
  const path = getPackPath(pack);
  assertPackVersion(pack.formatVersion);

  let receivedBytes = (await files.getSize(path)) ?? 0;
  const requiredBytes = pack.sizeBytes - receivedBytes + RESERVED_BYTES;
  if ((await files.getFreeBytes()) < requiredBytes) {
    throw new DownloadError('storage', `Fewer than ${requiredBytes} bytes are free`);
  }

  while (receivedBytes < pack.sizeBytes) {
    const chunk = await fetchChunk(services, pack, receivedBytes, signal);
    await files.append(path, chunk).catch(throwStorageError);
    receivedBytes += chunk.length;
    onProgress(receivedBytes);
  }

  if ((await files.getMd5(path)) !== pack.md5) {
    await files.remove(path);
    onProgress(0);
    throw new DownloadError(
      'damaged',
      `The file of pack ${pack.id} does not match md5 ${pack.md5}`,
    );
  }
  await extractGlyphs(files, await openPackFile(files, pack)).catch(throwStorageError);
}

/** The API client buffers responses as text, so this uses `fetch` directly. */
function fetchChunk(
  { apiBaseUrl, fetch }: AppServices,
  { id, md5 }: Pack,
  offset: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  return runWithTimeout({ signal, timeoutMs: CHUNK_TIMEOUT_MS }, async (requestSignal) => {
    const response = await fetch(
      `${apiBaseUrl}/v1/packs/${encodeURIComponent(id)}/versions/${md5}`,
      {
        headers: { Range: `bytes=${offset}-${offset + CHUNK_BYTES - 1}` },
        signal: requestSignal,
      },
    );
    if (response.status !== 206) {
      const failure = response.status === 404 ? 'outdated' : 'network';
      throw new DownloadError(failure, `Received HTTP status ${response.status}; expected 206`);
    }
    const chunk = new Uint8Array(await response.arrayBuffer());
    if (chunk.length === 0) throw new Error(`The range at offset ${offset} is empty`);
    return chunk;
  });
}

function throwStorageError(cause: unknown): never {
  throw new DownloadError('storage', 'A file of the pack could not be written', { cause });
}
