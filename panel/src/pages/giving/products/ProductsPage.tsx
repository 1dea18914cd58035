import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedProductResponse } from '../../../api/generated';
import { PageHeader } from '../../../components/PageHeader';
import { BrandContent } from '../BrandContent';
import { ImportLink } from '../imports/ImportLink';
import { ProductDialog } from './ProductDialog';
import { ProductTable } from './ProductTable';

export function ProductsPage() {
  const { t } = useTranslation(['giving', 'shell']);
  const [dialog, setDialog] = useState<{ product?: ManagedProductResponse }>();

  return (
    <BrandContent pageKey="products">
      {brand => (
        <>
          <PageHeader
            title={t('shell:pages.products')}
            description={t('products.description')}
            actions={
              <>
                <Button
                  variant="default"
                  leftSection={<Plus />}
                  onClick={() => setDialog({})}
                >
                  {t('products.add')}
                </Button>
                <ImportLink kind="products" />
              </>
            }
          />
          <ProductTable
            brand={brand}
            onEdit={product => setDialog({ product })}
          />
          {dialog && (
            <ProductDialog
              brand={brand}
              product={dialog.product}
              onClose={() => setDialog(undefined)}
            />
          )}
        </>
      )}
    </BrandContent>
  );
}
