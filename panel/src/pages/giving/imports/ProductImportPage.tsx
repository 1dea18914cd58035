import { Checkbox } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  importProducts,
  type ManagedBrandResponse,
  previewProductImport,
  type ProductImportResult,
} from '../../../api/generated';
import { DataTable } from '../../../components/DataTable';
import { StatisticsCard } from '../../../components/StatisticsCard';
import { BrandContent } from '../BrandContent';
import { useProductColumns } from '../products/useProductColumns';
import { ImportLayout } from './ImportLayout';

export function ProductImportPage() {
  return (
    <BrandContent pageKey="products">
      {brand => <ProductImport brand={brand} />}
    </BrandContent>
  );
}

function ProductImport({ brand }: { brand: ManagedBrandResponse }) {
  const { t } = useTranslation('imports');
  const columns = useProductColumns(brand);
  const [removeMissing, setRemoveMissing] = useState(false);
  const path = { organisation_id: brand.orgId };

  return (
    <ImportLayout<ProductImportResult>
      kind="products"
      // The preview always counts the missing products, so the checkbox needs no new upload.
      requestPreview={options =>
        previewProductImport({
          ...options,
          path,
          query: { removeMissing: true },
        })
      }
      requestImport={options =>
        importProducts({ ...options, path, query: { removeMissing } })
      }
    >
      {result => (
        <>
          <StatisticsCard
            statistics={[
              { label: t('products.created'), value: result.createdCount },
              { label: t('products.updated'), value: result.updatedCount },
              {
                label: t('products.removed'),
                value: removeMissing ? result.removedCount : 0,
              },
            ]}
          />
          {result.removedCount > 0 && (
            <Checkbox
              label={t('products.removeMissing', {
                total: result.removedCount,
              })}
              checked={removeMissing}
              onChange={event => setRemoveMissing(event.currentTarget.checked)}
            />
          )}
          <DataTable
            label={t('products.title')}
            columns={columns}
            items={result.firstRows}
            getRowKey={({ sku, name }) => sku ?? name}
          />
        </>
      )}
    </ImportLayout>
  );
}
