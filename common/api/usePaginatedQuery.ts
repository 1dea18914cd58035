import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PaginatedQuery<Item> = UseInfiniteQueryResult<
  InfiniteData<Page<Item>>
> & {
  /** The items of every loaded page, in order. */
  items: Item[];
};

type PaginatedQueryOptions<
  Item,
  Failure,
  Key extends QueryKey,
  PageParam,
> = Omit<
  UseInfiniteQueryOptions<
    Page<Item>,
    Failure,
    InfiniteData<Page<Item>>,
    Key,
    PageParam
  >,
  'initialPageParam' | 'getNextPageParam' | 'select'
>;

/** Add the cursor handling that a list route's generated `…InfiniteOptions` lack. */
export function addPagingOptions<
  Item,
  Failure,
  Key extends QueryKey,
  PageParam,
>(
  options: PaginatedQueryOptions<Item, Failure, Key, PageParam>,
): UseInfiniteQueryOptions<
  Page<Item>,
  Failure,
  InfiniteData<Page<Item>>,
  Key,
  PageParam
> {
  return {
    ...options,
    // A generated query function takes a cursor or an object of request overrides.
    initialPageParam: {} as PageParam,
    getNextPageParam: page => page.nextCursor as PageParam | null,
  };
}

/** Page through a list route, given its generated `…InfiniteOptions`. */
export function usePaginatedQuery<
  Item,
  Failure extends Error,
  Key extends QueryKey,
  PageParam,
>(
  options: PaginatedQueryOptions<Item, Failure, Key, PageParam>,
): PaginatedQuery<Item> {
  const query = useInfiniteQuery(addPagingOptions(options));
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );

  return { ...query, items };
}
