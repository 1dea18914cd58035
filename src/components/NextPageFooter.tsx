import type { PaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { useTheme } from '../theme/useTheme';
import { NoticeBanner } from './NoticeBanner';

export function NextPageFooter<Item>({
  query,
}: {
  query: PaginatedQuery<Item>;
}) {
  const { t } = useTranslation('components');
  const { tones } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={tones.brand.accent}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <NoticeBanner
        tone="warning"
        message={t('error.nextPageFailed')}
        action={{ label: t('retry'), onPress: () => query.fetchNextPage() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacingScale.lg },
});
