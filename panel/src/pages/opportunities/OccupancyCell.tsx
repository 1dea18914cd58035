import { Group, Progress, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import {
  getOccupancy,
  isListing,
  type Opportunity,
} from '../../components/opportunities/opportunity';

export function OccupancyCell({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation('opportunities');
  const { takenCount, capacity } = getOccupancy(opportunity);
  const waitingCount = isListing(opportunity)
    ? opportunity.pendingCount
    : opportunity.waitlistedCount;

  return (
    <Stack gap={6} miw={{ xs: 150 }} me="md">
      <Group justify="space-between" gap="0 0.5rem">
        <Text size="xs" fw={500}>
          {t('occupancy', { takenCount, capacity })}
        </Text>
        {waitingCount > 0 && opportunity.status !== 'cancelled' && (
          <Text size="xs" fw={500} c="warning">
            {t('waiting', { count: waitingCount })}
          </Text>
        )}
      </Group>
      <Progress aria-hidden size={6} value={(100 * takenCount) / capacity} />
    </Stack>
  );
}
