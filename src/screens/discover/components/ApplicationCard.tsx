import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet } from 'react-native';
import type { ApplicationResponse } from '../../../api/generated';
import { ChipRow } from '../../../components/ChipRow';
import { ContentCard } from '../../../components/ContentCard';
import { IconCaption } from '../../../components/IconCaption';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { hasListingEnded } from '../applicationStatus';
import { ApplicationStatusTag } from './ApplicationStatusTag';
import { ListingSummaryRow } from './ListingSummaryRow';

export function ApplicationCard({
  application,
}: {
  application: ApplicationResponse;
}) {
  const { formatCalendarDate, formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { id: applicationId, status, listing } = application;
  const date = hasListingEnded(listing)
    ? formatCalendarDate(listing.startAt, listing.timeZone, 'full')
    : formatDateTime(listing.startAt, listing.timeZone);

  return (
    <ContentCard
      style={styles.card}
      onPress={() =>
        navigation.navigate('ApplicationDetail', { applicationId })
      }
    >
      <ListingSummaryRow listing={listing} />
      <ChipRow style={styles.footer}>
        <IconCaption icon={Calendar} text={date} />
        <ApplicationStatusTag status={status} listingStatus={listing.status} />
      </ChipRow>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
  footer: { alignItems: 'center', justifyContent: 'space-between' },
});
