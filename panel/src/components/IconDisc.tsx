import type { Tone } from '@damla/common/palette';
import { ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';

export function IconDisc({
  icon: Icon,
  tone = 'brand',
}: {
  icon: LucideIcon;
  tone?: Tone;
}) {
  return (
    <ThemeIcon variant="light" color={tone} size={40}>
      <Icon size={20} />
    </ThemeIcon>
  );
}
