import { getAvailableData } from '@damla/common/api/queryState';
import { useQuery } from '@tanstack/react-query';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { getApplicationOptions } from '../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../components/ActionButton';
import { ContentCard } from '../../components/ContentCard';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionHeader } from '../../components/SectionHeader';
import { ThemedText } from '../../components/ThemedText';
import type { ScreenProps } from '../../routes';
import { canWithdraw } from './applicationStatus';
import { ApplicationTimeline } from './components/ApplicationTimeline';
import { ListingSummaryCard } from './components/ListingSummaryCard';
import { WithdrawButton } from './components/WithdrawButton';

export function ApplicationDetailScreen({
  route,
  navigation,
}: ScreenProps<'ApplicationDetail'>) {
  const { applicationId } = route.params;
  const { t } = useTranslation('discover');
  const applicationQuery = useQuery(
    getApplicationOptions({ path: { application_id: applicationId } }),
  );

  function renderFooter() {
    const application = getAvailableData(applicationQuery);
    const certificateId = application?.certificateId;
    if (certificateId) {
      return (
        <ActionButton
          icon={Award}
          label={t('application.viewCertificate')}
          onPress={() =>
            navigation.navigate('CertificateDetail', { certificateId })
          }
        />
      );
    }
    return (
      application &&
      canWithdraw(application.status, application.listing.status) && (
        <WithdrawButton applicationId={applicationId} />
      )
    );
  }

  return (
    <ScreenLayout
      title={t('application.title')}
      isScrollable
      onRefresh={applicationQuery.refetch}
      footer={renderFooter()}
    >
      <QueryContent query={applicationQuery}>
        {application => (
          <>
            <ListingSummaryCard
              listing={application.listing}
              onPress={() =>
                navigation.navigate('ListingDetail', {
                  listingId: application.listingId,
                })
              }
            />
            <SectionHeader title={t('application.status')} />
            <ContentCard>
              <ApplicationTimeline application={application} />
            </ContentCard>
            {application.message !== '' && (
              <>
                <SectionHeader title={t('application.message')} />
                <ContentCard>
                  <ThemedText selectable color="secondary">
                    {application.message}
                  </ThemedText>
                </ContentCard>
              </>
            )}
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
