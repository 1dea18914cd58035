import { createQrPath } from '@damla/common/qrPath';
import { useMemo } from 'react';

/** `size` includes the quiet zone. Dark on white in both colour schemes, for scanners. */
export function QrCode({
  value,
  label,
  size,
}: {
  value: string;
  label: string;
  size: number | string;
}) {
  const { path, sideLength } = useMemo(() => createQrPath(value), [value]);

  return (
    <svg
      role="img"
      aria-label={label}
      width={size}
      viewBox={`0 0 ${sideLength} ${sideLength}`}
    >
      <rect
        width="100%"
        height="100%"
        rx={2}
        fill="var(--damla-qrBackground)"
      />
      <path d={path} fill="var(--damla-qrModule)" shapeRendering="crispEdges" />
    </svg>
  );
}
