import type { Page } from '@damla/common/api/usePaginatedQuery';

const MAX_PAGE_SIZE = 100;

type FetchPage<Item> = (pageQuery: {
  cursor?: string;
  limit: number;
}) => Promise<{ data: Page<Item> }>;

/** Return every item of a list route, for a menu or picker that cannot paginate. */
export async function fetchAllPages<Item>(
  fetchPage: FetchPage<Item>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
