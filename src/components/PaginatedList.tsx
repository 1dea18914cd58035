import { getAvailableData } from '@damla/common/api/queryState';
import { useIsOnline } from '@damla/common/api/useIsOnline';
import type { PaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useRef,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { spacingScale } from '../theme/spacingScale';
import { NextPageFooter } from './NextPageFooter';
import { QueryFallback } from './QueryFallback';
import { ScreenBodyContext } from './screenBodyContext';
import { SkeletonRow } from './SkeletonRow';
import { StaleDataBanner } from './StaleDataBanner';
import { useRefreshControl } from './useRefreshControl';
import { useScrollToTopOnTabPress } from './useScrollToTopOnTabPress';

const SKELETON_ROW_COUNT = 4;

type PaginatedListProps<Item> = {
  query: PaginatedQuery<Item>;
  /** Rows re-render when this function's identity changes. */
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  /** Above the offline banner. It stays mounted in every state. */
  header?: ReactNode;
  /** Between the offline banner and the rows. */
  subheader?: ReactNode;
  /** One row of the loading state. */
  skeleton?: ReactNode;
  /** Defaults to the item's `id`, or its index. */
  getItemKey?: (item: Item, index: number) => string;
  /** Replaces the scroll view, as a list inside a sheet must. */
  scrollComponent?: ComponentType<ScrollViewProps>;
};

/** A screen's list, with loading, empty, error and offline states, refresh and paging. */
export function PaginatedList<Item extends object>({
  query,
  renderItem,
  emptyState,
  header,
  subheader,
  skeleton = <SkeletonRow />,
  getItemKey = getDefaultItemKey,
  scrollComponent,
}: PaginatedListProps<Item>) {
  const { contentPadding, hasTabHeader, onScroll } =
    useContext(ScreenBodyContext);
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(query.refetch, { hasTabHeader });
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTopOnTabPress(listRef);
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => renderItem(item, index),
    [renderItem],
  );
  const hasData = getAvailableData(query) !== undefined;
  const hasBanner = hasData && (!isOnline || query.isRefetchError);

  async function loadNextPage() {
    if (
      !query.hasNextPage ||
      query.isFetchingNextPage ||
      query.isFetchNextPageError
    ) {
      return;
    }
    if (query.isRefetching) {
      // Joins the running refetch, which fetchNextPage would otherwise cancel.
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={hasData ? query.items : []}
      renderItem={renderRow}
      renderScrollComponent={scrollComponent}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={
        <View
          style={Boolean(header || subheader || hasBanner) && styles.header}
        >
          {header}
          {hasBanner && <StaleDataBanner query={query} />}
          {subheader}
        </View>
      }
      ListEmptyComponent={
        hasData ? (
          emptyState
        ) : (
          <QueryFallback
            query={query}
            skeleton={skeleton}
            skeletonCount={SKELETON_ROW_COUNT}
          />
        )
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // An item inserted at the top must appear, not shift the scroll offset.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onScroll={onScroll}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    />
  );
}

function getDefaultItemKey(item: object, index: number): string {
  return String('id' in item ? item.id : index);
}

function RowGap() {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  header: { gap: spacingScale.md, paddingBottom: spacingScale.md },
  rowGap: { height: spacingScale.md },
});
