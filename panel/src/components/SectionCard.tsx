import { Box, Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

interface SectionCardProps {
  title: string;
  description?: string;
  action?: ReactNode;
}

export function SectionCard({
  title,
  description,
  action,
  children,
}: PropsWithChildren<SectionCardProps>) {
  return (
    <Paper component="section" aria-label={title} withBorder p="lg" miw={0}>
      <Stack>
        <Group justify="space-between" align="flex-start">
          <Box flex={1}>
            <Title order={2}>{title}</Title>
            {description && (
              <Text c="dimmed" mt={2}>
                {description}
              </Text>
            )}
          </Box>
          {action}
        </Group>
        {children}
      </Stack>
    </Paper>
  );
}
