import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { SPACING } from '@/lib/theme/tokens';
import { DaySeparator } from './DaySeparator';

interface ConversationItem {
  id: string;
  sentAt: string;
  isOwn: boolean;
}

interface ConversationListProps<Item> {
  /** Newest first. */
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  /** Shown above the oldest item, at the top of the space that the items leave free. */
  header?: ReactElement | null;
  /** Shown below the newest item, such as a typing indicator. */
  footer?: ReactElement | null;
  onOldestReached?: () => void;
}

/** A new item scrolls into view only when the list is within this many points of the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** Inverted, so that the newest item stays in view when the keyboard opens. FlashList 2.0 cannot invert. */
export function ConversationList<Item extends ConversationItem>({
  items,
  renderItem,
  header,
  footer,
  onOldestReached,
}: ConversationListProps<Item>): ReactNode {
  const { getDate, formatRelativeDate } = useFormatter();
  const nowMs = useNow();
  const listRef = useRef<FlatList<Item>>(null);
  const sentItemId = items[0]?.isOwn ? items[0].id : null;

  useEffect(() => {
    if (sentItemId !== null) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sentItemId]);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const date = getDate(item.sentAt);
    const previousItem = items[index + 1];
    const isFirstOfDay = !previousItem || getDate(previousItem.sentAt) !== date;
    return (
      <View style={styles.row}>
        {isFirstOfDay && <DaySeparator label={formatRelativeDate(date, nowMs)} />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={items}
      renderItem={renderRow}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={footer}
      ListFooterComponent={header}
      ListFooterComponentStyle={styles.header}
      contentContainerStyle={[layoutStyles.pageMargins, styles.content]}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      onEndReached={onOldestReached}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { flexGrow: 1, paddingVertical: SPACING.sm },
  row: { paddingVertical: SPACING.xs },
});
