import { StyleSheet } from 'react-native';
import { cornerRadii } from '../theme/cornerRadii';
import { spacingScale } from '../theme/spacingScale';
import { ContentCard } from './ContentCard';
import { Skeleton } from './Skeleton';
import { SkeletonLines } from './SkeletonLines';

export function SkeletonRow() {
  return (
    <ContentCard style={styles.card}>
      <Skeleton width={52} height={58} radius={cornerRadii.md} />
      <SkeletonLines />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacingScale.md,
    padding: spacingScale.md,
  },
});
