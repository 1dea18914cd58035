import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { ContentCard } from '../../../components/ContentCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { ThemedText } from '../../../components/ThemedText';
import { useOpenItem } from '../../../itemRoutes';
import { spacingScale } from '../../../theme/spacingScale';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useSharedPreviews } from '../hooks/useSharedPreviews';

export function SharedWithYouRow() {
  const { t } = useTranslation('discover');
  const openItem = useOpenItem();
  const isLargeText = useIsLargeText();
  const lineLimit = isLargeText ? undefined : 2;
  const previews = useSharedPreviews();
  if (previews.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('feed.sharedWithYou')} />
      <ChipRow isScrollable>
        {previews.map(({ type, id, icon, title, subtitle }) => (
          <ContentCard
            key={id}
            style={styles.card}
            onPress={() => openItem(type, id)}
          >
            {!isLargeText && icon}
            <View style={styles.texts}>
              <ThemedText variant="label" numberOfLines={lineLimit}>
                {title}
              </ThemedText>
              <ThemedText
                variant="caption"
                color="caption"
                numberOfLines={lineLimit}
              >
                {subtitle}
              </ThemedText>
            </View>
          </ContentCard>
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    width: 250,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: 10,
  },
  texts: { flex: 1 },
});
