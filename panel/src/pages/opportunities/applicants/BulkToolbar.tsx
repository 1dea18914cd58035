import { Button, CloseButton, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { type Application, getAvailableDecisions } from './decisions';
import { DECISION_ICONS, useDecisionDialog } from './useDecisionDialog';

const DECISIONS = ['accepted', 'completed', 'rejected'] as const;

/** Each button applies to those of `applications` that allow its decision, and counts them. */
export function BulkToolbar({
  applications,
  onClear,
}: {
  applications: Application[];
  onClear: () => void;
}) {
  const { t } = useTranslation('applicants');
  const openDecisionDialog = useDecisionDialog();
  const actions = DECISIONS.map(decision => ({
    decision,
    icon: DECISION_ICONS[decision],
    targets: applications.filter(application =>
      getAvailableDecisions(application).includes(decision),
    ),
  })).filter(({ targets }) => targets.length > 0);

  return (
    <>
      <Group gap="xs">
        <CloseButton
          size="lg"
          aria-label={t('clearSelection')}
          onClick={onClear}
        />
        <Text role="status" fw={600}>
          {t('selected', { count: applications.length })}
        </Text>
      </Group>
      <Group gap="xs">
        {actions.map(({ decision, icon: Icon, targets }) => (
          <Button
            key={decision}
            variant={decision === 'rejected' ? 'default' : 'filled'}
            leftSection={<Icon />}
            onClick={() => openDecisionDialog(targets, decision, onClear)}
          >
            {`${t(`${decision}.action`)} (${targets.length})`}
          </Button>
        ))}
      </Group>
    </>
  );
}
