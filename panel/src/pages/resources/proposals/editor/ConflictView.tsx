import { isolateText } from '@damla/common/bidi';
import { Button, Group, Paper, Radio, SimpleGrid, Text } from '@mantine/core';
import { useListState } from '@mantine/hooks';
import { GitMerge } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../../components/NoticeBanner';
import { SectionCard } from '../../../../components/SectionCard';
import {
  type Conflict,
  listResolutions,
  type Resolution,
} from '../draft/merge';
import { useDraft } from '../draft/useDraft';
import classes from './editor.module.css';

function TextVersion({
  label,
  text,
  isKept,
}: {
  label: string;
  text: string;
  isKept: boolean;
}) {
  return (
    <Paper
      radius="md"
      p="md"
      withBorder
      bg={isKept ? 'var(--mantine-color-brand-light)' : undefined}
    >
      <Text size="xs" fw={600} c={isKept ? 'brand' : 'dimmed'} mb={4}>
        {label}
      </Text>
      <Text
        dir="auto"
        lh={1.6}
        td={isKept ? undefined : 'line-through'}
        c={isKept ? undefined : 'dimmed'}
        className={classes.conflictText}
      >
        {text}
      </Text>
    </Paper>
  );
}

export function ConflictView() {
  const { t } = useTranslation('proposals');
  const { proposal, draft, store } = useDraft();
  // A later save by a third person must not rename the author of the displayed text.
  const [name] = useState(
    isolateText(proposal.editorName || t('conflict.colleague')),
  );
  const [resolutions, { setItem: setResolution }] = useListState(
    draft.conflicts.map(conflict => listResolutions(conflict)[0]),
  );

  function getFieldLabel({
    path: [fieldName, rowId, rowFieldName],
  }: Conflict): string {
    const key = rowId
      ? `rows.${fieldName}.${rowFieldName}`
      : `fields.${fieldName}`;
    const { objectives, risks, costs, coFunding } = draft.content;
    const row = [...objectives, ...risks, ...costs, ...coFunding].find(
      ({ id }) => id === rowId,
    );
    const label = t(key, { defaultValue: fieldName });
    return row?.description
      ? `${label} · ${isolateText(row.description)}`
      : label;
  }

  return (
    <>
      <NoticeBanner
        tone="warning"
        icon={GitMerge}
        title={t('conflict.title', { name })}
      >
        {t('conflict.message')}
      </NoticeBanner>
      {draft.conflicts.map((conflict, index) => (
        <SectionCard key={conflict.path.join()} title={getFieldLabel(conflict)}>
          <SimpleGrid cols={{ base: 1, sm: 2 }}>
            <TextVersion
              label={t('conflict.otherText', { name })}
              text={conflict.otherText}
              isKept={resolutions[index] !== 'own'}
            />
            <TextVersion
              label={t('conflict.ownText')}
              text={conflict.ownText}
              isKept={resolutions[index] !== 'other'}
            />
          </SimpleGrid>
          <Radio.Group
            label={t('conflict.question')}
            value={resolutions[index]}
            onChange={value => setResolution(index, value as Resolution)}
          >
            <Group gap="1rem 2rem" mih={44}>
              {listResolutions(conflict).map(value => (
                <Radio
                  key={value}
                  value={value}
                  label={t(`conflict.resolutions.${value}`)}
                />
              ))}
            </Group>
          </Radio.Group>
        </SectionCard>
      ))}
      <Button ms="auto" onClick={() => store.resolveConflicts(resolutions)}>
        {t('conflict.action')}
      </Button>
    </>
  );
}
