import { Button, Paper } from '@mantine/core';
import { Store } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { ManagedBrandResponse } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { useOrganisationPath } from '../../session/useOrganisation';
import { useBrand } from './useBrand';

/** Renders `children` once the brand has settings, and a link to the settings until then. */
export function BrandContent({
  pageKey,
  children,
}: {
  pageKey: 'products' | 'sales' | 'payouts';
  children: (brand: ManagedBrandResponse) => ReactNode;
}) {
  const { t } = useTranslation(['giving', 'shell']);
  const getPath = useOrganisationPath();
  const brandQuery = useBrand();
  const setupState = (
    <>
      <PageHeader title={t(`shell:pages.${pageKey}`)} />
      <Paper withBorder>
        <EmptyState
          icon={Store}
          title={t('brand.setupTitle')}
          message={t('brand.setupMessage')}
          action={
            <Button component={Link} to={getPath('brand')}>
              {t('brand.setupAction')}
            </Button>
          }
        />
      </Paper>
    </>
  );

  return (
    <QueryContent query={brandQuery}>
      {brand => (brand ? children(brand) : setupState)}
    </QueryContent>
  );
}
