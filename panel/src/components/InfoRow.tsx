import { Box, Group, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconDisc } from './IconDisc';

interface InfoRowProps {
  icon: LucideIcon;
  title: ReactNode;
  caption?: ReactNode;
}

export function InfoRow({ icon, title, caption }: InfoRowProps) {
  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <IconDisc icon={icon} />
      <Box miw={0} my="auto">
        <Text fw={500}>
          <bdi>{title}</bdi>
        </Text>
        {caption && (
          <Text size="xs" c="dimmed">
            {caption}
          </Text>
        )}
      </Box>
    </Group>
  );
}
