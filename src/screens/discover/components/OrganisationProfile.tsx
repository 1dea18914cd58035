import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrganisationResponse } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { ContentCard } from '../../../components/ContentCard';
import { Monogram } from '../../../components/Monogram';
import { OrganisationName } from '../../../components/OrganisationName';
import { ThemedText } from '../../../components/ThemedText';
import { useOpenLink } from '../../../components/useOpenLink';
import { spacingScale } from '../../../theme/spacingScale';

export function OrganisationProfile({
  organisation,
}: {
  organisation: OrganisationResponse;
}) {
  const { t } = useTranslation(['discover', 'common']);
  const { openUrl } = useOpenLink();
  const { name, type, cityName, description, websiteUrl } = organisation;

  return (
    <ContentCard style={styles.card}>
      <View style={styles.identity}>
        <Monogram name={name} imageUrl={organisation.logoUrl} size={60} />
        <View style={styles.texts}>
          <OrganisationName
            variant="heading"
            color="text"
            name={name}
            isVerified={organisation.verified}
          />
          <ThemedText color="caption">{`${t(`common:organisationTypes.${type}`)} · ${cityName}`}</ThemedText>
        </View>
      </View>
      {description ? (
        <ThemedText selectable color="secondary">
          {description}
        </ThemedText>
      ) : null}
      {websiteUrl ? (
        <ActionButton
          variant="tinted"
          size="small"
          icon={Globe}
          label={t('organisation.website')}
          onPress={() => openUrl(websiteUrl)}
        />
      ) : null}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
  },
  texts: { flex: 1 },
});
