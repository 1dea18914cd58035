import type { Tone } from '@damla/common/palette';
import { Badge } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { PropsWithChildren } from 'react';

export function StatusTag({
  tone = 'neutral',
  icon: Icon,
  children,
}: PropsWithChildren<{ tone?: Tone; icon?: LucideIcon }>) {
  return (
    <Badge
      component="span"
      variant="light"
      color={tone}
      size="lg"
      leftSection={Icon && <Icon size={13} />}
      miw="max-content"
      px={10}
      fz="xs"
      fw={500}
      tt="none"
      lts={0}
    >
      {children}
    </Badge>
  );
}
