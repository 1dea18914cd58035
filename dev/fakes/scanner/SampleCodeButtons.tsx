import { useQuery } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../../../src/components/ChoiceChip';

export interface SampleCode {
  label: string;
  value: string;
}

export type FetchSampleCodes = () => Promise<SampleCode[]>;

interface SampleCodeButtonsProps {
  fetchSampleCodes: FetchSampleCodes;
  onScan: (value: string) => void;
}

export function SampleCodeButtons({
  fetchSampleCodes,
  onScan,
}: SampleCodeButtonsProps) {
  const { data: codes = [], refetch } = useQuery({
    queryKey: ['sampleCodes'],
    queryFn: fetchSampleCodes,
    // A camera also works while the simulated device is offline.
    networkMode: 'always',
    gcTime: 0,
    meta: { isPersisted: false },
  });

  function scanCode(value: string) {
    onScan(value);
    refetch();
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {codes.map(({ label, value }) => (
        <ChoiceChip
          key={value}
          role="button"
          label={label}
          onPress={() => scanCode(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginBottom: 32 },
  content: { gap: 8, paddingHorizontal: 20 },
});
