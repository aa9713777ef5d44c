/** Small, so that a test reaches a second page with three items. */
const PAGE_SIZE = 2;

export function createPage<Item>(
  items: Item[],
  query: URLSearchParams,
): { items: Item[]; nextCursor?: string } {
  const startIndex = Number(query.get('cursor'));
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : undefined,
  };
}
