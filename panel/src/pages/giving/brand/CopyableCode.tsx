import { Button, Code, CopyButton, Stack } from '@mantine/core';
import { Check, Copy } from 'lucide-react';
import { useTranslation } from 'react-i18next';

export function CopyableCode({ code }: { code: string }) {
  const { t } = useTranslation('giving');

  return (
    <Stack gap="xs" align="flex-start">
      <Code block dir="ltr" w="100%" p="sm" style={codeStyle}>
        {code}
      </Code>
      <CopyButton value={code}>
        {({ copied, copy }) => (
          <Button
            variant="light"
            leftSection={copied ? <Check /> : <Copy />}
            onClick={copy}
          >
            {t(copied ? 'copied' : 'copy')}
          </Button>
        )}
      </CopyButton>
    </Stack>
  );
}

const codeStyle = {
  whiteSpace: 'pre-wrap',
  overflowWrap: 'anywhere',
  background: 'var(--damla-muted)',
} as const;
