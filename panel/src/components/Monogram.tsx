import { getInitials } from '@damla/common/initials';
import { Avatar } from '@mantine/core';

export interface MonogramProps {
  name: string;
  /** Initials are displayed without it, and when it fails to load. */
  imageUrl?: string | null;
  /** `circle` for a person, `rounded` for an organisation. */
  shape?: 'circle' | 'rounded';
  size?: number;
}

export function Monogram({
  name,
  imageUrl,
  shape = 'circle',
  size = 32,
}: MonogramProps) {
  return (
    <Avatar
      aria-hidden
      src={imageUrl}
      alt=""
      color="brand"
      size={size}
      radius={shape === 'circle' ? '50%' : '30%'}
    >
      {getInitials(name)}
    </Avatar>
  );
}
