import type { Tone } from '@damla/common/palette';
import { Alert } from '@mantine/core';
import { Info, type LucideIcon } from 'lucide-react';
import type { PropsWithChildren } from 'react';

interface NoticeBannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
}

export function NoticeBanner({
  tone = 'brand',
  icon: Icon = Info,
  title,
  children,
}: PropsWithChildren<NoticeBannerProps>) {
  return (
    <Alert
      role={tone === 'danger' ? 'alert' : 'status'}
      color={tone}
      icon={<Icon />}
      title={title}
      radius="lg"
    >
      {children}
    </Alert>
  );
}
