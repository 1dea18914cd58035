import { isolateText } from '@damla/common/bidi';
import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { exportStatement, type PayoutResponse } from '../../../api/generated';
import { getPayoutOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { PageHeader } from '../../../components/PageHeader';
import { QueryContent } from '../../../components/QueryContent';
import { StatisticsCard } from '../../../components/StatisticsCard';
import { useDownload } from '../../../files/useDownload';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  useOrganisation,
  useOrganisationPath,
} from '../../../session/useOrganisation';
import { useFullDate } from '../useFullDate';
import { PayoutAction } from './PayoutAction';
import { PayoutStatusTag } from './PayoutStatusTag';
import { StatementTable } from './StatementTable';

export function StatementPage() {
  const { payoutId = '' } = useParams();
  const { t } = useTranslation(['giving', 'shell']);
  const { formatMoney } = useFormatters();
  const formatFullDate = useFullDate();
  const getPath = useOrganisationPath();
  const download = useDownload();
  const { id, type } = useOrganisation();
  const path = { organisation_id: id, payout_id: payoutId };
  const payoutQuery = useQuery(getPayoutOptions({ path }));

  function downloadStatement({ bankReference }: PayoutResponse): void {
    download.mutate({
      fileName: `${t('statement.title')} ${bankReference}.csv`,
      sendRequest: options => exportStatement({ ...options, path }),
    });
  }

  return (
    <QueryContent query={payoutQuery}>
      {payout => (
        <>
          <PageHeader
            title={t('statement.title')}
            description={t('statement.parties', {
              brand: isolateText(payout.brandName),
              ngo: isolateText(payout.ngoName),
            })}
            breadcrumb={{
              label: t('shell:pages.payouts'),
              to: getPath('payouts'),
              detail: isolateText(payout.bankReference),
            }}
            tag={<PayoutStatusTag payout={payout} />}
            actions={
              <>
                <Button
                  variant="default"
                  leftSection={<Download />}
                  loading={download.isPending}
                  onClick={() => downloadStatement(payout)}
                >
                  {t('statement.download')}
                </Button>
                {type === 'ngo' && <PayoutAction payout={payout} />}
              </>
            }
          />
          <StatisticsCard
            statistics={[
              {
                label: t('columns.amount'),
                value: formatMoney(payout.amount, payout.currency),
              },
              {
                label: t('statement.sent'),
                value: formatFullDate(payout.createdAt),
              },
              {
                label: t('payouts.received'),
                value: payout.receivedAt
                  ? formatFullDate(payout.receivedAt)
                  : t('statement.notYet'),
              },
            ]}
          />
          <StatementTable payout={payout} />
        </>
      )}
    </QueryContent>
  );
}
