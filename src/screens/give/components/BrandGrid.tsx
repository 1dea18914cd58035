import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BrandResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { Skeleton } from '../../../components/Skeleton';
import { cornerRadii } from '../../../theme/cornerRadii';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { BrandCard } from './BrandCard';

const SKELETON_TILE_COUNT = 4;

export function BrandGrid({ brands }: { brands: BrandResponse[] }) {
  return (
    <View style={styles.grid}>
      {brands.map(brand => (
        <GridCell key={brand.id}>
          <BrandCard brand={brand} layout="tile" />
        </GridCell>
      ))}
    </View>
  );
}

export function BrandGridSkeleton() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <GridCell key={index}>
          <ContentCard style={styles.skeleton}>
            <Skeleton width={44} height={44} radius={cornerRadii.md} />
            <Skeleton width="60%" />
            <Skeleton width="85%" height={26} radius={cornerRadii.lg} />
          </ContentCard>
        </GridCell>
      ))}
    </View>
  );
}

function GridCell({ children }: PropsWithChildren) {
  const isSingleColumn = useIsLargeText();
  return (
    <View style={[styles.cell, isSingleColumn && styles.fullWidthCell]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -spacingScale.md / 2,
  },
  cell: { width: '50%', padding: spacingScale.md / 2 },
  fullWidthCell: { width: '100%' },
  skeleton: { gap: spacingScale.lg },
});
