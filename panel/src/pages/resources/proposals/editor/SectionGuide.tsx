import { Button, Group, List, Paper, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Lightbulb } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { ProposalSection } from '../../../../api/generated';

const PROMPT_KEYS = ['first', 'second', 'third'] as const;

export function SectionGuide({ section }: { section: ProposalSection }) {
  const { t } = useTranslation('proposals');
  const [isExampleVisible, { toggle }] = useDisclosure();

  return (
    <Paper bg="var(--mantine-color-brand-light)" radius="md" p="md" pt={4}>
      <Group gap="xs" c="brand">
        <Lightbulb />
        <Text fw={600} flex={1}>
          {t('guide.title')}
        </Text>
        <Button
          variant="subtle"
          px="xs"
          me={-8}
          aria-expanded={isExampleVisible}
          onClick={toggle}
        >
          {t(isExampleVisible ? 'guide.hideExample' : 'guide.showExample')}
        </Button>
      </Group>
      <List size="sm" spacing={2} c="neutral">
        {PROMPT_KEYS.map(key => (
          <List.Item key={key}>
            {t(`sections.${section}.prompts.${key}`)}
          </List.Item>
        ))}
      </List>
      {isExampleVisible && (
        <Paper radius="md" p="sm" mt="sm">
          <Text size="xs" c="dimmed" mb={4}>
            {t('guide.exampleCaption')}
          </Text>
          <Text lh={1.6}>{t(`sections.${section}.example`)}</Text>
        </Paper>
      )}
    </Paper>
  );
}
