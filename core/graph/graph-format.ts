import { decodeContainer, encodeContainer, type ContainerFormat } from '../binary/container.ts';
import type { GraphMetadata, StreetGraph } from './street-graph.ts';

const GRAPH_FORMAT: ContainerFormat = { signature: 'CLSG', version: 1 };

type GraphArrays = Omit<StreetGraph, 'metadata'>;

export function encodeStreetGraph({ metadata, ...arrays }: StreetGraph): Uint8Array {
  return encodeContainer(GRAPH_FORMAT, { metadata, arrays });
}

/** Returns a graph that views `bytes`. Throws `FormatError` for damaged or incompatible data. */
export function decodeStreetGraph(bytes: Uint8Array): StreetGraph {
  const { metadata, arrays } = decodeContainer<GraphMetadata, GraphArrays>(GRAPH_FORMAT, bytes);
  return { metadata, ...arrays };
}
