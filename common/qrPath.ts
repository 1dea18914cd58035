import { create as createQrCode } from 'qrcode';

/** The margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE = 4;

/** Returns an SVG path with one unit square per dark module of `value`'s QR code. */
export function createQrPath(value: string): {
  path: string;
  sideLength: number;
} {
  const { modules } = createQrCode(value, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) {
        path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
      }
    }
  }
  return { path, sideLength: modules.size + 2 * QUIET_ZONE };
}
