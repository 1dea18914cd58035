import {
  getAvailableData,
  type QueryState,
} from '@damla/common/api/queryState';
import type { ReactNode } from 'react';
import { QueryFallback } from './QueryFallback';
import { SkeletonDetail } from './SkeletonDetail';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or the state that explains its absence. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonDetail />,
  children,
}: QueryContentProps<Data>) {
  const data = getAvailableData(query);
  if (data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  return (
    <>
      <StaleDataBanner query={query} />
      {children(data)}
    </>
  );
}
