/**
 * Joins lines of node indexes that share an end into longer lines. Unless `isDirected`, a line is
 * reversed where that lets it join.
 */
export function joinLines(lines: number[][], { isDirected = false } = {}): number[][] {
  const linesByEnd = new Map<number, number[][]>();
  for (const line of lines) {
    for (const end of [line[0], line[line.length - 1]]) {
      linesByEnd.set(end, [...(linesByEnd.get(end) ?? []), line]);
    }
  }
  const remainingLines = new Set(lines);

  function extendChain(chain: number[], isForward: boolean): number[] {
    for (;;) {
      const end = chain[chain.length - 1];
      const next = linesByEnd
        .get(end)
        ?.find(
          (line) => remainingLines.has(line) && (!isDirected || (line[0] === end) === isForward),
        );
      if (!next) return chain;
      remainingLines.delete(next);
      chain.push(...(next[0] === end ? next : next.toReversed()).slice(1));
    }
  }

  const chains: number[][] = [];
  for (const line of remainingLines) {
    remainingLines.delete(line);
    chains.push(extendChain(extendChain(line.toReversed(), false).reverse(), true));
  }
  return chains;
}
