import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrganisationResponse } from '../../../api/generated';
import { ActionButton } from '../../../components/ActionButton';
import { ContentCard } from '../../../components/ContentCard';
import { Monogram } from '../../../components/Monogram';
import { StatusTag } from '../../../components/StatusTag';
import { ThemedText } from '../../../components/ThemedText';
import { useOpenLink } from '../../../components/useOpenLink';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';

export function OrganisationProfile({
  organisation,
}: {
  organisation: OrganisationResponse;
}) {
  const { t } = useTranslation(['discover', 'common', 'opportunities']);
  const { openUrl } = useOpenLink();
  const isStacked = useIsNarrowLayout();
  const { name, type, cityName, description, websiteUrl } = organisation;

  return (
    <ContentCard style={styles.card}>
      <View style={[styles.identity, !isStacked && styles.row]}>
        <Monogram name={name} imageUrl={organisation.logoUrl} size={60} />
        <View style={[styles.texts, !isStacked && styles.rowTexts]}>
          <ThemedText role="heading" variant="heading">
            {name}
          </ThemedText>
          <ThemedText color="caption">{`${t(`common:organisationTypes.${type}`)} · ${cityName}`}</ThemedText>
          {organisation.verified && (
            <StatusTag
              tone="brand"
              icon={BadgeCheck}
              label={t('opportunities:verified')}
            />
          )}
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
  identity: { gap: spacingScale.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: spacingScale.xs },
  rowTexts: { flex: 1 },
});
