import type { PaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { BusyIndicator } from './BusyIndicator';
import { NoticeBanner } from './NoticeBanner';

export function NextPageFooter<Item>({
  query,
}: {
  query: PaginatedQuery<Item>;
}) {
  const { t } = useTranslation('components');

  if (query.isFetchingNextPage) {
    return (
      <BusyIndicator
        label={t('loading')}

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
