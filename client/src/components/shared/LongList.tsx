import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RemoteList } from '@/api/queries';
import { Card } from './Card';
import { Scroller } from './Scroller';
import { ErrorState, Loaded, Skeleton } from './States';

interface LongListProps<Item> {
  list: RemoteList<Item>;
  /** `previous` lets a row open a group, such as a new month. */
  renderItem(item: Item, previous: Item | undefined): ReactElement;
  empty: ReactNode;
  header?: ReactElement;
}

/** A card that fills its column and scrolls without end. Use it on a `Screen` that is `fixed`. */
export function LongList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
}: LongListProps<Item>): ReactNode {
  const items = list.data ?? [];
  const more = list.error ? (
    <ErrorState error={list.error} retry={list.loadMore} />
  ) : (
    <View aria-hidden>
      <Skeleton rows={1} />
    </View>
  );
  if (items.length === 0) {
    return (
      <Card grow style={styles.card}>
        <Scroller gap={0} contentContainerStyle={[styles.content, styles.fill]}>
          {header}
          <Loaded remote={list} rows={7}>
            {() => empty}
          </Loaded>
        </Scroller>
      </Card>
    );
  }
  return (
    <Card grow style={styles.card}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, items[index - 1])}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={list.hasMore ? more : null}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { padding: 10 },
  fill: { flexGrow: 1 },
});
