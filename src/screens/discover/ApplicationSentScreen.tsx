import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BadgeCelebration } from '../../components/badges/BadgeCelebration';
import { SuccessLayout } from '../../components/SuccessLayout';
import type { ScreenProps } from '../../routes';
import { ListingSummaryCard } from './components/ListingSummaryCard';
import { useListing } from './hooks/useListing';

export function ApplicationSentScreen({
  route,
  navigation,
}: ScreenProps<'ApplicationSent'>) {
  const { t } = useTranslation('discover');
  const { data: listing } = useListing(route.params.listingId);

  return (
    <SuccessLayout
      title={t('sent.title')}
      message={t('sent.message')}
      footer={
        <>
          <ActionButton label={t('sent.done')} onPress={navigation.goBack} />
          <ActionButton
            variant="outline"
            label={t('applications.title')}
            onPress={() => navigation.replace('ApplicationList')}
          />
        </>
      }
    >
      <BadgeCelebration />
      {listing && <ListingSummaryCard listing={listing} />}
    </SuccessLayout>
  );
}
