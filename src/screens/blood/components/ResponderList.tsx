import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import type { BloodResponseDetail } from '../../../api/generated';
import { listBloodResponsesInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import type { RequestProps } from '../../../components/blood/RequestOverview';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { Monogram } from '../../../components/Monogram';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { QueryFallback } from '../../../components/QueryFallback';
import { ShowMoreLink } from '../../../components/ShowMoreLink';
import { SkeletonRow } from '../../../components/SkeletonRow';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { ShareRequestAction } from './ShareRequestAction';

/** The creator's view of who is coming. Push messages keep it current. */
export function ResponderList({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const responsesQuery = usePaginatedQuery(
    listBloodResponsesInfiniteOptions({ path: { request_id: request.id } }),
  );

  if (responsesQuery.items.length > 0) {
    return (
      <>
        <GroupedCard>
          {responsesQuery.items.map(response => (
            <ResponderRow key={response.id} response={response} />
          ))}
        </GroupedCard>
        <ShowMoreLink query={responsesQuery} />
      </>
    );
  }
  if (request.responderCount > 0) {
    return <QueryFallback query={responsesQuery} skeleton={<SkeletonRow />} />;
  }
  return request.status === 'open' ? (
    <>
      <NoticeBanner icon={Radio} message={t('responders.waiting')} />
      <ShareRequestAction request={request} />
    </>
  ) : null;
}

function ResponderRow({ response }: { response: BloodResponseDetail }) {
  const { t } = useTranslation('blood');
  const { formatElapsedTime } = useFormatters();
  const time = formatElapsedTime(response.offeredAt, useCurrentTime());

  return (
    <ListRow
      leading={<Monogram name={response.displayName} shape="circle" />}
      title={response.displayName}
      subtitle={t('responders.offered', { time })}
    />
  );
}
