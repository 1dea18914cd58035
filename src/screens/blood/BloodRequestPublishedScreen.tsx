import PhoneCall from 'lucide-react-native/icons/phone-call';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import {
  RequestOverview,
  type RequestProps,
} from '../../components/blood/RequestOverview';
import { useRequestSharing } from '../../components/blood/useRequestSharing';
import { ContentCard } from '../../components/ContentCard';
import { NoticeBanner } from '../../components/NoticeBanner';
import { SuccessLayout } from '../../components/SuccessLayout';
import type { ScreenProps } from '../../routes';
import { useBloodRequest } from './hooks/useBloodRequest';

export function BloodRequestPublishedScreen({
  route,
  navigation,
}: ScreenProps<'BloodRequestPublished'>) {
  const { t } = useTranslation('blood');
  const { data: request } = useBloodRequest(route.params.requestId);

  return (
    <SuccessLayout
      title={t('published.title')}
      message={t('published.message')}
      footer={
        <>
          <ActionButton
            label={t('published.watch')}
            tone="danger"
            onPress={() =>
              navigation.replace('BloodRequestDetail', route.params)
            }
          />
          {request && <ShareAction request={request} />}
        </>
      }
    >
      {request && (
        <ContentCard>
          <RequestOverview request={request} />
        </ContentCard>
      )}
      <NoticeBanner
        tone="neutral"
        icon={PhoneCall}
        message={t('published.keepPhone')}
      />
    </SuccessLayout>
  );
}

function ShareAction({ request }: RequestProps) {
  const { t } = useTranslation('blood');
  const { startSharing, shareSheet } = useRequestSharing(request);

  return (
    <>
      <ActionButton
        label={t('share.action')}
        icon={Share2}
        variant="outline"
        tone="neutral"
        onPress={startSharing}
      />
      {shareSheet}
    </>
  );
}
