import { useTranslation } from 'react-i18next';
import { OpportunityLayout } from '../../components/opportunities/OpportunityLayout';
import type { ScreenProps } from '../../routes';
import { ListingActionBar } from './components/ListingActionBar';
import { ListingDetails } from './components/ListingDetails';
import { useListing } from './hooks/useListing';

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>) {
  const { t } = useTranslation('discover');
  const listingQuery = useListing(route.params.listingId);

  return (
    <OpportunityLayout
      itemType="listing"
      query={listingQuery}
      getShareMessage={title => t('listing.shareMessage', { title })}
      renderFooter={listing => <ListingActionBar listing={listing} />}
    >
      {listing => <ListingDetails listing={listing} />}
    </OpportunityLayout>
  );
}
