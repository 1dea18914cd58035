import { Code, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { ClipboardButton } from '../../../components/ClipboardButton';

export function CopyableCode({ code }: { code: string }) {
  const { t } = useTranslation('giving');

  return (
    <Stack gap="xs" align="flex-start">
      <Code block dir="ltr" w="100%" p="sm" style={codeStyle}>
        {code}
      </Code>
      <ClipboardButton
        value={code}
        label={t('copy')}
        copiedLabel={t('copied')}
      />
    </Stack>
  );
}

const codeStyle = {
  whiteSpace: 'pre-wrap',
  overflowWrap: 'anywhere',
  background: 'var(--damla-muted)',
} as const;
