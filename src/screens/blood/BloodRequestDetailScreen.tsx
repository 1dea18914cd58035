import { invalidateTags } from '@damla/common/api/invalidation';
import { getAvailableData } from '@damla/common/api/queryState';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ShareRequestButton } from '../../components/blood/ShareRequestButton';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { ScreenProps } from '../../routes';
import { RequestActionBar } from './components/RequestActionBar';
import { RequestDetails } from './components/RequestDetails';
import { useBloodRequest } from './hooks/useBloodRequest';

export function BloodRequestDetailScreen({
  route,
}: ScreenProps<'BloodRequestDetail'>) {
  const { t } = useTranslation('blood');
  const queryClient = useQueryClient();
  const requestQuery = useBloodRequest(route.params.requestId);
  const request = getAvailableData(requestQuery);

  return (
    <ScreenLayout
      title={t(request?.isOwn ? 'detail.ownTitle' : 'detail.title')}
      background="card"
      isScrollable
      onRefresh={() => invalidateTags(queryClient, ['blood'])}
      actions={
        request?.status === 'open' && <ShareRequestButton request={request} />
      }
      footer={request && <RequestActionBar request={request} />}
    >
      <QueryContent query={requestQuery}>
        {data => <RequestDetails request={data} />}
      </QueryContent>
    </ScreenLayout>
  );
}
