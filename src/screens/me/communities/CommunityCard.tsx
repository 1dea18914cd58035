import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { CommunityResponse } from '../../../api/generated';
import { ContentCard } from '../../../components/ContentCard';
import { CoverArt } from '../../../components/covers/CoverArt';
import { OrganisationName } from '../../../components/OrganisationName';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import { MemberCountTag } from './MemberCountTag';

export function CommunityCard({ community }: { community: CommunityResponse }) {
  const navigation = useNavigation();
  const { id, name, organisation, memberCount } = community;

  return (
    <ContentCard
      isPadded={false}
      onPress={() =>
        navigation.navigate('CommunityDetail', { communityId: id })
      }
    >
      <View style={styles.cover}>
        <CoverArt
          itemId={id}
          category="community"
          photoUrl={null}
          variant="card"
        />
      </View>
      <View style={styles.texts}>
        <View style={styles.names}>
          <ThemedText variant="subheading">{name}</ThemedText>
          <OrganisationName
            name={organisation.name}
            isVerified={organisation.verified}
            variant="caption"
            color="caption"
          />
        </View>
        <MemberCountTag memberCount={memberCount} />
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  cover: { height: 106 },
  texts: {
    alignItems: 'flex-start',
    gap: spacingScale.sm,
    padding: spacingScale.lg,
    paddingTop: spacingScale.md,
  },
  names: { alignSelf: 'stretch', gap: spacingScale.xxs },
});
