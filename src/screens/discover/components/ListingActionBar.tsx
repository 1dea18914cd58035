import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListingResponse } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { canWithdraw, getCurrentApplication } from '../applicationStatus';
import { WithdrawButton } from './WithdrawButton';

export function ListingActionBar({ listing }: { listing: ListingResponse }) {
  const { t } = useTranslation('discover');
  const freeSlotCount = listing.slots - listing.filled;
  const slotsLabel =
    freeSlotCount > 0
      ? t('listing.slotsLeft', { count: freeSlotCount })
      : t('listing.refusalTags.listing_full');

  return (
    <View style={styles.bar}>
      <View style={styles.slots}>
        <ThemedText variant="labelStrong">{slotsLabel}</ThemedText>
        <ProgressBar
          value={listing.filled}
          max={listing.slots}
          label={slotsLabel}
        />
      </View>
      <View style={styles.action}>
        <ListingAction listing={listing} />
      </View>
    </View>
  );
}

function ListingAction({ listing }: { listing: ListingResponse }) {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useNavigation();
  const application = getCurrentApplication(listing);

  if (!application) {
    return (
      <ActionButton
        label={t('listing.apply')}
        requiresNetwork
        disabledReason={
          listing.applyRefusal
            ? t(`common:errors.${listing.applyRefusal}`)
            : undefined
        }
        onPress={() =>
          navigation.navigate('ApplicationForm', { listingId: listing.id })
        }
      />
    );
  }
  if (canWithdraw(application)) {
    return <WithdrawButton applicationId={application.id} />;
  }
  return (
    <ActionButton
      variant="outline"
      label={t('application.title')}
      onPress={() =>
        navigation.navigate('ApplicationDetail', {
          applicationId: application.id,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacingScale.gutter },
  slots: { flex: 6, gap: spacingScale.xs, paddingTop: spacingScale.md },
  action: { flex: 11 },
});
