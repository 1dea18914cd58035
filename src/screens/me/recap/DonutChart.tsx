import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';

const SIZE = 164;
const RING_WIDTH = 22;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 3;

interface DonutChartProps {
  /** The fractions sum to 1. */
  segments: { color: string; fraction: number }[];
  value: string;
  label: string;
}

export function DonutChart({ segments, value, label }: DonutChartProps) {
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  const getStartFraction = (index: number) =>
    segments.slice(0, index).reduce((sum, { fraction }) => sum + fraction, 0);

  return (
    <View accessible style={styles.chart}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.ring}>
        <G transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`}>
          {segments.map(({ color, fraction }, index) => (
            <Circle
              key={color}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[
                Math.max(fraction * CIRCUMFERENCE - gap, 1),
                CIRCUMFERENCE,
              ]}
              transform={`rotate(${getStartFraction(index) * 360})`}
            />
          ))}
        </G>
      </Svg>
      <ThemedText variant="headline" allowFontScaling={false}>
        {value}
      </ThemedText>
      <ThemedText
        variant="caption"
        color="caption"
        isCentered
        allowFontScaling={false}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: RING_WIDTH + spacingScale.xs,
  },
  ring: { position: 'absolute' },
});
