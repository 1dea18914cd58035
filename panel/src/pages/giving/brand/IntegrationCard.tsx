import { List } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { SaleReport } from '../../../api/generated';
import { SectionCard } from '../../../components/SectionCard';
import { CopyableCode } from './CopyableCode';

const STEP_KEYS = ['click', 'sale', 'return'] as const;

function buildCurlCommand(currency: string): string {
  const report: SaleReport = {
    clickId: 'CLICK_ID',
    orderId: 'A-1001',
    status: 'sold',
    commission: '80.00',
    currency,
  };
  return [
    `curl ${window.location.origin}/brands/report`,
    '-H "Authorization: Bearer $DAMLA_API_KEY"',
    '-H "Content-Type: application/json"',
    `-d '${JSON.stringify(report, null, 2)}'`,
  ].join(' \\\n  ');
}

export function IntegrationCard({ currency }: { currency: string }) {
  const { t } = useTranslation('giving');

  return (
    <SectionCard
      title={t('integration.title')}
      description={t('integration.description')}
    >
      <List type="ordered" size="sm" spacing={4}>
        {STEP_KEYS.map(key => (
          <List.Item key={key}>{t(`integration.${key}`)}</List.Item>
        ))}
      </List>
      <CopyableCode code={buildCurlCommand(currency)} />
    </SectionCard>
  );
}
