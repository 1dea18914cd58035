import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  getEventOptions,
  getListingOptions,
} from '../../../api/generated/@tanstack/react-query.gen';
import { ListingCategoryIcon } from '../../../components/ListingCategoryIcon';
import type { OpportunitySummary } from '../../../components/opportunities/opportunity';
import {
  getAvailableData,
  type QueryState,
} from '../../../components/queryState';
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

/** Describe the shared items that still exist, newest first. */
export function useSharedPreviews(): SharedPreview[] {
  const { items } = useSharedItems();
  const { formatCalendarDate } = useFormatters();
  const getIds = (type: ItemType) =>
    items.filter(item => item.type === type).map(item => item.id);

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

  const descriptions = [
    ...getLoadedItems(listingQueries),
    ...getLoadedItems(eventQueries),
  ].map(describeOpportunity);

  return items.flatMap(item => {
    const description = descriptions.find(({ id }) => id === item.id);
    return description ? [{ ...item, ...description }] : [];
  });
}
