import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import type { FileStorage } from '../../../src/services/files/file-storage.ts';
import { FAKE_FILE_SCHEME } from '../../../test/fakes/fake-file-storage.ts';

const ARCHIVE_URL = /^pmtiles:\/\/(.+\.pmtiles).*$/;

/** Lets maplibre-gl read packs and glyphs from the fake files, as MapLibre Native reads real ones. */
export function registerFileProtocols(files: FileStorage): void {
  const toPath = (uri: string): string => uri.replace(`${FAKE_FILE_SCHEME}://`, '');
  const protocol = new Protocol();

  addProtocol(FAKE_FILE_SCHEME, async ({ url }) => {
    const bytes = await files.readBytes(toPath(url));
    if (!bytes) throw new Error(`The file ${url} does not exist`);
    return { data: bytes.slice().buffer };
  });

  addProtocol('pmtiles', (request, controller) => {
    const uri = request.url.replace(ARCHIVE_URL, '$1');
    const getBytes = async (offset: number, length: number): Promise<{ data: ArrayBuffer }> => ({
      data: (await files.readRange(toPath(uri), offset, length)).slice().buffer,
    });
    if (!protocol.get(uri)) protocol.add(new PMTiles({ getKey: () => uri, getBytes }));
    return protocol.tile(request, controller);
  });
}
