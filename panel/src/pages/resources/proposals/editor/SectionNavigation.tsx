import {
  Box,
  Group,
  Paper,
  Progress,
  SimpleGrid,
  Text,
  UnstyledButton,
  VisuallyHidden,
} from '@mantine/core';
import { CircleAlert, CircleCheck, CircleDashed } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { Finding, ProposalSection } from '../../../../api/generated';
import { useDraft } from '../draft/useDraft';
import { SECTIONS } from '../sections';
import classes from './editor.module.css';

const STATE_ICONS = {
  empty: <CircleDashed color="var(--damla-fieldBorder)" />,
  flagged: <CircleAlert color="var(--mantine-color-warning-text)" />,
  ready: <CircleCheck color="var(--mantine-color-success-text)" />,
};

function getSectionState(
  findings: Finding[],
  section: ProposalSection,
): keyof typeof STATE_ICONS {
  const codes = findings
    .filter(finding => finding.section === section)
    .map(finding => finding.code);
  if (codes.includes('section_empty')) {
    return 'empty';
  }
  return codes.length > 0 ? 'flagged' : 'ready';
}

interface SectionNavigationProps {
  selectedSection: ProposalSection;
  onSelect: (section: ProposalSection) => void;
}

export function SectionNavigation({
  selectedSection,
  onSelect,
}: SectionNavigationProps) {
  const { t } = useTranslation('proposals');
  const { findings } = useDraft().proposal;
  const states = SECTIONS.map(section => getSectionState(findings, section));
  const readyCount = states.filter(state => state === 'ready').length;

  return (
    <Paper
      component="nav"
      aria-label={t('progress.navigation')}
      withBorder
      p="xs"
    >
      <Box p={10}>
        <Group justify="space-between" mb="xs">
          <Text fw={600}>{t('progress.label')}</Text>
          <Text c="neutral">
            {t('progress.fraction', {
              done: readyCount,
              total: SECTIONS.length,
            })}
          </Text>
        </Group>
        <Progress
          aria-label={t('progress.label')}
          value={(readyCount / SECTIONS.length) * 100}
        />
      </Box>
      <SimpleGrid minColWidth="14rem" spacing={0}>
        {SECTIONS.map((section, index) => (
          <UnstyledButton
            key={section}
            className={classes.link}
            aria-current={section === selectedSection && 'step'}
            onClick={() => onSelect(section)}
          >
            {STATE_ICONS[states[index]]}
            {t(`sections.${section}.title`)}
            <VisuallyHidden>
              {t(`progress.states.${states[index]}`)}
            </VisuallyHidden>
          </UnstyledButton>
        ))}
      </SimpleGrid>
    </Paper>
  );
}
