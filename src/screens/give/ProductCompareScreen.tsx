import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listProductsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { SearchIllustration } from '../../components/illustrations/SearchIllustration';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ScreenProps } from '../../routes';
import { ChosenNgoRow } from './components/ChosenNgoRow';
import { ProductList } from './components/ProductList';
import { useShop } from './hooks/useShop';

export function ProductCompareScreen({
  navigation,
}: ScreenProps<'ProductCompare'>) {
  const { t } = useTranslation('give');
  const shop = useShop();
  const [searchText, setSearchText] = useState('');
  const productsQuery = usePaginatedQuery({
    ...listProductsInfiniteOptions({ query: { q: searchText } }),
    meta: { isPersisted: !searchText },
  });
  const count = productsQuery.items.length;
  const caption = productsQuery.hasNextPage
    ? t('compare.order')
    : t('compare.count', { count });
  useAnnouncement(searchText && count > 0 ? caption : undefined);

  return (
    <ScreenLayout
      title={t('compare.title')}
      footer={<ChosenNgoRow />}
      isFooterSticky={false}
    >
      <ProductList
        query={productsQuery}
        shop={shop}
        hasBrands
        header={
          <SearchField
            autoFocus
            placeholder={t('compare.search')}
            onSearch={setSearchText}
          />
        }
        subheader={
          count > 0 && (
            <ThemedText variant="caption" color="caption">
              {caption}
            </ThemedText>
          )
        }
        emptyState={
          <EmptyState
            illustration={<SearchIllustration />}
            title={t('compare.emptyTitle')}
            message={t('compare.emptyMessage')}
            action={{
              label: t('compare.browseBrands'),
              onPress: () => navigation.navigate('BrandList'),
            }}
          />
        }
      />
      {shop.ngoPicker}
    </ScreenLayout>
  );
}
