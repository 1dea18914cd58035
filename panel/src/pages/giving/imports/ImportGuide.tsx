import { Button, Text } from '@mantine/core';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/SectionCard';
import { useFormatters } from '../../../i18n/useFormatters';
import { IMPORT_COLUMNS, type ImportKind } from './importKinds';

export function ImportGuide({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const columns = IMPORT_COLUMNS[kind];
  // Excel splits on semicolons where decimals use a comma.
  const delimiter = formatNumber(0.5).includes(',') ? ';' : ',';
  const template = `${columns.map(({ header }) => header).join(delimiter)}\r\n`;

  return (
    <SectionCard title={t('guide.title')} description={t('guide.description')}>
      {columns.map(({ header, hintKey }) => (
        <div key={header}>
          <Text fw={500}>{header}</Text>
          <Text size="xs" c="dimmed">
            {t(`guide.hints.${hintKey}`)}
          </Text>
        </div>
      ))}
      <Button
        component="a"
        variant="default"
        leftSection={<Download />}
        download={`${kind}.csv`}
        href={`data:text/csv,${encodeURIComponent(`\uFEFF${template}`)}`}
      >
        {t('guide.template')}
      </Button>
    </SectionCard>
  );
}
