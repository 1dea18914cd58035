import { Group } from '@mantine/core';
import type { ComponentProps, PropsWithChildren } from 'react';
import { IconDisc } from './IconDisc';

export function DialogTitle({
  children,
  ...discProps
}: PropsWithChildren<ComponentProps<typeof IconDisc>>) {
  return (
    <Group gap="sm" wrap="nowrap">
      <IconDisc {...discProps} />
      {children}
    </Group>
  );
}
