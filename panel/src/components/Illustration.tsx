import { artworkPaths } from '@damla/common/artworkPaths';
import type { LucideIcon } from 'lucide-react';

/** The app's park scene around a signboard that displays `icon`. */
export function Illustration({
  icon: Icon,
  width = 220,
}: {
  icon: LucideIcon;
  width?: number;
}) {
  return (
    <svg
      aria-hidden
      width={width}
      viewBox="0 10 220 126"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <path d={artworkPaths.backdrop} fill="var(--artwork-backdrop)" />
      <path
        d={artworkPaths.cloud}
        transform="translate(152 52) scale(.65)"
        fill="var(--artwork-cloud)"
      />
      <g stroke="var(--artwork-outline)" strokeWidth={3}>
        <path d="M10 130h200M92 114v16M128 114v16" />
        <rect
          x={70}
          y={44}
          width={80}
          height={70}
          rx={12}
          fill="var(--artwork-paper)"
        />
      </g>
      <Icon x={90} y={59} size={40} color="var(--artwork-violet)" />
      <g transform="translate(131 90) scale(.72)">
        <path d={artworkPaths.drop} fill="var(--artwork-gold)" />
        <path d={artworkPaths.dropHeart} fill="var(--artwork-white)" />
      </g>
      {['translate(40 130) scale(.75)', 'translate(184 130) scale(.5)'].map(
        transform => (
          <g key={transform} transform={transform}>
            <path d={artworkPaths.treeCrown} fill="var(--artwork-leafLight)" />
            <path
              d={artworkPaths.treeTrunk}
              stroke="var(--artwork-trunk)"
              strokeWidth={2.5}
            />
          </g>
        ),
      )}
    </svg>
  );
}
