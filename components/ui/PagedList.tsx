import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import { SPACING } from '@/lib/theme/tokens';
import { layoutStyles } from './layoutStyles';
import { ListCardRow } from './ListCardRow';
import { NextPageStatus } from './NextPageStatus';
import { QueryContent } from './QueryContent';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface PagedListProps<Item> {
  /** `rows` joins the items into one card. `cards` spaces items that are cards themselves. */
  variant: 'rows' | 'cards';
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactNode;
  skeleton?: ReactNode;
  header?: ReactElement;
  emptyState?: ReactNode;
  footer?: ReactNode;
  /** Defaults to refetching `query`. */
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
}

/** A paged query as a virtualized list, with all of its states. It fills a screen with `layout="fixed"`. */
export function PagedList<Item extends { id: string }>({
  variant,
  query,
  renderItem,
  skeleton,
  header,
  emptyState,
  footer,
  onRefresh = query.refetch,
  ref,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <QueryContent query={query} skeleton={skeleton} isFullScreen>
      {(items) => (
        <FlashList
          ref={ref}
          data={items}
          renderItem={({ item, index }) =>
            variant === 'rows' ? (
              <ListCardRow isFirst={index === 0} isLast={index === items.length - 1}>
                {renderItem(item)}
              </ListCardRow>
            ) : (
              <View style={styles.cardRow}>{renderItem(item)}</View>
            )
          }
          keyExtractor={(item) => item.id}
          // A new item is inserted at the top and must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={layoutStyles.listContent}
          ListHeaderComponent={header}
          ListFooterComponent={
            <View style={layoutStyles.column}>
              {items.length === 0 && emptyState}
              <NextPageStatus query={query} />
              {footer}
            </View>
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          onEndReached={() => void fetchNextPage(query)}
          onEndReachedThreshold={1}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  cardRow: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
