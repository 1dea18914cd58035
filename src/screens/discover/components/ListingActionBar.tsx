import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ListingResponse } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { AvailabilityBar } from '../../../components/opportunities/AvailabilityBar';
import { canWithdraw, getCurrentApplication } from '../applicationStatus';
import { WithdrawButton } from './WithdrawButton';

export function ListingActionBar({ listing }: { listing: ListingResponse }) {
  const { t } = useTranslation('discover');
  if (listing.status !== 'open' || listing.applyRefusal === 'listing_ended') {
    return <ListingAction listing={listing} />;
  }

  const freeSlotCount = listing.slots - listing.filled;
  const slotsLabel =
    freeSlotCount > 0
      ? t('listing.slotsLeft', { count: freeSlotCount })
      : t('listing.refusalTags.listing_full');

  return (
    <AvailabilityBar
      label={slotsLabel}
      takenCount={listing.filled}
      capacity={listing.slots}
    >
      <ListingAction listing={listing} />
    </AvailabilityBar>
  );
}

function ListingAction({ listing }: { listing: ListingResponse }) {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useNavigation();
  const application = getCurrentApplication(listing);

  if (!application) {
    return (
      <ActionButton
        label={t('listing.apply')}
        requiresNetwork
        disabledReason={
          listing.applyRefusal
            ? t(`common:errors.${listing.applyRefusal}`)
            : undefined
        }
        onPress={() =>
          navigation.navigate('ApplicationForm', { listingId: listing.id })
        }
      />
    );
  }
  if (canWithdraw(application.status, listing.status)) {
    return <WithdrawButton applicationId={application.id} />;
  }
  return (
    <ActionButton
      variant="outline"
      label={t('application.title')}
      onPress={() =>
        navigation.navigate('ApplicationDetail', {
          applicationId: application.id,
        })
      }
    />
  );
}
