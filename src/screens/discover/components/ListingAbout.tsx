import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionHeader } from '../../../components/SectionHeader';
import { ThemedText } from '../../../components/ThemedText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { spacingScale } from '../../../theme/spacingScale';
import type { ListingTranslation } from '../hooks/useListingTranslation';

export function ListingAbout({
  description,
  status,
  attribution,
  toggleTranslation,
}: ListingTranslation) {
  const { t } = useTranslation('discover');
  const canTranslate = status !== 'unnecessary' && status !== 'unsupported';
  const failureMessage =
    status === 'unsupported' || status === 'failed'
      ? t(`translation.${status}`)
      : undefined;
  const attributionText =
    attribution && t('translation.attribution', { name: attribution });
  useAnnouncement(failureMessage ?? attributionText);

  const translateAction = {
    icon: Languages,
    label: t(
      status === 'translated'
        ? 'translation.showOriginal'
        : 'translation.translate',
    ),
    isLoading: status === 'translating',
    onPress: toggleTranslation,
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('listing.about')}
        action={canTranslate ? translateAction : undefined}
      />
      {failureMessage && (
        <NoticeBanner
          tone="warning"
          icon={Languages}
          message={failureMessage}
        />
      )}
      <ThemedText selectable color="secondary" style={styles.description}>
        {description}
      </ThemedText>
      {attributionText && (
        <ThemedText variant="caption" color="caption">
          {attributionText}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacingScale.sm },
  description: { lineHeight: 22 },
});
