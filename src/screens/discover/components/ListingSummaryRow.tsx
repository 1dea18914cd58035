import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListingSummary } from '../../../api/generated';
import { ListingCategoryIcon } from '../../../components/ListingCategoryIcon';
import { OrganisationName } from '../../../components/OrganisationName';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';

interface ListingSummaryRowProps {
  listing: ListingSummary;
  trailing?: ReactNode;
}

export function ListingSummaryRow({
  listing,
  trailing,
}: ListingSummaryRowProps) {
  const isLargeText = useIsLargeText();
  const { name, verified } = listing.organisation;

  return (
    <View style={styles.row}>
      {!isLargeText && <ListingCategoryIcon category={listing.category} />}
      <View style={styles.texts}>
        <ThemedText variant="subheading">{listing.title}</ThemedText>
        <OrganisationName
          variant="caption"
          color="caption"
          name={name}
          isVerified={verified}
        />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  texts: { flex: 1 },
});
