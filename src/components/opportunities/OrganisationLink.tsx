import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { OrganisationSummary } from '../../api/generated';
import { spacingScale } from '../../theme/spacingScale';
import { OrganisationName } from '../OrganisationName';
import { PressableSurface } from '../PressableSurface';

export function OrganisationLink({
  organisation,
}: {
  organisation: OrganisationSummary;
}) {
  const navigation = useNavigation();

  return (
    <PressableSurface
      role="link"
      style={styles.link}
      onPress={() =>
        navigation.navigate('OrganisationDetail', {
          organisationId: organisation.id,
        })
      }
    >
      <OrganisationName
        name={organisation.name}
        isVerified={organisation.verified}
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over its neighbours instead of moving them.
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: spacingScale.md,
    marginVertical: -spacingScale.md,
  },
});
