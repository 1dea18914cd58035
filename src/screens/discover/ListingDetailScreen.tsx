import { useTranslation } from 'react-i18next';
import { CoverLayout } from '../../components/CoverLayout';
import { CoverArt } from '../../components/covers/CoverArt';
import { SaveButton } from '../../components/opportunities/SaveButton';
import { QueryContent } from '../../components/QueryContent';
import { getAvailableData } from '../../components/queryState';
import { ShareButton } from '../../components/ShareButton';
import type { ScreenProps } from '../../routes';
import { ListingActionBar } from './components/ListingActionBar';
import { ListingDetails } from './components/ListingDetails';
import { useListing } from './hooks/useListing';

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>) {
  const { t } = useTranslation('discover');
  const listingQuery = useListing(route.params.listingId);
  const listing = getAvailableData(listingQuery);

  return (
    <CoverLayout
      title={listing?.title}
      cover={
        listing && (
          <CoverArt
            variant="header"
            itemId={listing.id}
            category={listing.category}
            photoUrl={listing.coverUrl}
          />
        )
      }
      actions={
        listing && (
          <>
            <ShareButton
              variant="floating"
              title={listing.title}
              message={t('listing.shareMessage', { title: listing.title })}
              url={listing.shareUrl}
            />
            <SaveButton itemType="listing" item={listing} />
          </>
        )
      }
      footer={listing && <ListingActionBar listing={listing} />}
      onRefresh={listingQuery.refetch}
    >
      <QueryContent query={listingQuery}>
        {data => <ListingDetails listing={data} />}
      </QueryContent>
    </CoverLayout>
  );
}
