import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { BloodRequestDetail } from '../../../api/generated';
import { getRequestDetailOptions } from '../../../components/blood/requestDetailOptions';
import { QueryFallback } from '../../../components/QueryFallback';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SkeletonDetail } from '../../../components/SkeletonDetail';

interface RequestLoaderProps {
  title: string;
  requestId: string;
  children: (request: BloodRequestDetail) => ReactNode;
}

/** Delays a form until its initial values have arrived; a list's copy lacks the phone. */
export function RequestLoader({
  title,
  requestId,
  children,
}: RequestLoaderProps) {
  const requestQuery = useQuery(getRequestDetailOptions(requestId));

  return requestQuery.data ? (
    children(requestQuery.data)
  ) : (
    <ScreenLayout title={title} isScrollable>
      <QueryFallback query={requestQuery} skeleton={<SkeletonDetail />} />
    </ScreenLayout>
  );
}
