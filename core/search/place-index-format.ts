import { decodeContainer, encodeContainer, type ContainerFormat } from '../binary/container.ts';
import type { PlaceIndex } from './place-index.ts';

const PLACE_INDEX_FORMAT: ContainerFormat = { signature: 'CLPI', version: 1 };

type Metadata = Pick<PlaceIndex, 'isNumberFirst' | 'texts' | 'tokens'>;
type Arrays = Omit<PlaceIndex, keyof Metadata>;

export function encodePlaceIndex({
  isNumberFirst,
  texts,
  tokens,
  ...arrays
}: PlaceIndex): Uint8Array {
  return encodeContainer(PLACE_INDEX_FORMAT, {
    metadata: { isNumberFirst, texts, tokens },
    arrays,
  });
}

/** Returns an index that views `bytes`. Throws `FormatError` for damaged or incompatible data. */
export function decodePlaceIndex(bytes: Uint8Array): PlaceIndex {
  const { metadata, arrays } = decodeContainer<Metadata, Arrays>(PLACE_INDEX_FORMAT, bytes);
  return { ...metadata, ...arrays };
}
