import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Category,
  PlatformDimension,
  PlatformTotalResponse,
} from '../../../api/generated';
import { listPlatformTotalsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useOrganisationParameter } from '../../../session/useOrganisation';

export type PlatformTotals = ReturnType<typeof usePlatformTotals>;

export function usePlatformTotals() {
  const { t } = useTranslation('common');
  const [dimension, setDimension] = useState<PlatformDimension>('category');
  const query = usePaginatedQuery(
    listPlatformTotalsInfiniteOptions({
      path: useOrganisationParameter(),
      query: { dimension },
    }),
  );

  function getGroupName({ cityName, key }: PlatformTotalResponse): string {
    return cityName ?? t(`categories.${key as Category}`);
  }

  return { dimension, setDimension, query, getGroupName };
}
