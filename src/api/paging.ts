import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export type Pages<Item> = InfiniteData<Page<Item>>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Pages<Item>>;

/** Spread into the options of an infinite query over one of the API's cursor lists. */
export const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | undefined => page.nextCursor,
};

export function listItems<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

/** Returns a `setQueryData` updater that replaces the items of each cached page. */
export function mapPages<Item>(
  mapItems: (items: Item[], pageIndex: number) => Item[],
): (data: Pages<Item> | undefined) => Pages<Item> | undefined {
  return (data) =>
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
    };
}
