import { isolateText } from '@damla/common/bidi';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { exportStatement } from '../../../api/generated';
import { getPayoutOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { PageHeader } from '../../../components/PageHeader';
import { QueryContent } from '../../../components/QueryContent';
import { StatisticsCard } from '../../../components/StatisticsCard';
import { DownloadButton } from '../../../files/DownloadButton';
import { useFormatters } from '../../../i18n/useFormatters';
import { useFullDate } from '../../../i18n/useFullDate';
import {
  useOrganisation,
  useOrganisationPath,
} from '../../../session/useOrganisation';
import { PayoutAction } from './PayoutAction';
import { PayoutStatusTag } from './PayoutStatusTag';
import { StatementTable } from './StatementTable';

export function StatementPage() {
  const { payoutId = '' } = useParams();
  const { t } = useTranslation(['giving', 'shell']);
  const { formatMoney } = useFormatters();
  const formatFullDate = useFullDate();
  const getPath = useOrganisationPath();
  const { id, type } = useOrganisation();
  const path = { organisation_id: id, payout_id: payoutId };
  const payoutQuery = useQuery(getPayoutOptions({ path }));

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
                <DownloadButton
                  label={t('statement.download')}
                  fileName={`${t('statement.title')} ${payout.bankReference}.csv`}
                  sendRequest={options => exportStatement({ ...options, path })}
                />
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
