import { Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Monogram } from '../../../components/Monogram';
import { UserText } from '../../../components/UserText';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Application } from './decisions';

export function ApplicantCell({ application }: { application: Application }) {
  const { t } = useTranslation(['applicants', 'common']);
  const { formatHours } = useFormatters();
  const { displayName, skills, completedCount, completedHours } =
    application.applicant;
  const history =
    completedCount > 0
      ? `${t('history', { count: completedCount })} · ${formatHours(completedHours)}`
      : t('firstTime');

  return (
    <Group
      gap="sm"
      wrap="nowrap"
      align="flex-start"
      py={4}
      miw={{ xs: 250 }}
      maw={520}
    >
      <Monogram name={displayName} />
      <Stack gap={2} miw={0}>
        <Text fw={500}>
          <bdi>{displayName}</bdi>
        </Text>
        <Text size="xs" c={completedCount > 0 ? 'success' : 'dimmed'}>
          {history}
        </Text>
        {skills.length > 0 && (
          <Text size="xs" c="dimmed">
            {skills.map(skill => t(`common:skills.${skill}`)).join(' · ')}
          </Text>
        )}
        {application.message && <UserText text={application.message} />}
      </Stack>
    </Group>
  );
}
