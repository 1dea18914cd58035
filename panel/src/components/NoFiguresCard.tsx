import { Paper } from '@mantine/core';
import { ChartColumn } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The empty state of charts. */
export function NoFiguresCard() {
  const { t } = useTranslation('library');

  return (
    <Paper withBorder>
      <EmptyState
        icon={ChartColumn}
        title={t('noFigures.title')}
        message={t('noFigures.message')}
      />
    </Paper>
  );
}
