import { openPack, type PackReader } from '../../../core/packs/open-pack.ts';
import { LABEL_FONT } from '../../../core/tiles/label-font.ts';
import type { Pack } from '../../store/packs/pack.ts';
import type { FileStorage } from '../files/file-storage.ts';

const PACK_DIRECTORY = 'packs';
/** Shared by all packs, because a map style has one glyph URL. */
const GLYPH_DIRECTORY = 'glyphs';

/** Each version has its own file, so an update never touches the pack in use. */
export function getPackPath({ md5 }: Pack): string {
  return `${PACK_DIRECTORY}/${md5}.pmtiles`;
}

export function getGlyphUrlTemplate(files: FileStorage): string {
  return `${files.getUri(GLYPH_DIRECTORY)}/{fontstack}/{range}.pbf`;
}

export async function openPackFile(files: FileStorage, pack: Pack): Promise<PackReader> {
  const path = getPackPath(pack);
  return openPack({
    sizeBytes: (await files.getSize(path)) ?? 0,
    readBytes: (offset, length) => files.readRange(path, offset, length),
  });
}

export async function extractGlyphs(files: FileStorage, reader: PackReader): Promise<void> {
  for (const { range, bytes } of await reader.readGlyphs()) {
    await files.write(`${GLYPH_DIRECTORY}/${LABEL_FONT}/${range}.pbf`, bytes);
  }
}

/** `listUsedPacks` is called after the files are listed, so a new download is never removed. */
export async function removeUnusedFiles(
  files: FileStorage,
  listUsedPacks: () => Pack[],
): Promise<void> {
  for (const name of await files.listNames(PACK_DIRECTORY)) {
    const path = `${PACK_DIRECTORY}/${name}`;
    if (!listUsedPacks().map(getPackPath).includes(path)) await files.remove(path);
  }
  if (listUsedPacks().length === 0) await files.remove(GLYPH_DIRECTORY);
}
