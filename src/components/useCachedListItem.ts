import type { Page } from '@damla/common/api/usePaginatedQuery';
import { type InfiniteData, useQueryClient } from '@tanstack/react-query';

/** Find the newest copy of an item among the cached pages of the list route `operationId`. */
export function useCachedListItem<Item extends { id: string }>(
  operationId: string,
  itemId: string,
  idField: keyof Item = 'id',
): { data: Item; dataUpdatedAt: number } | undefined {
  const listQueries = useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: [{ _id: operationId, _infinite: true }] });

  return listQueries
    .flatMap(({ state }) => {
      const pages = (state.data as InfiniteData<Page<Item>> | undefined)?.pages;
      const data = pages
        ?.flatMap(page => page.items)
        .find(item => item[idField] === itemId);
      return data ? [{ data, dataUpdatedAt: state.dataUpdatedAt }] : [];
    })
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .at(0);
}
