import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { ContentReportResponse, ReportedItem } from '../../api/generated';
import { StatusTag } from '../../components/StatusTag';
import { UserText } from '../../components/UserText';
import { useFormatters } from '../../i18n/useFormatters';

export function ReportedItemCell({ item }: { item: ReportedItem }) {
  const { t } = useTranslation(['admin', 'common']);

  return (
    <Stack gap={2} py={4} maw={560}>
      <Text fw={500}>
        <bdi>{item.title}</bdi>
      </Text>
      <Text size="xs" c="dimmed">
        {t(`common:reportedItemTypes.${item.type}`)} ·{' '}
        <bdi>{item.authorName ?? t('reports.deletedAccount')}</bdi> ·{' '}
        <bdi>{item.address}</bdi>
      </Text>
      {item.description && <UserText text={item.description} />}
    </Stack>
  );
}

export function ReasonCell({ report }: { report: ContentReportResponse }) {
  const { t } = useTranslation(['admin', 'common']);
  const { formatElapsedTime } = useFormatters();

  return (
    <Stack gap={4} py={4} maw={360}>
      <StatusTag tone={report.status === 'open' ? 'warning' : 'neutral'}>
        {t(`common:reportReasons.${report.reason}`)}
      </StatusTag>
      {report.details && <UserText text={report.details} />}
      <Text size="xs" c="dimmed">
        <bdi>{report.reporterName ?? t('reports.deletedAccount')}</bdi> ·{' '}
        {formatElapsedTime(report.createdAt)}
      </Text>
    </Stack>
  );
}
