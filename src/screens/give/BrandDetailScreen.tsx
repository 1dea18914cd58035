import { getAvailableData } from '@damla/common/api/queryState';
import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useQuery } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import {
  getBrandOptions,
  listProductsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonDetail } from '../../components/SkeletonDetail';
import type { ScreenProps } from '../../routes';
import { BrandProfile } from './components/BrandProfile';
import { ProductList } from './components/ProductList';
import { ShoppingIllustration } from './components/ShoppingIllustration';
import { useShop } from './hooks/useShop';

export function BrandDetailScreen({ route }: ScreenProps<'BrandDetail'>) {
  const { brandId } = route.params;
  const { t } = useTranslation('give');
  const shop = useShop();
  const brandQuery = useQuery(getBrandOptions({ path: { brand_id: brandId } }));
  const productsQuery = usePaginatedQuery(
    listProductsInfiniteOptions({ query: { brandId } }),
  );
  const brand = getAvailableData(brandQuery);

  if (!brand) {
    return (
      <ScreenLayout title={t('brand.title')} background="card" isScrollable>
        <QueryFallback query={brandQuery} skeleton={<SkeletonDetail />} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={t('brand.title')}
      background="card"
      footer={
        <ActionButton
          requiresNetwork
          label={t('shop.atBrand', { brand: brand.name })}
          trailingIcon={ExternalLink}
          isLoading={shop.isOpening}
          onPress={() => shop.openShop({ brandId })}
        />
      }
    >
      <ProductList
        query={productsQuery}
        shop={shop}
        header={<BrandProfile brand={brand} />}
        subheader={<SectionHeader title={t('brand.products')} />}
        emptyState={
          <EmptyState
            illustration={<ShoppingIllustration />}
            title={t('brand.emptyTitle')}
            message={t('brand.emptyMessage')}
          />
        }
      />
      {shop.ngoPicker}
    </ScreenLayout>
  );
}
