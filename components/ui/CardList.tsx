import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { spacing } from '../../src/theme';

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
}

/** One column of cards on a phone, and two on a tablet. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
}: CardListProps<Item>): ReactElement {
  const columnCount = useSafeWindow().isLarge ? 2 : 1;
  return (
    <View style={styles.list}>
      <FlashList
        key={columnCount}
        data={items}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        // Otherwise a new first item would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.xs },
  cell: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
