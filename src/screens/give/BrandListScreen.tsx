import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { BRAND_CATEGORIES } from '@damla/common/giving';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BrandCategory, BrandResponse } from '../../api/generated';
import { listBrandsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { SearchIllustration } from '../../components/illustrations/SearchIllustration';
import { PaginatedList } from '../../components/PaginatedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { BrandCard } from './components/BrandCard';

export function BrandListScreen() {
  const { t } = useTranslation(['give', 'common']);
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<BrandCategory>();
  const brandsQuery = usePaginatedQuery({
    ...listBrandsInfiniteOptions({ query: { q: searchText, category } }),
    meta: { isPersisted: !searchText },
  });

  return (
    <ScreenLayout title={t('brands.title')}>
      <PaginatedList
        query={brandsQuery}
        header={
          <SearchField
            placeholder={t('brands.search')}
            onSearch={setSearchText}
          />
        }
        subheader={
          <FilterChips
            values={BRAND_CATEGORIES}
            selectedValue={category}
            allLabel={t('donations.all')}
            getLabel={value => t(`common:brandCategories.${value}`)}
            onChange={setCategory}
          />
        }
        renderItem={renderBrandRow}
        emptyState={
          <EmptyState
            illustration={<SearchIllustration />}
            title={t('brands.noMatchTitle')}
            message={t('brands.noMatchMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}

function renderBrandRow(brand: BrandResponse) {
  return <BrandCard brand={brand} layout="row" />;
}
