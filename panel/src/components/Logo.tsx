import { artworkPaths } from '@damla/common/artworkPaths';
import { Group, Text } from '@mantine/core';

export function Logo() {
  return (
    <Group gap={6} wrap="nowrap">
      <svg aria-hidden width={32} height={32} viewBox="0 0 48 48">
        <path d={artworkPaths.drop} fill="var(--artwork-violet)" />
        <path d={artworkPaths.dropHeart} fill="var(--artwork-white)" />
      </svg>
      <Text span ff="Poppins" fz={18} fw={600}>
        Damla
      </Text>
    </Group>
  );
}
