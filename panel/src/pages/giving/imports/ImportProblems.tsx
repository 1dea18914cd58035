import { isolateText } from '@damla/common/bidi';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { ImportProblem } from '../../../api/generated';
import { type Column, DataTable } from '../../../components/DataTable';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { SectionCard } from '../../../components/SectionCard';

export function ImportProblems({
  fileName,
  problems,
}: {
  fileName: string;
  problems: ImportProblem[];
}) {
  const { t } = useTranslation('imports');
  const columns: Column<ImportProblem>[] = [
    {
      header: t('problems.row'),
      isCompact: true,
      renderCell: ({ row }) => row,
    },
    {
      header: t('problems.column'),
      isCompact: true,
      renderCell: ({ column }) => column && <bdi>{column}</bdi>,
    },
    {
      header: t('problems.value'),
      renderCell: ({ value }) =>
        value && (
          <Text fw={500}>
            <bdi>{value}</bdi>
          </Text>
        ),
    },
    {
      header: t('problems.cause'),
      renderCell: ({ cause }) => t(`causes.${cause}`),
    },
  ];

  return (
    <SectionCard
      title={t('problems.title', { fileName: isolateText(fileName) })}
    >
      <ErrorBanner>{t('problems.message')}</ErrorBanner>
      <DataTable
        label={t('problems.cause')}
        columns={columns}
        items={problems}
        getRowKey={({ row, column }) => `${row}:${column}`}
      />
    </SectionCard>
  );
}
