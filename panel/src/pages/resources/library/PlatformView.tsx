import { useLanguage } from '@damla/common/useLanguage';
import { Group, Progress, Text } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  exportPlatformTotals,
  type PlatformTotalResponse,
} from '../../../api/generated';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { DownloadButton } from '../../../files/DownloadButton';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOrganisationParameter } from '../../../session/useOrganisation';
import {
  getMetricValue,
  type PlatformMetric,
  PlatformTable,
} from './PlatformTable';
import { usePlatformTotals } from './usePlatformTotals';

const BAR_COLORS = {
  volunteers: 'var(--artwork-violet)',
  hours: 'var(--damla-chartMuted)',
};

export function PlatformView() {
  const { t } = useTranslation('library');
  const { formatNumber, formatDateTime } = useFormatters();
  const locale = useLanguage();
  const path = useOrganisationParameter();
  const totals = usePlatformTotals();
  const { dimension, query } = totals;
  const computedAt = query.items.at(0)?.computedAt;

  function renderBar(total: PlatformTotalResponse, metric: PlatformMetric) {
    const value = getMetricValue(total, metric);
    const maximum = Math.max(
      ...query.items.map(item => getMetricValue(item, metric)),
    );
    return (
      <Group gap="sm" wrap="nowrap" miw={{ sm: 220, lg: 320 }}>
        <Text miw={64}>{formatNumber(value)}</Text>
        <Progress
          aria-hidden
          flex={1}
          size={14}
          radius="sm"
          bg="var(--damla-muted)"
          color={BAR_COLORS[metric]}
          value={(value / maximum) * 100}
        />
      </Group>
    );
  }

  return (
    <>
      <NoticeBanner icon={ShieldCheck}>{t('platform.privacy')}</NoticeBanner>
      <PlatformTable
        totals={totals}
        renderValue={renderBar}
        action={
          <DownloadButton
            label={t('downloadCsv')}
            fileName={`${t('views.platform')} (${t(`dimensions.${dimension}.column`)}).csv`}
            sendRequest={options =>
              exportPlatformTotals({
                ...options,
                path,
                query: { dimension, locale },
              })
            }
          />
        }
      />
      {computedAt && (
        <Text size="xs" c="dimmed">
          {t('platform.updated', { time: formatDateTime(computedAt) })}
        </Text>
      )}
    </>
  );
}
