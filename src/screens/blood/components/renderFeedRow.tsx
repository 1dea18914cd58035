import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BloodRequestCard } from '../../../components/blood/BloodRequestCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { ThemedText } from '../../../components/ThemedText';
import { spacingScale } from '../../../theme/spacingScale';
import type { FeedRow, FeedSection } from '../feedRows';

export function renderFeedRow(row: FeedRow) {
  return (
    <>
      {row.section && <FeedSectionHeader section={row.section} />}
      <BloodRequestCard request={row} />
    </>
  );
}

function FeedSectionHeader({ section }: { section: FeedSection }) {
  const { t } = useTranslation('blood');

  return (
    <View style={styles.header}>
      <SectionHeader title={t(`feed.sections.${section}`)} />
      {section === 'others' && (
        <ThemedText variant="caption" color="caption">
          {t('feed.othersHint')}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacingScale.xs, paddingBottom: spacingScale.md },
});
