import type { Tone } from '@damla/common/palette';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacingScale } from '../../../theme/spacingScale';
import { useTheme } from '../../../theme/useTheme';

const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76';

export function Viewfinder({ tone }: { tone?: Tone }) {
  const { colors, tones } = useTheme();

  return (
    <View aria-hidden style={styles.area}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={tone ? tones[tone].accent : colors.onFill}
          strokeWidth={tone ? 3 : 1.8}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    width: '64%',
    alignSelf: 'center',
    marginBottom: 2 * spacingScale.xxl,
    pointerEvents: 'none',
  },
});
