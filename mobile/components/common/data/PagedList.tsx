import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { colors } from '@theme/tokens';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';
import { RowsSkeleton } from '@/components/skeletons';
import type { Pages } from '@/store/api';
import { ErrorState } from '../feedback/EmptyState';
import { CachedAt } from '../feedback/Offline';
import { usePullToRefresh } from '../layout/usePullToRefresh';
import { StaleNotice } from './StaleNotice';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  pages: Pages<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

const margins = { paddingHorizontal: 20, paddingBottom: 24 };
/** The phones' default. A browser's is twice this, which draws half as many cards again before the first shows. */
const DRAW_DISTANCE = 250;
const keepPosition = { disabled: true };
const idOf = (item: unknown, index: number): string => (item as { id?: string }).id ?? String(index);

/** A list that loads its next page as it is scrolled. It goes in a `<Screen scroll={false}>`. */
export function PagedList<Item>({
  pages,
  renderItem,
  header,
  empty,
  skeleton = <RowsSkeleton />,
  ...list
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { items, error, hasMore, loadMore, refetch } = pages;
  const pull = usePullToRefresh(refetch);
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => renderItem(item, index),
    [renderItem],
  );
  const waiting = error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  return (
    <FlashList
      data={items}
      keyExtractor={idOf}
      renderItem={renderCell}
      contentContainerStyle={margins}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      // In a browser, each scroll event forces a layout.
      scrollEventThrottle={Platform.OS === 'web' ? 40 : 16}
      maintainVisibleContentPosition={keepPosition}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      {...(Platform.OS !== 'web' && pull)}
      ListHeaderComponent={
        <View>
          {header}
          <CachedAt time={pages.firstPage?.cachedAt} />
        </View>
      }
      ListEmptyComponent={<View className="pt-3">{items ? empty : waiting}</View>}
      ListFooterComponent={
        <View className="pt-4">
          {pages.isLoadingMore && <ActivityIndicator aria-label={t('loading')} color={colors.accent} />}
          {items && <StaleNotice error={error} onRetry={hasMore ? loadMore : refetch} />}
        </View>
      }
      {...list}
    />
  );
}
