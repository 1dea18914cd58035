import { StyleSheet, View } from 'react-native';
import { Skeleton } from './Skeleton';

/** A title, a caption and a tag. */
export function SkeletonLines() {
  return (
    <View style={styles.lines}>
      <Skeleton width="85%" height={14} />
      <Skeleton width="55%" height={10} />
      <Skeleton width="35%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, gap: 10 },
});
