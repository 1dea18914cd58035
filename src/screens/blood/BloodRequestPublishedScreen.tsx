import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RequestOverview } from '../../components/blood/RequestOverview';
import { ContentCard } from '../../components/ContentCard';
import { NoticeBanner } from '../../components/NoticeBanner';
import { SuccessLayout } from '../../components/SuccessLayout';
import type { ScreenProps } from '../../routes';
import { ShareRequestAction } from './components/ShareRequestAction';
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
          {request && <ShareRequestAction request={request} />}
        </>
      }
    >
      {request && (
        <ContentCard accessible>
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
