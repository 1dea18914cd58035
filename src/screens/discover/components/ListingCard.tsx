import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListingResponse } from '../../../api/generated';
import { ChipRow } from '../../../components/ChipRow';
import { ContentCard } from '../../../components/ContentCard';
import { CoverArt } from '../../../components/covers/CoverArt';
import { IconCaption } from '../../../components/IconCaption';
import { PointsTag } from '../../../components/opportunities/PointsTag';
import { SaveButton } from '../../../components/opportunities/SaveButton';
import { OrganisationName } from '../../../components/OrganisationName';
import { StatusTag } from '../../../components/StatusTag';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { AvailabilityTag } from './AvailabilityTag';

/** A `renderItem` with a stable identity, so that rows skip the screen's renders. */
export function renderListingCard(listing: ListingResponse): ReactElement {
  return <ListingCard listing={listing} />;
}

function ListingCard({ listing }: { listing: ListingResponse }) {
  const { t } = useTranslation('common');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const [firstSkill] = listing.skills;

  return (
    <View>
      <ContentCard
        isPadded={false}
        onPress={() =>
          navigation.navigate('ListingDetail', { listingId: listing.id })
        }
      >
        <View style={styles.cover}>
          <CoverArt
            variant="card"
            itemId={listing.id}
            category={listing.category}
            photoUrl={listing.coverUrl}
          />
        </View>
        <View style={styles.body}>
          <View>
            <ThemedText variant="subheading">{listing.title}</ThemedText>
            <OrganisationName
              variant="caption"
              color="caption"
              name={listing.organisation.name}
              isVerified={listing.organisation.verified}
            />
          </View>
          <ChipRow style={styles.details}>
            <IconCaption
              icon={Calendar}
              text={formatDateTime(listing.startAt, listing.timeZone)}
            />
            <IconCaption icon={MapPin} text={listing.address} />
          </ChipRow>
          <ChipRow>
            <StatusTag
              tone="success"
              label={
                firstSkill
                  ? t(`skills.${firstSkill}`)
                  : t(`categories.${listing.category}`)
              }
            />
            <AvailabilityTag listing={listing} />
            <PointsTag points={listing.points} />
          </ChipRow>
        </View>
      </ContentCard>
      <SaveButton itemType="listing" item={listing} style={styles.saveButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 390 / 118 },
  body: {
    gap: spacingScale.sm,
    padding: spacingScale.lg,
    paddingTop: spacingScale.md,
  },
  details: { columnGap: spacingScale.md },
  saveButton: {
    position: 'absolute',
    top: spacingScale.sm,
    end: spacingScale.sm,
  },
});
