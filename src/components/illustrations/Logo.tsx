import Svg from 'react-native-svg';
import { Drop } from './Drop';

export function Logo({ size = 48 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Drop x={0} y={0} />
    </Svg>
  );
}
