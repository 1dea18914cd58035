import { useState } from 'react';
import type {
  Category,
  CityResponse,
  ListListingsData,
  Skill,
} from '../../../api/generated';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { SAVED_LISTINGS_QUERY } from '../../../sync/savedItems';
import { getWeekendRange } from '../weekend';

export interface ListingFilters {
  city: CityResponse | null;
  searchText: string;
  skills: Skill[];
  categories: Category[];
  isSavedOnly: boolean;
  isWeekendOnly: boolean;
}

export interface ListingFilterProps {
  filters: ListingFilters;
  onChange: (changes: Partial<ListingFilters>) => void;
}

/** A filter follows the profile until the user changes it. */
export function useListingFilters(): ListingFilterProps {
  const user = useCurrentUser();
  const [overrides, setOverrides] = useState<Partial<ListingFilters>>({});

  return {
    filters: {
      city: user.cityDetails,
      searchText: '',
      skills: overrides.isSavedOnly ? [] : user.skills,
      categories: [],
      isSavedOnly: false,
      isWeekendOnly: false,
      ...overrides,
    },
    onChange: changes => setOverrides(current => ({ ...current, ...changes })),
  };
}

export function toFeedQuery({
  city,
  searchText,
  skills,
  categories,
  isSavedOnly,
  isWeekendOnly,
}: ListingFilters): ListListingsData['query'] {
  return {
    // Saved listings are shown whatever their city.
    ...(isSavedOnly ? SAVED_LISTINGS_QUERY : { city: city?.id }),
    skills,
    categories,
    q: searchText || undefined,
    ...(isWeekendOnly && city && getWeekendRange(city, Date.now())),
  };
}
