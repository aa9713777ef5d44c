import { readInputFile } from '../read-input-file.ts';
import { OsmExtractBuilder } from './osm-extract-builder.ts';
import type { OsmExtract } from './osm-extract.ts';
import { readOsmElements } from './read-osm-elements.ts';

export async function readOsmExtract(
  path: string,
  onProgress?: (fraction: number) => void,
): Promise<OsmExtract> {
  const builder = new OsmExtractBuilder();
  await readInputFile(path, () =>
    readOsmElements(path, (element) => builder.addElement(element), onProgress),
  );
  return builder.buildExtract();
}
