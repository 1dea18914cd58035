import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';
import { useBadgeColumnCount } from './useBadgeColumnCount';

export function BadgeRowSkeleton() {
  const columnCount = useBadgeColumnCount({ isCompact: true });

  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton width={64} height={64} radius={cornerRadii.full} />
          <Skeleton width={52} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { flex: 1, alignItems: 'center', gap: spacingScale.sm },
});
