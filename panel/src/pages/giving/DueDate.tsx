import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFullDate } from '../../i18n/useFullDate';

export function DueDate({ dueAt }: { dueAt: string }) {
  const { t } = useTranslation('giving');
  const formatFullDate = useFullDate();
  const isOverdue = Date.parse(dueAt) < Date.now();

  return (
    <Text c={isOverdue ? 'warning' : undefined}>
      {t(isOverdue ? 'overdueSince' : 'dueBy', { date: formatFullDate(dueAt) })}
    </Text>
  );
}
