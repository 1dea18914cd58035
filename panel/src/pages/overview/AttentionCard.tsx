import { NavLink, Stack } from '@mantine/core';
import {
  Award,
  Banknote,
  ChevronRight,
  CircleCheck,
  ClockAlert,
  HandHeart,
  Inbox,
  Store,
  UserRoundCheck,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { OverviewAttention } from '../../api/generated';
import { InfoRow } from '../../components/InfoRow';
import { SectionCard } from '../../components/SectionCard';
import { StatusTag } from '../../components/StatusTag';
import { useFormatters } from '../../i18n/useFormatters';
import { useOrganisationPath } from '../../session/useOrganisation';

const TASKS = [
  { name: 'needsBrandSettings', icon: Store, path: 'brand' },
  { name: 'needsFirstOpportunity', icon: HandHeart, path: 'listings/new' },
  { name: 'overdueDonationCount', icon: ClockAlert, path: 'payouts' },
  { name: 'pendingApplicationCount', icon: Inbox, path: 'applicants' },
  {
    name: 'uncompletedApplicationCount',
    icon: Award,
    path: 'applicants?filter=completion',
  },
  { name: 'waitlistedCount', icon: UserRoundCheck, path: 'events' },
  { name: 'unconfirmedPayoutCount', icon: Banknote, path: 'payouts' },
] as const;

export function AttentionCard({ attention }: { attention: OverviewAttention }) {
  const { t } = useTranslation('overview');
  const { formatNumber } = useFormatters();
  const getPath = useOrganisationPath();
  const openTasks = TASKS.map(task => ({
    ...task,
    value: attention[task.name],
  })).filter(task => task.value);

  return (
    <SectionCard title={t('attention.title')}>
      {openTasks.length === 0 ? (
        <InfoRow
          icon={CircleCheck}
          title={t('attention.emptyTitle')}
          caption={t('attention.emptyMessage')}
        />
      ) : (
        <Stack gap={0} m={-8}>
          {openTasks.map(({ name, icon, path, value }) => (
            <NavLink
              key={name}
              component={Link}
              to={getPath(path)}
              p="xs"
              bdrs="md"
              label={
                <InfoRow
                  icon={icon}
                  title={t(`attention.${name}.title`)}
                  caption={t(`attention.${name}.caption`)}
                />
              }
              rightSection={
                <>
                  {typeof value === 'number' && (
                    <StatusTag tone="warning">{formatNumber(value)}</StatusTag>
                  )}
                  <ChevronRight />
                </>
              }
            />
          ))}
        </Stack>
      )}
    </SectionCard>
  );
}
