import {
  Button,
  Group,
  Paper,
  Skeleton,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { Bookmark } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  GrantStatus,
  type OrganisationGrantResponse,
} from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { TitleCell } from '../../../components/TitleCell';
import { useOrganisationPath } from '../../../session/useOrganisation';
import { DeadlineTag } from './DeadlineTag';
import classes from './GrantTracker.module.css';
import { TrackingMenu } from './TrackingMenu';
import { useGrantTexts } from './useGrantTexts';
import { useTrackedGrantsQuery } from './useTrackedGrantsQuery';

function StatusColumn({
  status,
  grants,
}: {
  status: GrantStatus;
  grants: OrganisationGrantResponse[];
}) {
  const { t } = useTranslation('grants');
  const { formatAmountRange } = useGrantTexts();
  const getPath = useOrganisationPath();
  const title = t(`statuses.${status}`);
  const isUnsubmitted = status === 'saved' || status === 'drafting';

  return (
    <Paper
      component="section"
      aria-label={title}
      bg="var(--damla-muted)"
      p="xs"
    >
      <Group justify="space-between" p={6}>
        <Title order={2} fz="sm">
          {title}
        </Title>
        <Text c="neutral">{grants.length}</Text>
      </Group>
      <div className={classes.cards}>
        {grants.map(grant => (
          <Paper key={grant.id} withBorder radius="md" p="sm">
            <Stack gap="xs" h="100%" justify="space-between">
              <TitleCell
                title={grant.title}
                caption={grant.funder}
                to={getPath(`grants/${grant.id}`)}
              />
              <Text size="xs" fw={500}>
                {formatAmountRange(grant)}
              </Text>
              {isUnsubmitted && <DeadlineTag grant={grant} />}
              <TrackingMenu grant={grant} size="xs" />
            </Stack>
          </Paper>
        ))}
      </div>
    </Paper>
  );
}

export function GrantTracker({ onBrowse }: { onBrowse: () => void }) {
  const { t } = useTranslation('grants');
  const query = useTrackedGrantsQuery();

  if (query.data?.length === 0) {
    return (
      <Paper withBorder>
        <EmptyState
          icon={Bookmark}
          title={t('tracking.emptyTitle')}
          message={t('tracking.emptyMessage')}
          action={<Button onClick={onBrowse}>{t('browse')}</Button>}
        />
      </Paper>
    );
  }
  return (
    <QueryContent query={query} skeleton={<Skeleton h={320} radius="lg" />}>
      {grants => (
        <>
          <div className={classes.board}>
            {Object.values(GrantStatus).map(status => (
              <StatusColumn
                key={status}
                status={status}
                grants={grants.filter(grant => grant.status === status)}
              />
            ))}
          </div>
          <Text size="xs" c="dimmed">
            {t('tracking.reminders')}
          </Text>
        </>
      )}
    </QueryContent>
  );
}
