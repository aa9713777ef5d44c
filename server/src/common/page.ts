export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export type PageRow<Item> = Item & { cursor: string };

/** `rows` comes from a query with `LIMIT pageSize + 1`; the extra row proves that more follow. */
export function createPage<Item>(rows: PageRow<Item>[], pageSize: number): Page<Item> {
  return {
    items: rows.slice(0, pageSize).map(({ cursor, ...item }) => item as Item),
    nextCursor: rows.length > pageSize ? rows[pageSize - 1].cursor : undefined,
  };
}
