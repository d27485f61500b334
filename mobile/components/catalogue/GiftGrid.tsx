import type { GiftSummary } from '@hometown-tax/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PagedList } from '@/components/common';
import { GridSkeleton } from '@/components/skeletons';
import { useLargeText } from '@/services/useLargeText';
import type { Pages } from '@/store/api';
import { GiftCard } from './GiftCard';

interface GiftGridProps {
  pages: Pages<GiftSummary>;
  /** What was asked for. The list returns to its top when this changes, and only then. */
  query: unknown;
  header: ReactNode;
  empty: ReactNode;
}

// A tile's own padding makes up the page's margin, and half the gap between columns.
const margins = { paddingHorizontal: 14, paddingBottom: 24 };

// These stay the same between renders, so the list redraws only the cards whose gift has changed.
const asTile = (gift: GiftSummary): ReactElement => <GiftCard gift={gift} tile />;
const asRow = (gift: GiftSummary): ReactElement => (
  <View className="px-1.5">
    <GiftCard gift={gift} />
  </View>
);

export function GiftGrid({ pages, query, header, empty }: GiftGridProps): ReactElement {
  const list = useRef<FlashListRef<GiftSummary>>(null);
  const { width } = useWindowDimensions();
  const columns = useLargeText() ? 1 : width < 600 ? 2 : 3;
  const asked = JSON.stringify(query);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  return (
    <PagedList
      ref={list}
      pages={pages}
      onEndReachedThreshold={2}
      numColumns={columns}
      contentContainerStyle={margins}
      renderItem={columns > 1 ? asTile : asRow}
      header={<View className="px-1.5 pb-2">{header}</View>}
      skeleton={
        <View className="px-1.5">
          <GridSkeleton />
        </View>
      }
      empty={empty}
    />
  );
}
