import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { ReportButton } from '../../../components/moderation/ReportButton';
import { LocationRow } from '../../../components/opportunities/LocationRow';
import { OrganisationLink } from '../../../components/opportunities/OrganisationLink';
import { PointsTag } from '../../../components/opportunities/PointsTag';
import { ScheduleRow } from '../../../components/opportunities/ScheduleRow';
import { WeatherStrip } from '../../../components/opportunities/WeatherStrip';
import { StatusTag } from '../../../components/StatusTag';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import type { Listing } from '../hooks/useListing';
import { useListingTranslation } from '../hooks/useListingTranslation';
import { LinkedEventRow } from './LinkedEventRow';
import { ListingAbout } from './ListingAbout';
import { ListingNotice } from './ListingNotice';

export function ListingDetails({ listing }: { listing: Listing }) {
  const { t } = useTranslation(['discover', 'common']);
  const translation = useListingTranslation(listing);

  return (
    <>
      <View>
        <ThemedText role="heading" variant="title">
          {translation.title}
        </ThemedText>
        <OrganisationLink organisation={listing.organisation} />
      </View>
      <ChipRow>
        {listing.skills.map(skill => (
          <StatusTag
            key={skill}
            tone="success"
            label={t(`common:skills.${skill}`)}
          />
        ))}
        <PointsTag points={listing.points} />
        <StatusTag
          tone="neutral"
          icon={Award}
          label={t('listing.certificate')}
        />
      </ChipRow>
      <ListingNotice listing={listing} />
      <View style={styles.rows}>
        <ScheduleRow opportunity={listing} />
        <LocationRow opportunity={listing} />
        {listing.eventId && <LinkedEventRow eventId={listing.eventId} />}
        <WeatherStrip opportunity={listing} />
      </View>
      <ListingAbout {...translation} />
      <ReportButton itemType="listing" itemId={listing.id} />
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacingScale.md } });
