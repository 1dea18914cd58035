import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../../components/PageHeader';
import { QueryContent } from '../../../components/QueryContent';
import { SectionCard } from '../../../components/SectionCard';
import { SplitLayout } from '../../../components/SplitLayout';
import { useBrand } from '../useBrand';
import { ApiKeyCard } from './ApiKeyCard';
import { BrandForm } from './BrandForm';
import { IntegrationCard } from './IntegrationCard';

export function BrandPage() {
  const { t } = useTranslation(['giving', 'shell']);
  const brandQuery = useBrand();

  return (
    <QueryContent query={brandQuery}>
      {brand => (
        <>
          <PageHeader
            title={t('shell:pages.brand')}
            description={t('brand.description')}
          />
          <SplitLayout aside={<ApiKeyCard brand={brand} />}>
            <SectionCard
              title={t('brand.settings')}
              description={t('brand.settingsDescription')}
            >
              <BrandForm brand={brand} />
            </SectionCard>
            {brand && <IntegrationCard currency={brand.currency} />}
          </SplitLayout>
        </>
      )}
    </QueryContent>
  );
}
