import type { PaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { Skeleton } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './PaginatedRows.module.css';
import { PaginationFooter } from './PaginationFooter';

interface PaginatedRowsProps<Item> {
  query: PaginatedQuery<Item>;
  emptyState?: ReactNode;
  /** Returns the row's content, optionally followed by its action. */
  children: (item: Item) => ReactNode;
}

/** A short list inside a `SectionCard`, with its loading, empty and error states. */
export function PaginatedRows<Item extends { id: string }>({
  query,
  emptyState,
  children,
}: PaginatedRowsProps<Item>) {
  if (query.isPending) {
    return <Skeleton aria-busy h={44} />;
  }
  if (query.items.length === 0 && !query.isError) {
    return emptyState;
  }
  return (
    <div>
      <ul className={classes.rows}>
        {query.items.map(item => (
          <li key={item.id}>{children(item)}</li>
        ))}
      </ul>
      {(query.hasNextPage || query.isError) && (
        <PaginationFooter query={query} />
      )}
    </div>
  );
}
