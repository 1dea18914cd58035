import { Box, Group, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { Monogram, type MonogramProps } from './Monogram';

/** A monogram beside a name, with an optional second line. */
export function NameCell({
  caption,
  children,
  ...monogramProps
}: PropsWithChildren<MonogramProps & { caption?: ReactNode }>) {
  return (
    <Group gap="sm" wrap="nowrap">
      <Monogram {...monogramProps} />
      <Box miw={0}>
        <Text fw={500}>
          <bdi>{monogramProps.name}</bdi>
        </Text>
        {caption && (
          <Text size="xs" c="dimmed">
            <bdi>{caption}</bdi>
          </Text>
        )}
        {children}
      </Box>
    </Group>
  );
}
