import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EXPORT_FORMAT_NAMES, type ExportFormatName } from '../../src/core/export/formats';
import type { TripSummary } from '../../src/core/trip/summary';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useLiveTrip } from '../../src/hooks/useLiveTrip';
import { useTripExport } from '../../src/hooks/useTripExport';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DialogActions } from '../ui/DialogActions';
import { SideSheet } from '../ui/SideSheet';
import { SwitchRow } from '../ui/SwitchRow';
import { TouchableCard } from '../ui/TouchableCard';
import { ExportMessage, ExportProgress } from './ExportStatus';

interface ExportSheetProps {
  trip: TripSummary;
  onClose: () => void;
}

export function ExportSheet({ trip, onClose }: ExportSheetProps): ReactElement {
  return (
    <SideSheet side="right" width={400} onDismiss={onClose}>
      <ExportForm trip={trip} onClose={onClose} />
    </SideSheet>
  );
}

function ExportForm({ trip: storedTrip, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { id, pointCount, waypointCount } = useLiveTrip(storedTrip);
  const { state, startExport, cancelExport } = useTripExport(id, onClose);
  const [formatName, setFormatName] = useState<ExportFormatName>('gpx');
  const [isTrackOn, setIsTrackOn] = useState(true);
  const [areWaypointsOn, setAreWaypointsOn] = useState(true);
  const includesTrack = isTrackOn && pointCount > 0;
  const includesWaypoints = areWaypointsOn && waypointCount > 0;
  const isEmpty = !includesTrack && !includesWaypoints;
  const isRunning = state.status === 'running';
  const emptyReason = pointCount + waypointCount > 0 ? 'nothingSelected' : 'nothingRecorded';

  return (
    <>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.options}>
        <AppText role="heading" variant="title">
          {t('trips.export.title')}
        </AppText>
        <View role="radiogroup" style={styles.formats}>
          {EXPORT_FORMAT_NAMES.map((name) => (
            <FormatOption
              key={name}
              name={name}
              isSelected={name === formatName}
              disabled={isRunning}
              onPress={() => setFormatName(name)}
            />
          ))}
        </View>
        <Card>
          <SwitchRow
            isFirst
            title={t('trips.export.track')}
            description={t('trips.export.pointCount', {
              count: pointCount,
              formattedCount: formatCount(pointCount),
            })}
            isOn={includesTrack}
            disabled={isRunning || pointCount === 0}
            onChange={setIsTrackOn}
          />
          <SwitchRow
            title={t('trips.waypoints')}
            description={t('trips.waypointCount', { count: waypointCount })}
            isOn={includesWaypoints}
            disabled={isRunning || waypointCount === 0}
            onChange={setAreWaypointsOn}
          />
        </Card>
      </ScrollView>
      {isRunning && <ExportProgress percent={state.percent} />}
      {isEmpty && <ExportMessage color="muted" text={t(`trips.export.${emptyReason}`)} />}
      {!isEmpty && state.status === 'failed' && (
        <ExportMessage color="danger" text={t(`trips.export.failure.${state.failure}`)} />
      )}
      <DialogActions
        confirmLabel={t('trips.export.share')}
        isConfirmDisabled={isEmpty || isRunning}
        onConfirm={() => void startExport({ formatName, includesTrack, includesWaypoints })}
        onCancel={isRunning ? cancelExport : onClose}
      />
    </>
  );
}

interface FormatOptionProps {
  name: ExportFormatName;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

function FormatOption({ name, isSelected, ...touchableProps }: FormatOptionProps): ReactElement {
  const { t } = useTranslation();
  const description = t(`trips.export.format.${name}`);
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-label={name.toUpperCase()}
      accessibilityHint={description}
      tone={isSelected ? 'selected' : 'card'}
      style={styles.format}
      {...touchableProps}
    >
      <AppText variant="strong" color={isSelected ? 'accent' : 'text'}>
        {name.toUpperCase()}
      </AppText>
      <AppText variant="caption" color="muted">
        {description}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  // Leaves room for a message of two lines on the smallest phone.
  scrollView: { marginTop: -spacing.tile },
  options: { gap: spacing.sm },
  formats: { flexDirection: 'row', gap: spacing.sm },
  format: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: 12 },
});
