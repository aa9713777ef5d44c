export const MISSING_NODE = -1;

const GOLDEN_RATIO_HASH = 0x9e3779b1;

/**
 * Returns a lookup from a node id to its index in `nodeIds`, or `MISSING_NODE`.
 * It is an open-addressing hash table, because a `Map` holds at most 2^24 entries.
 */
export function indexNodeIds(nodeIds: ArrayLike<number>): (nodeId: number) => number {
  const bitCount = Math.ceil(Math.log2(nodeIds.length * 1.5 + 2));
  const slots = new Int32Array(2 ** bitCount).fill(MISSING_NODE);

  function findSlot(nodeId: number): number {
    let slot = Math.imul(nodeId, GOLDEN_RATIO_HASH) >>> (32 - bitCount);
    while (slots[slot] !== MISSING_NODE && nodeIds[slots[slot]] !== nodeId) {
      slot = (slot + 1) % slots.length;
    }
    return slot;
  }

  for (let index = 0; index < nodeIds.length; index++) slots[findSlot(nodeIds[index])] = index;
  return (nodeId) => slots[findSlot(nodeId)];
}
