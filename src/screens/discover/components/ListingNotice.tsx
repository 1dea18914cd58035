import { APPLICATION_STATUS_TONES } from '@damla/common/applicationTones';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ListingResponse } from '../../../api/generated';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { getCurrentApplication, getExplanationKey } from '../applicationStatus';

/** Explains a cancellation, or where the user's application stands. */
export function ListingNotice({ listing }: { listing: ListingResponse }) {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useNavigation();
  const application = getCurrentApplication(listing);

  if (listing.status === 'cancelled') {
    return (
      <NoticeBanner
        tone="danger"
        message={t('common:errors.listing_cancelled')}
      />
    );
  }
  if (!application) {
    return null;
  }
  return (
    <NoticeBanner
      tone={
        application.status === 'pending'
          ? 'brand'
          : APPLICATION_STATUS_TONES[application.status]
      }
      title={t(`common:applicationStatuses.${application.status}`)}
      message={t(getExplanationKey(application.status, listing))}
      action={{
        label: t('listing.viewApplication'),
        onPress: () =>
          navigation.navigate('ApplicationDetail', {
            applicationId: application.id,
          }),
      }}
    />
  );
}
