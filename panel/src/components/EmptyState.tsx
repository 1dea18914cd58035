import { Group, Stack, Text, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Stack align="center" ta="center" gap={6} px="lg" py={48}>
      <Illustration icon={icon} />
      <Title order={2} fz={18} mt="sm">
        {title}
      </Title>
      <Text c="neutral" maw={420} textWrap="balance">
        {message}
      </Text>
      {action && (
        <Group justify="center" gap="xs" mt="sm">
          {action}
        </Group>
      )}
    </Stack>
  );
}
