import { View } from 'react-native';
import { StatusStep, type StatusStepProps } from './StatusStep';

export function StatusTimeline({
  steps,
}: {
  steps: readonly StatusStepProps[];
}) {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <StatusStep key={index} {...step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}
