import { useIsOnline } from '@damla/common/api/useIsOnline';
import { useState, type ReactElement } from 'react';
import {
  RefreshControl,
  StyleSheet,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRetryConnection } from '../api/useRetryConnection';
import { useTheme } from '../theme/useTheme';

export type RefreshHandler = () => Promise<unknown>;

interface RefreshControlOptions {
  hasTabHeader?: boolean;
  isUnderStatusBar?: boolean;
}

/** The indicator is visible for a pull gesture only, not for background refetches. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
  {
    hasTabHeader = false,
    isUnderStatusBar = hasTabHeader,
  }: RefreshControlOptions,
): ReactElement<RefreshControlProps> | undefined {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const retryConnection = useRetryConnection();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(refresh: RefreshHandler) {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  // An offline refetch stays paused until the connection returns.
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={() => runRefresh(isOnline ? onRefresh : retryConnection)}
        tintColor={hasTabHeader ? colors.onFill : tones.brand.accent}
        colors={[tones.brand.accent]}
        progressBackgroundColor={colors.card}
        progressViewOffset={isUnderStatusBar ? insets.top : 0}
        style={hasTabHeader && styles.aboveHeader}
      />
    )
  );
}

const styles = StyleSheet.create({
  aboveHeader: { zIndex: 1 },
});
