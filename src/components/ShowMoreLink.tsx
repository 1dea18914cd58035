import type { PaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useTranslation } from 'react-i18next';
import { NextPageFooter } from './NextPageFooter';
import { TextLink } from './TextLink';

/** Paging for a list that is one section of a scrolling page. */
export function ShowMoreLink<Item>({ query }: { query: PaginatedQuery<Item> }) {
  const { t } = useTranslation('components');
  const isIdle = !query.isFetchingNextPage && !query.isFetchNextPageError;

  return query.hasNextPage && isIdle ? (
    <TextLink label={t('showMore')} onPress={() => query.fetchNextPage()} />
  ) : (
    <NextPageFooter query={query} />
  );
}
