import { type ComponentProps, useState } from 'react';
import type { ProductResponse } from '../../../api/generated';
import { PaginatedList } from '../../../components/PaginatedList';
import type { ShopFlow } from '../hooks/useShop';
import { ProductCard } from './ProductCard';

type ProductListProps = Omit<
  ComponentProps<typeof PaginatedList<ProductResponse>>,
  'renderItem'
> & { shop: ShopFlow };

/** Products by descending rate. One is expanded at a time, initially the first. */
export function ProductList({ shop, ...listProps }: ProductListProps) {
  const [selectedId, setSelectedId] = useState<string>();
  const products = listProps.query.items;
  const expandedProduct =
    products.find(({ id }) => id === selectedId) ?? products.at(0);
  const highestRate = Number(products.at(0)?.donationRatePct);

  return (
    <PaginatedList
      {...listProps}
      renderItem={product => (
        <ProductCard
          product={product}
          highestRate={highestRate}
          shop={shop}
          isExpanded={product === expandedProduct}
          onExpand={() => setSelectedId(product.id)}
        />
      )}
    />
  );
}
