import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listListingsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { PaginatedList } from '../../components/PaginatedList';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCoverCard } from '../../components/SkeletonCoverCard';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { DiscoverHeader } from './components/DiscoverHeader';
import { FeedEmptyState } from './components/FeedEmptyState';
import { renderListingCard } from './components/ListingCard';
import { QuickFilters } from './components/QuickFilters';
import { SharedWithYouRow } from './components/SharedWithYouRow';
import { toFeedQuery, useListingFilters } from './hooks/useListingFilters';

export function DiscoverScreen() {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const filterProps = useListingFilters();
  const { searchText, isSavedOnly } = filterProps.filters;
  const listingsQuery = usePaginatedQuery({
    ...listListingsInfiniteOptions({ query: toFeedQuery(filterProps.filters) }),
    meta: { isPersisted: !searchText },
  });
  const feedTitle = t(isSavedOnly ? 'filters.saved' : 'feed.title');

  return (
    <TabScreenLayout>
      <PaginatedList
        query={listingsQuery}
        header={<DiscoverHeader {...filterProps} />}
        subheader={
          <>
            <QuickFilters {...filterProps} />
            {!searchText && <SharedWithYouRow />}
            <SectionHeader
              title={searchText ? t('feed.results') : feedTitle}
              action={{
                label: t('applications.title'),
                onPress: () => navigation.navigate('ApplicationList'),
              }}
            />
          </>
        }
        renderItem={renderListingCard}
        skeleton={<SkeletonCoverCard />}
        emptyState={<FeedEmptyState {...filterProps} />}
      />
    </TabScreenLayout>
  );
}
