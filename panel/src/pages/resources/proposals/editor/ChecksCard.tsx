import {
  Anchor,
  Box,
  Paper,
  Stack,
  Text,
  Title,
  UnstyledButton,
} from '@mantine/core';
import { ChevronRight, CircleCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { ProposalSection } from '../../../../api/generated';
import { NoticeBanner } from '../../../../components/NoticeBanner';
import { useOrganisationPath } from '../../../../session/useOrganisation';
import { DeadlineTag } from '../../grants/DeadlineTag';
import { useDraft } from '../draft/useDraft';
import classes from './editor.module.css';
import { useFindingMessage } from './useFindingMessage';

export function ChecksCard({
  onSelect,
}: {
  onSelect: (section: ProposalSection) => void;
}) {
  const { t } = useTranslation('proposals');
  const { findings, grant } = useDraft().proposal;
  const getMessage = useFindingMessage();
  const getPath = useOrganisationPath();
  // The navigation marks every empty section, so only the next one is listed.
  const listedFindings = [
    ...findings.filter(({ code }) => code !== 'section_empty'),
    ...findings.filter(({ code }) => code === 'section_empty').slice(0, 1),
  ];

  return (
    <Paper component="section" aria-label={t('checks.title')} withBorder p="xs">
      <Stack gap={6} p={10} align="flex-start">
        <Title order={2} fz="sm">
          {t('checks.title')}
        </Title>
        {grant ? (
          <>
            <Anchor
              component={Link}
              to={getPath(`grants/${grant.id}`)}
              size="xs"
            >
              <bdi>{grant.title}</bdi>
            </Anchor>
            <DeadlineTag grant={grant} />
          </>
        ) : (
          <Text size="xs" c="dimmed">
            {t('checks.noGrant')}
          </Text>
        )}
      </Stack>
      {listedFindings.map(finding => (
        <UnstyledButton
          key={`${finding.section}.${finding.code}.${finding.value}`}
          className={classes.link}
          onClick={() => onSelect(finding.section)}
        >
          <Box flex={1}>
            <Text
              size="xs"
              fw={600}
              c={finding.code === 'section_empty' ? undefined : 'warning'}
            >
              {t(`sections.${finding.section}.title`)}
            </Text>
            <Text size="xs">{getMessage(finding)}</Text>
          </Box>
          <ChevronRight size={16} />
        </UnstyledButton>
      ))}
      {findings.length === 0 && (
        <NoticeBanner tone="success" icon={CircleCheck}>
          {t('checks.passed')}
        </NoticeBanner>
      )}
    </Paper>
  );
}
