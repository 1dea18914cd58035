import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../../components/PageHeader';
import { BrandContent } from '../BrandContent';
import { ImportLink } from '../imports/ImportLink';
import { DonationTable } from './DonationTable';
import { DonationTotalsCards } from './DonationTotalsCards';

export function SalesPage() {
  const { t } = useTranslation(['giving', 'shell']);

  return (
    <BrandContent pageKey="sales">
      {() => (
        <>
          <PageHeader
            title={t('shell:pages.sales')}
            description={t('sales.description')}
            actions={<ImportLink kind="sales" />}
          />
          <DonationTotalsCards pageKey="sales" />
          <DonationTable pageKey="sales" />
        </>
      )}
    </BrandContent>
  );
}
