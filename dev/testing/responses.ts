import type { Page } from '@damla/common/api/usePaginatedQuery';
import { HttpError } from './inMemoryServer';

const DEFAULT_PAGE_SIZE = 20;

/** Return the page of `items` that the request's `cursor` and `limit` select. */
export function getPage<Item>(
  items: Item[],
  query: URLSearchParams,
): Page<Item> {
  const start = Number(query.get('cursor') ?? 0);
  const end = start + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

/** Return the item with `id`, or answer 404. */
export function getById<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new HttpError(404, 'not_found');
  }
  return item;
}
