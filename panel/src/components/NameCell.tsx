import { Group } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { Monogram, type MonogramProps } from './Monogram';
import { TitleCell } from './TitleCell';

/** A monogram beside a name, with an optional second line. */
export function NameCell({
  caption,
  children,
  ...monogramProps
}: PropsWithChildren<MonogramProps & { caption?: string | null }>) {
  return (
    <Group gap="sm" wrap="nowrap">
      <Monogram {...monogramProps} />
      <TitleCell title={monogramProps.name} caption={caption}>
        {children}
      </TitleCell>
    </Group>
  );
}
