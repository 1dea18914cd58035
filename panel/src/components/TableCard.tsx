import { Divider, Group, Paper } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

/** `toolbar` holds filter chips and a search field, above the table. */
export function TableCard({
  toolbar,
  children,
}: PropsWithChildren<{ toolbar?: ReactNode }>) {
  return (
    <Paper withBorder style={cardStyle}>
      {toolbar && (
        <>
          <Group justify="space-between" gap="xs" px="md" py="sm" mih={68}>
            {toolbar}
          </Group>
          <Divider />
        </>
      )}
      {children}
    </Paper>
  );
}

const cardStyle = { overflow: 'hidden' };
