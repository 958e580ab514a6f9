import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Waypoint } from '../../src/core/trip/waypoint';
import { spacing } from '../../src/theme';
import { StageRunList } from '../stages/StageRunList';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyPane } from './EmptyPane';
import { WaypointDialog } from './WaypointDialog';
import { WaypointRow } from './WaypointRow';

interface WaypointListProps {
  tripId: string;
  waypoints: readonly Waypoint[];
  onChanged: () => void;
}

/** The trip's stage runs scroll with the list, above its waypoints. */
export function WaypointList({ tripId, waypoints, onChanged }: WaypointListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedWaypoint = waypoints.find(({ id }) => id === selectedId);

  return (
    <Card style={styles.pane}>
      <FlashList
        data={waypoints}
        keyExtractor={({ id }) => id}
        // Otherwise stage runs, which load later, would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <View style={styles.stageRuns}>
              <StageRunList tripId={tripId} />
            </View>
            <AppText role="heading" variant="label" color="muted" style={styles.heading}>
              {`${t('trips.waypoints')} · ${waypoints.length}`}
            </AppText>
          </>
        }
        ListEmptyComponent={
          <EmptyPane
            icon="flag-outline"
            title={t('trips.waypointCount', { count: 0 })}
            body={t('trips.waypoint.emptyBody')}
          />
        }
        renderItem={({ item }) => (
          <WaypointRow waypoint={item} onPress={() => setSelectedId(item.id)} />
        )}
      />
      {selectedWaypoint && (
        <WaypointDialog
          waypoint={selectedWaypoint}
          onChanged={onChanged}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  // Lays the nested card's border over the pane's.
  stageRuns: { marginTop: -1, marginHorizontal: -1 },
  heading: { padding: spacing.sm + spacing.xs },
});
