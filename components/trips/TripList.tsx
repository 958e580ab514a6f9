import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripSummary } from '../../src/core/trip/summary';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { spacing } from '../../src/theme';
import { TripRow } from './TripRow';

interface TripListProps {
  trips: readonly TripSummary[];
  onOpen: (trip: TripSummary) => void;
  onDelete: (trip: TripSummary) => void;
}

export function TripList({ trips, onOpen, onDelete }: TripListProps): ReactElement {
  const columnCount = useSafeWindow().isLarge ? 2 : 1;
  return (
    <View style={styles.list}>
      <FlashList
        key={columnCount}
        data={trips}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        // Otherwise a new first trip would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <TripRow trip={item} onOpen={() => onOpen(item)} onDelete={() => onDelete(item)} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.xs },
  cell: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
