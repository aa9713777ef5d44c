export const MISSING_NODE = -1;

const GOLDEN_RATIO_HASH = 0x9e3779b1;
/** This many consecutive ids take adjacent slots, so the nodes of a way share cache lines. */
const RUN_LENGTH = 8;

/**
 * Returns a lookup from a node id to its index in `nodeIds`, or `MISSING_NODE`.
 * It is an open-addressing hash table, because a `Map` holds at most 2^24 entries.
 */
export function indexNodeIds(nodeIds: ArrayLike<number>): (nodeId: number) => number {
  const bitCount = Math.ceil(Math.log2(nodeIds.length * 1.5 + 2));
  const slots = new Int32Array(2 ** bitCount).fill(MISSING_NODE);
  const slotMask = slots.length - 1;

  function findSlot(nodeId: number): number {
    const runHash = Math.imul(nodeId / RUN_LENGTH, GOLDEN_RATIO_HASH) >>> (32 - bitCount);
    let slot = (runHash + (nodeId & (RUN_LENGTH - 1))) & slotMask;
    while (slots[slot] !== MISSING_NODE && nodeIds[slots[slot]] !== nodeId) {
      slot = (slot + 1) & slotMask;
    }
    return slot;
  }

  for (let index = 0; index < nodeIds.length; index++) slots[findSlot(nodeIds[index])] = index;
  return (nodeId) => slots[findSlot(nodeId)];
}
