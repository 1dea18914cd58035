import { StyleSheet, View } from 'react-native';
import { cornerRadii } from '../theme/cornerRadii';
import { spacingScale } from '../theme/spacingScale';
import { Skeleton } from './Skeleton';

/** A title, two icon rows and a paragraph. */
export function SkeletonDetail() {
  return (
    <View style={styles.page}>
      <View style={styles.lines}>
        <Skeleton width="80%" height={24} />
        <Skeleton width="45%" height={14} />
      </View>
      <SkeletonInfoRow />
      <SkeletonInfoRow />
      <View style={styles.lines}>
        <Skeleton width="25%" height={18} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="65%" />
      </View>
    </View>
  );
}

function SkeletonInfoRow() {
  return (
    <View style={styles.row}>
      <Skeleton width={44} height={44} radius={cornerRadii.md} />
      <View style={styles.lines}>
        <Skeleton width="60%" />
        <Skeleton width="40%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacingScale.gutter },
  lines: { flexGrow: 1, gap: spacingScale.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
});
