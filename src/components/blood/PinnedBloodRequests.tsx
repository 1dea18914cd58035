import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useTranslation } from 'react-i18next';
import { listBloodRequestsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { SectionHeader } from '../SectionHeader';
import { ShowMoreLink } from '../ShowMoreLink';
import { BloodRequestCard } from './BloodRequestCard';

const PAGE_SIZE = 3;

/** The open requests that a community's members pinned. Renders nothing without any. */
export function PinnedBloodRequests({ communityId }: { communityId: string }) {
  const { t } = useTranslation('blood');
  const requestsQuery = usePaginatedQuery(
    listBloodRequestsInfiniteOptions({
      query: { communityId, limit: PAGE_SIZE },
    }),
  );
  if (requestsQuery.items.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('feed.pinned')} />
      {requestsQuery.items.map(request => (
        <BloodRequestCard key={request.id} request={request} />
      ))}
      <ShowMoreLink query={requestsQuery} />
    </>
  );
}
