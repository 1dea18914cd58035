import { Button } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';

interface ClipboardButtonProps {
  value: string;
  label: string;
  copiedLabel: string;
}

export function ClipboardButton({
  value,
  label,
  copiedLabel,
}: ClipboardButtonProps) {
  const { copied, copy } = useClipboard();

  return (
    <Button
      variant="light"
      aria-live="polite"
      leftSection={copied ? <Check /> : <Copy />}
      onClick={() => copy(value)}
    >
      {copied ? copiedLabel : label}
    </Button>
  );
}
