import {
  getAvailableData,
  type QueryState,
} from '@damla/common/api/queryState';
import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BloodRequestSummary } from '../../../api/generated';
import {
  getEventOptions,
  getListingOptions,
} from '../../../api/generated/@tanstack/react-query.gen';
import { BloodTypeTile } from '../../../components/blood/BloodTypeTile';
import { getRequestDetailOptions } from '../../../components/blood/requestDetailOptions';
import { ListingCategoryIcon } from '../../../components/ListingCategoryIcon';
import type { OpportunitySummary } from '../../../components/opportunities/opportunity';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ItemType } from '../../../itemRoutes';
import type { ItemReference } from '../../../sync/parseLink';
import { useSharedItems } from '../../../sync/sharedItems';

interface SharedPreview extends ItemReference {
  icon: ReactElement;
  title: string;
  subtitle: string;
}

function getLoadedItems<Item>(queries: QueryState<Item>[]): Item[] {
  return queries.flatMap(query => getAvailableData(query) ?? []);
}

function isUpcoming({
  status,
  endAt,
}: {
  status: string;
  endAt: string;
}): boolean {
  return status !== 'cancelled' && Date.parse(endAt) > Date.now();
}

/** Describe the shared items that the user can still act on, newest first. */
export function useSharedPreviews(): SharedPreview[] {
  const { t } = useTranslation('blood');
  const items = useSharedItems();
  const { formatBloodType, formatCalendarDate } = useFormatters();
  const getIds = (type: ItemType) =>
    items.filter(item => item.type === type).map(item => item.id);

  const bloodRequestQueries = useQueries({
    queries: getIds('blood-request').map(getRequestDetailOptions),
  });
  const eventQueries = useQueries({
    queries: getIds('event').map(id =>
      getEventOptions({ path: { event_id: id } }),
    ),
  });
  const listingQueries = useQueries({
    queries: getIds('listing').map(id =>
      getListingOptions({ path: { listing_id: id } }),
    ),
  });

  function describeOpportunity(opportunity: OpportunitySummary) {
    const { id, title, category, startAt, timeZone, cityName } = opportunity;
    return {
      id,
      title,
      icon: <ListingCategoryIcon category={category} />,
      subtitle: `${formatCalendarDate(startAt, timeZone)} · ${cityName}`,
    };
  }

  function describeBloodRequest(request: BloodRequestSummary) {
    const { id, bloodType, hospitalName } = request;
    return {
      id,
      title: t('share.subject', { bloodType: formatBloodType(bloodType) }),
      icon: <BloodTypeTile bloodType={bloodType} />,
      subtitle: hospitalName,
    };
  }

  const descriptions = [
    ...getLoadedItems(listingQueries)
      .filter(isUpcoming)
      .map(describeOpportunity),
    ...getLoadedItems(eventQueries).filter(isUpcoming).map(describeOpportunity),
    ...getLoadedItems(bloodRequestQueries)
      .filter(request => request.status === 'open')
      .map(describeBloodRequest),
  ];

  return items.flatMap(item => {
    const description = descriptions.find(({ id }) => id === item.id);
    return description ? [{ ...item, ...description }] : [];
  });
}
