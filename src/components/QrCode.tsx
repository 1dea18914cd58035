import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';
import { createQrPath } from '@damla/common/qrPath';

interface QrCodeProps {
  value: string;
  /** Width and height, including the quiet zone. */
  size: number;
  /** The accessible name. */
  label: string;
}

/** Dark on white in both colour schemes, since many scanners reject inverted codes. */
export function QrCode({ value, size, label }: QrCodeProps) {
  const { colors } = useTheme();
  const { path, sideLength } = useMemo(() => createQrPath(value), [value]);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${sideLength} ${sideLength}`}
      >
        <Rect
          width={sideLength}
          height={sideLength}
          rx={3}
          fill={colors.qrBackground}
        />
        <Path d={path} fill={colors.qrModule} />
      </Svg>
    </View>
  );
}
