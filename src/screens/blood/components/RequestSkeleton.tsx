import { StyleSheet, View } from 'react-native';
import { ContentCard } from '../../../components/ContentCard';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonLines } from '../../../components/SkeletonLines';
import { controlSizes } from '../../../theme/controlSizes';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';

export function RequestSkeleton() {
  return (
    <ContentCard style={styles.card}>
      <View style={styles.heading}>
        <Skeleton width={56} height={56} radius={cornerRadii.lg} />
        <SkeletonLines />
      </View>
      <Skeleton height={6} />
      <Skeleton height={controlSizes.touchTarget} radius={cornerRadii.md} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.lg },
  heading: { flexDirection: 'row', gap: spacingScale.md },
});
