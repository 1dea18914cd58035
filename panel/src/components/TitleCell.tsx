import { Anchor, Box, Text } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { Link } from 'react-router';

interface TitleCellProps {
  title: string;
  caption?: string | null;
  /** Makes the title a link. */
  to?: string;
}

export function TitleCell({
  title,
  caption,
  to,
  children,
}: PropsWithChildren<TitleCellProps>) {
  return (
    <Box miw={0}>
      {to ? (
        <Anchor component={Link} to={to} c="var(--damla-text)">
          <bdi>{title}</bdi>
        </Anchor>
      ) : (
        <Text fw={500}>
          <bdi>{title}</bdi>
        </Text>
      )}
      {caption && (
        <Text size="xs" c="dimmed">
          <bdi>{caption}</bdi>
        </Text>
      )}
      {children}
    </Box>
  );
}
