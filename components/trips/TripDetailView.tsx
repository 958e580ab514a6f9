import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TRIP_NAME_LENGTH } from '../../src/core/trip/summary';
import { isTripOpen } from '../../src/core/trip/trip';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { useServices } from '../../src/hooks/useServices';
import type { TripDetail } from '../../src/services/trips/tripService';
import { spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { TextDialog } from '../ui/TextDialog';
import { DeleteTripDialog } from './DeleteTripDialog';
import { ExportSheet } from './ExportSheet';
import { SummaryCard } from './SummaryCard';
import { TrackCharts } from './TrackCharts';
import { TripPeriod } from './TripPeriod';
import { WaypointList } from './WaypointList';

interface TripDetailViewProps {
  detail: TripDetail;
  onChanged: () => void;
  onDeleted: () => void;
}

export function TripDetailView({
  detail,
  onChanged,
  onDeleted,
}: TripDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const { trips } = useServices();
  const { isLarge } = useSafeWindow();
  const [dialog, setDialog] = useState<'rename' | 'delete' | 'export' | null>(null);
  const { summary: trip, waypoints } = detail;
  const closeDialog = (): void => setDialog(null);

  return (
    <Screen
      title={trip.name}
      titleAccessory={
        <View style={styles.accessory}>
          <IconButton
            icon="pencil-outline"
            iconSize={20}
            color="muted"
            label={t('common.rename')}
            onPress={() => setDialog('rename')}
          />
          <TripPeriod trip={trip} />
        </View>
      }
      actions={
        <>
          {!isTripOpen(trip) && (
            <IconButton
              icon="trash-outline"
              iconSize={22}
              color="muted"
              label={t('trips.delete.label')}
              onPress={() => setDialog('delete')}
            />
          )}
          <Button
            tone="primary"
            icon="share-outline"
            label={t('trips.export.label')}
            onPress={() => setDialog('export')}
          />
        </>
      }
    >
      <View style={styles.panes}>
        <View style={[styles.trackPane, { flex: isLarge ? 2.1 : 1.6 }]}>
          <SummaryCard trip={trip} />
          <TrackCharts trip={trip} waypoints={waypoints} />
        </View>
        <WaypointList tripId={trip.id} waypoints={waypoints} onChanged={onChanged} />
      </View>

      {dialog === 'rename' && (
        <TextDialog
          isRequired
          title={t('trips.name')}
          initialText={trip.name}
          maxLength={MAX_TRIP_NAME_LENGTH}
          onSave={(name) => trips.renameTrip(trip.id, name).then(onChanged)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <DeleteTripDialog trip={trip} onDeleted={onDeleted} onClose={closeDialog} />
      )}
      {dialog === 'export' && <ExportSheet trip={trip} onClose={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.sm },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  trackPane: { gap: spacing.sm },
});
