import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import { layoutStyles } from './layoutStyles';
import { ListCardRow } from './ListCardRow';
import { NextPageStatus } from './NextPageStatus';
import { QueryContent } from './QueryContent';
import { useRefreshControl } from './useRefreshControl';

interface PagedListCardProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactElement;
  footer?: ReactNode;
}

/** A paged query as one virtualized card, with all of its states. It fills a screen with `layout="fixed"`. */
export function PagedListCard<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  footer,
}: PagedListCardProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryContent query={query} isFullScreen>
      {(items) => (
        <FlashList
          data={items}
          renderItem={({ item, index }) => (
            <ListCardRow isFirst={index === 0} isLast={index === items.length - 1}>
              {renderItem(item)}
            </ListCardRow>
          )}
          keyExtractor={(item) => item.id}
          // A new item is inserted at the top and must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={layoutStyles.listContent}
          ListFooterComponent={
            <View style={layoutStyles.column}>
              {items.length === 0 && emptyState}
              <NextPageStatus query={query} />
              {footer}
            </View>
          }
          refreshControl={refreshControl}
          onEndReached={() => void fetchNextPage(query)}
          onEndReachedThreshold={1}
        />
      )}
    </QueryContent>
  );
}
