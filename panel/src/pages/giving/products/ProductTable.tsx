import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { isolateText } from '@damla/common/bidi';
import { Package, Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteProduct,
  type ManagedBrandResponse,
  type ManagedProductResponse,
} from '../../../api/generated';
import { listManagedProductsInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { createConfirmedAction } from '../../../components/confirmDialog';
import type { Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { NoResultsState } from '../../../components/NoResultsState';
import { PaginatedTable } from '../../../components/PaginatedTable';
import { SearchField } from '../../../components/SearchField';
import { StatusTag } from '../../../components/StatusTag';
import { useFormatters } from '../../../i18n/useFormatters';
import { useProductColumns } from './useProductColumns';

interface ProductTableProps {
  brand: ManagedBrandResponse;
  onEdit: (product: ManagedProductResponse) => void;
}

export function ProductTable({ brand, onEdit }: ProductTableProps) {
  const { t } = useTranslation(['giving', 'shell']);
  const { formatPercent } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const path = { organisation_id: brand.orgId };
  const productsQuery = usePaginatedQuery(
    listManagedProductsInfiniteOptions({ path, query: { q: searchText } }),
  );

  function createActions(product: ManagedProductResponse): MenuAction[] {
    return [
      {
        label: t('products.edit'),
        icon: Pencil,
        onSelect: () => onEdit(product),
      },
      createConfirmedAction({
        icon: Trash2,
        title: t('products.delete.title', { name: isolateText(product.name) }),
        message: t('products.delete.message'),
        confirmLabel: t('products.delete.action'),
        isDestructive: true,
        sendRequest: () =>
          deleteProduct({ path: { ...path, product_id: product.id } }),
        invalidates: ['products'],
        successMessage: t('products.delete.done'),
      }),
    ];
  }

  const columns: Column<ManagedProductResponse>[] = [
    ...useProductColumns(brand),
    {
      header: t('columns.donationRate'),
      align: 'end',
      renderCell: product => (
        <StatusTag tone="success">
          {formatPercent(product.donationRatePct)}
        </StatusTag>
      ),
    },
    {
      renderCell: product => (
        <ActionMenu itemName={product.name} actions={createActions(product)} />
      ),
    },
  ];

  return (
    <PaginatedTable
      label={t('shell:pages.products')}
      query={productsQuery}
      columns={columns}
      getRowKey={product => product.id}
      toolbar={
        <SearchField label={t('products.search')} onSearch={setSearchText} />
      }
      emptyState={
        searchText ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon={Package}
            title={t('products.emptyTitle')}
            message={t('products.emptyMessage')}
          />
        )
      }
    />
  );
}
