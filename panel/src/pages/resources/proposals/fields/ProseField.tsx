import { Button, Group, Stack, Text, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ChartColumn } from 'lucide-react';
import { useRef } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import type { CitationResponse } from '../../../../api/generated';
import { zProposalContent } from '../../../../api/generated/zod.gen';
import { StatusTag } from '../../../../components/StatusTag';
import { TitleCell } from '../../../../components/TitleCell';
import { useDraft } from '../draft/useDraft';
import classes from '../editor/editor.module.css';
import { CitationDialog } from './CitationDialog';
import { insertText } from './insertText';
import { useLengthError } from './useLengthError';

function getMarker({ number }: CitationResponse): string {
  return `[${number}]`;
}

export function ProseField({
  name,
}: {
  name: 'summary' | 'need' | 'targetGroup';
}) {
  const { t } = useTranslation('proposals');
  const { proposal, content, updateContent } = useDraft();
  const [isCiting, citationDialog] = useDisclosure();
  const inputRef = useRef<HTMLTextAreaElement>(null);
  // Null until the field has had the focus.
  const caretIndexRef = useRef<number>(null);
  const text = content[name];
  const citations = proposal.citations.filter(citation =>
    text.includes(getMarker(citation)),
  );

  function closeDialog(): void {
    // The dialog's focus trap must unmount before the field can take the focus.
    flushSync(citationDialog.close);
    inputRef.current?.focus();
  }

  function insertCitation(citation: CitationResponse): void {
    const result = insertText(
      text,
      caretIndexRef.current ?? text.length,
      `${citation.statement} ${getMarker(citation)}`,
    );
    updateContent({ [name]: result.text });
    closeDialog();
    inputRef.current?.setSelectionRange(result.caretIndex, result.caretIndex);
  }

  return (
    <Stack gap="xs">
      <Textarea
        ref={inputRef}
        aria-label={t(`fields.${name}`)}
        placeholder={t('prose.placeholder')}
        lang={proposal.language}
        classNames={{ input: classes.prose }}
        autosize
        minRows={8}
        value={text}
        error={useLengthError(text, zProposalContent.shape[name])}
        onChange={event => updateContent({ [name]: event.currentTarget.value })}
        onBlur={event => {
          caretIndexRef.current = event.currentTarget.selectionEnd;
        }}
      />
      <Group justify="space-between">
        <Button
          variant="default"
          leftSection={<ChartColumn />}
          onClick={citationDialog.open}
        >
          {t('citations.open')}
        </Button>
        <Text size="xs" c="dimmed">
          {t('prose.words', { count: text.match(/\S+/g)?.length ?? 0 })}
        </Text>
      </Group>
      {citations.map(citation => (
        <Group key={citation.number} gap="sm" wrap="nowrap">
          <StatusTag tone="brand">{getMarker(citation)}</StatusTag>
          <TitleCell title={citation.statement} caption={citation.source} />
        </Group>
      ))}
      {isCiting && (
        <CitationDialog onInsert={insertCitation} onClose={closeDialog} />
      )}
    </Stack>
  );
}
