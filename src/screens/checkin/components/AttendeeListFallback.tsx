import type { QueryState } from '@damla/common/api/queryState';
import { QueryFallback } from '../../../components/QueryFallback';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SkeletonRow } from '../../../components/SkeletonRow';

const SKELETON_ROW_COUNT = 5;

/** A staff screen before the attendee list is on the phone. */
export function AttendeeListFallback({
  title,
  query,
}: {
  title: string;
  query: QueryState;
}) {
  return (
    <ScreenLayout title={title} isScrollable>
      <QueryFallback
        query={query}
        skeleton={<SkeletonRow />}
        skeletonCount={SKELETON_ROW_COUNT}
      />
    </ScreenLayout>
  );
}
