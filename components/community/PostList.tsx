import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NextPageStatus } from '@/components/ui/NextPageStatus';
import { QueryContent } from '@/components/ui/QueryContent';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import type { Post } from '@/lib/api/generated';
import { SPACING } from '@/lib/theme/tokens';
import { PostSkeleton } from './PostSkeleton';

interface PostListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderPost: (post: Item) => ReactNode;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** A paged query as one card per post, with all of its states. It fills a screen with `layout="fixed"`. */
export function PostList<Item extends Post>({
  query,
  renderPost,
  header,
  emptyState,
  onRefresh = query.refetch,
  ref,
}: PostListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <QueryContent query={query} skeleton={<PostSkeleton />} isFullScreen>
      {(posts) => (
        <FlashList
          ref={ref}
          data={posts}
          renderItem={({ item }) => <View style={styles.row}>{renderPost(item)}</View>}
          keyExtractor={(post) => post.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={layoutStyles.listContent}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<NextPageStatus query={query} />}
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
  row: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
