import { getAvailableData } from '@damla/common/api/queryState';
import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  getOrganisationOptions,
  listListingsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { SearchIllustration } from '../../components/illustrations/SearchIllustration';
import { PaginatedList } from '../../components/PaginatedList';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCoverCard } from '../../components/SkeletonCoverCard';
import { SkeletonDetail } from '../../components/SkeletonDetail';
import { useOpenTab } from '../../components/useOpenTab';
import type { ScreenProps } from '../../routes';
import { renderListingCard } from './components/ListingCard';
import { OrganisationProfile } from './components/OrganisationProfile';

export function OrganisationDetailScreen({
  route,
}: ScreenProps<'OrganisationDetail'>) {
  const { organisationId } = route.params;
  const { t } = useTranslation('discover');
  const openTab = useOpenTab();
  const organisationQuery = useQuery(
    getOrganisationOptions({ path: { organisation_id: organisationId } }),
  );
  const listingsQuery = usePaginatedQuery(
    listListingsInfiniteOptions({ query: { orgId: organisationId } }),
  );
  const organisation = getAvailableData(organisationQuery);

  return (
    <ScreenLayout title={t('organisation.title')} isScrollable={!organisation}>
      {organisation ? (
        <PaginatedList
          query={listingsQuery}
          subheader={
            <>
              <OrganisationProfile organisation={organisation} />
              <SectionHeader title={t('organisation.listings')} />
            </>
          }
          renderItem={renderListingCard}
          skeleton={<SkeletonCoverCard />}
          emptyState={
            <EmptyState
              illustration={<SearchIllustration />}
              title={t('empty.title')}
              message={t('organisation.emptyMessage')}
              action={{
                label: t('empty.browse'),
                onPress: () => openTab('Discover'),
              }}
            />
          }
        />
      ) : (
        <QueryFallback
          query={organisationQuery}
          skeleton={<SkeletonDetail />}
        />
      )}
    </ScreenLayout>
  );
}
