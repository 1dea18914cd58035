import { Button, Group, Paper, Stack, Title } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { ChevronRight, CircleAlert } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProposalSection } from '../../../../api/generated';
import { NoticeBanner } from '../../../../components/NoticeBanner';
import { useDraft } from '../draft/useDraft';
import { ActivityFields } from '../fields/ActivityFields';
import { BudgetFields } from '../fields/BudgetFields';
import { ObjectiveFields } from '../fields/ObjectiveFields';
import { ProseField } from '../fields/ProseField';
import { RiskFields } from '../fields/RiskFields';
import { SummaryFields } from '../fields/SummaryFields';
import { SECTIONS } from '../sections';
import classes from './editor.module.css';
import { SectionGuide } from './SectionGuide';
import { useFindingMessage } from './useFindingMessage';

const FIELDS_BY_SECTION: Record<ProposalSection, ReactNode> = {
  summary: <SummaryFields />,
  need: <ProseField name="need" />,
  target_group: <ProseField name="targetGroup" />,
  objectives: <ObjectiveFields />,
  activities: <ActivityFields />,
  risks: <RiskFields />,
  budget: <BudgetFields />,
};

interface SectionEditorProps {
  section: ProposalSection;
  onSelect: (section: ProposalSection) => void;
}

export function SectionEditor({ section, onSelect }: SectionEditorProps) {
  const { t } = useTranslation('proposals');
  const getMessage = useFindingMessage();
  const headingRef = useRef<HTMLHeadingElement>(null);
  const title = t(`sections.${section}.title`);
  const nextSection = SECTIONS.at(SECTIONS.indexOf(section) + 1);
  const messages = useDraft()
    .proposal.findings.filter(
      finding =>
        finding.section === section && finding.code !== 'section_empty',
    )
    .map(getMessage);
  useDidUpdate(() => headingRef.current?.focus(), [section]);

  return (
    <Paper
      component="section"
      aria-label={title}
      className={classes.sectionColumn}
      withBorder
      p="lg"
    >
      <Stack key={section}>
        <Title ref={headingRef} order={2} fz={20} tabIndex={-1}>
          {title}
        </Title>
        <SectionGuide section={section} />
        {FIELDS_BY_SECTION[section]}
        {/* Below the fields, so that a new message moves nothing while the user types. */}
        {messages.map(message => (
          <NoticeBanner key={message} tone="warning" icon={CircleAlert}>
            {message}
          </NoticeBanner>
        ))}
        {nextSection && (
          <Group justify="flex-end">
            <Button
              variant="light"
              rightSection={<ChevronRight />}
              onClick={() => onSelect(nextSection)}
            >
              {t('nextSection', {
                section: t(`sections.${nextSection}.title`),
              })}
            </Button>
          </Group>
        )}
      </Stack>
    </Paper>
  );
}
