import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { StaleDataBanner } from '../../../components/Banner';
import { ErrorState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useScrollBottomPadding } from '../../../hooks/useBottomSpacing';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useAppSelector } from '../../../redux/hooks';
import { SPACING } from '../../../theme/tokens';

/** Otherwise a new first row would be inserted above the viewport. */
const SCROLL_POSITION = { disabled: true };

interface AdminListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  query: { error?: unknown; isFetching: boolean; fulfilledTimeStamp?: number; refetch(): unknown };
  /** Undefined until `query` has succeeded once. */
  items: Item[] | undefined;
  header?: ReactNode;
  footer?: ReactElement;
  emptyState: ReactElement;
  renderRow(item: Item): ReactElement;
}

/** A list of the Manage screen, with its loading, error, offline and empty states. */
export function AdminList<Item extends { id: string }>({
  ref,
  query: { error, isFetching, fulfilledTimeStamp, refetch },
  items,
  header,
  footer,
  emptyState,
  renderRow,
}: AdminListProps<Item>): ReactNode {
  const paddingBottom = useScrollBottomPadding();
  const { refreshControl, refreshData } = usePullToRefresh(refetch);
  const isConnected = useAppSelector((state) => state.device.isConnected);

  if (!items) {
    return (
      <ScreenScrollView>
        {error ? (
          <ErrorState error={error} isRetrying={isFetching} onRetry={refreshData} />
        ) : (
          <ListSkeleton />
        )}
      </ScreenScrollView>
    );
  }
  const isStale = !isConnected || Boolean(error);
  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.entry}>{renderRow(item)}</View>}
      ListHeaderComponent={
        <>
          {isStale && fulfilledTimeStamp !== undefined && (
            <View style={styles.entry}>
              <StaleDataBanner dataTimeMs={fulfilledTimeStamp} error={error} />
            </View>
          )}
          {header}
        </>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: SPACING.gap } });
