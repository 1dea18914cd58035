import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../../components/PageHeader';
import { useOrganisation } from '../../../session/useOrganisation';
import { BrandContent } from '../BrandContent';
import { BalanceTable } from './BalanceTable';
import { PayoutTable } from './PayoutTable';

export function PayoutsPage() {
  const { t } = useTranslation(['giving', 'shell']);
  const isBrand = useOrganisation().type === 'brand';
  const header = (
    <PageHeader
      title={t('shell:pages.payouts')}
      description={t(
        isBrand ? 'payouts.brandDescription' : 'payouts.ngoDescription',
      )}
    />
  );

  return isBrand ? (
    <BrandContent pageKey="payouts">
      {() => (
        <>
          {header}
          <BalanceTable />
          <PayoutTable />
        </>
      )}
    </BrandContent>
  ) : (
    <>
      {header}
      <PayoutTable />
    </>
  );
}
