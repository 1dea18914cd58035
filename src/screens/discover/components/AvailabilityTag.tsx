import { useTranslation } from 'react-i18next';
import type { ListingResponse } from '../../../api/generated';
import { StatusTag } from '../../../components/StatusTag';
import { getCurrentApplication } from '../applicationStatus';
import { ApplicationStatusTag } from './ApplicationStatusTag';

const LOW_SLOT_COUNT = 5;

/** The user's application status, or else whether the listing takes applications. */
export function AvailabilityTag({ listing }: { listing: ListingResponse }) {
  const { t } = useTranslation('discover');
  const application = getCurrentApplication(listing);
  const freeSlotCount = listing.slots - listing.filled;

  if (application) {
    return (
      <ApplicationStatusTag
        status={application.status}
        listingStatus={listing.status}
      />
    );
  }
  if (listing.applyRefusal) {
    return (
      <StatusTag
        tone="neutral"
        label={t(`listing.refusalTags.${listing.applyRefusal}`)}
      />
    );
  }
  return (
    <StatusTag
      tone={freeSlotCount <= LOW_SLOT_COUNT ? 'warning' : 'neutral'}
      label={t('listing.slotsLeft', { count: freeSlotCount })}
    />
  );
}
