import { StyleSheet } from 'react-native';
import { ContentCard } from '../../../components/ContentCard';
import { Separator } from '../../../components/Separator';
import { Skeleton } from '../../../components/Skeleton';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';

export function CertificateSkeleton() {
  return (
    <ContentCard style={styles.card}>
      <Skeleton width={64} height={64} radius={cornerRadii.full} />
      <Skeleton width="55%" />
      <Skeleton width="50%" height={28} />
      <Skeleton width="35%" />
      <Skeleton width="70%" height={18} />
      <Skeleton width="40%" />
      <Skeleton width="50%" />
      <Separator />
      <Skeleton height={84} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacingScale.lg,
    paddingTop: spacingScale.xxl,
  },
});
