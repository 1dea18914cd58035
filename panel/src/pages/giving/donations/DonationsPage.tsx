import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../../components/PageHeader';
import { DonationTable } from './DonationTable';
import { DonationTotalsCards } from './DonationTotalsCards';

export function DonationsPage() {
  const { t } = useTranslation(['giving', 'shell']);

  return (
    <>
      <PageHeader
        title={t('shell:pages.donations')}
        description={t('donations.description')}
      />
      <DonationTotalsCards pageKey="donations" />
      <DonationTable pageKey="donations" />
    </>
  );
}
