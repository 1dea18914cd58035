import { type ComponentProps, useState } from 'react';
import type { ProductResponse } from '../../../api/generated';
import { PaginatedList } from '../../../components/PaginatedList';
import type { ShopFlow } from '../hooks/useShop';
import { ProductCard } from './ProductCard';

type ProductListProps = Omit<
  ComponentProps<typeof PaginatedList<ProductResponse>>,
  'renderItem'
> & {
  shop: ShopFlow;
  /** Displays each product's brand. */
  hasBrands?: boolean;
};

/** Products by descending rate. At most one is expanded, initially the first. */
export function ProductList({
  shop,
  hasBrands = false,
  ...listProps
}: ProductListProps) {
  const [toggledProduct, setToggledProduct] = useState<{
    id: string;
    isExpanded: boolean;
  }>();
  const products = listProps.query.items;
  const hasToggledProduct = products.some(
    ({ id }) => id === toggledProduct?.id,
  );
  const highestRate = Number(products.at(0)?.donationRatePct);

  function isExpanded({ id }: ProductResponse): boolean {
    return hasToggledProduct
      ? id === toggledProduct?.id && toggledProduct.isExpanded
      : id === products.at(0)?.id;
  }

  return (
    <PaginatedList
      {...listProps}
      renderItem={product => (
        <ProductCard
          product={product}
          highestRate={highestRate}
          shop={shop}
          hasBrand={hasBrands}
          isExpanded={isExpanded(product)}
          onToggle={() =>
            setToggledProduct({
              id: product.id,
              isExpanded: !isExpanded(product),
            })
          }
        />
      )}
    />
  );
}
