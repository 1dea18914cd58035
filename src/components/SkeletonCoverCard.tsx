import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { ContentCard } from './ContentCard';
import { Skeleton } from './Skeleton';
import { SkeletonLines } from './SkeletonLines';

export function SkeletonCoverCard() {
  return (
    <ContentCard isPadded={false}>
      <Skeleton height={104} radius={0} />
      <View style={styles.body}>
        <SkeletonLines />
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  body: {
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.xl,
  },
});
