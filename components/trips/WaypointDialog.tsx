import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../src/core/format/duration';
import type { Waypoint } from '../../src/core/trip/waypoint';
import { MAX_WAYPOINT_TEXT_LENGTH } from '../../src/core/trip/waypointText';
import { useFormatter } from '../../src/hooks/useFormatter';
import { usePositionText } from '../../src/hooks/usePositionText';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Dialog } from '../ui/Dialog';
import { DialogHeader } from '../ui/DialogHeader';
import { TextDialog } from '../ui/TextDialog';
import { joinDetails } from './joinDetails';
import { LabeledValue } from './LabeledValue';

interface WaypointDialogProps {
  waypoint: Waypoint;
  onChanged: () => void;
  onClose: () => void;
}

/** Shows a waypoint in full, and leads to editing its text or deleting it. */
export function WaypointDialog({
  waypoint,
  onChanged,
  onClose,
}: WaypointDialogProps): ReactElement {
  const { t } = useTranslation();
  const { trips, reportError } = useServices();
  const [step, setStep] = useState<'view' | 'edit' | 'delete'>('view');
  const title = t('trips.waypoint.title', { number: waypoint.sequenceNumber });

  function deleteWaypoint(): void {
    onClose();
    trips.deleteWaypoint(waypoint.id).then(onChanged, reportError);
  }

  if (step === 'edit') {
    return (
      <TextDialog
        title={title}
        initialText={waypoint.text}
        maxLength={MAX_WAYPOINT_TEXT_LENGTH}
        onSave={(text) => trips.setWaypointText(waypoint.id, text).then(onChanged)}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmDialog
        isDestructive
        title={t('trips.waypoint.deleteTitle', { number: waypoint.sequenceNumber })}
        body={t('trips.waypoint.deleteBody')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteWaypoint}
        onCancel={() => setStep('view')}
      />
    );
  }
  return (
    <Dialog maxWidth={540} onDismiss={onClose}>
      <DialogHeader title={title} onClose={onClose} />
      <WaypointValues waypoint={waypoint} />
      <View style={styles.row}>
        <Button
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => setStep('delete')}
          style={styles.flexible}
        />
        <Button
          tone="primary"
          icon="pencil-outline"
          label={waypoint.text ? t('trips.waypoint.editText') : t('trips.waypoint.addText')}
          onPress={() => setStep('edit')}
          style={styles.flexible}
        />
      </View>
    </Dialog>
  );
}

function WaypointValues({ waypoint }: { waypoint: Waypoint }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatHeight, heightSymbol, unit } = useFormatter();
  const position = usePositionText(waypoint);
  const { timestampMs } = waypoint;
  return (
    <ScrollView contentContainerStyle={styles.values}>
      {waypoint.text ? <AppText>{waypoint.text}</AppText> : null}
      <View style={styles.row}>
        <LabeledValue label={t('common.tile.note')} value={String(waypoint.noteNumber)} />
        <LabeledValue
          label={t('trips.waypoint.total')}
          value={formatDistance(waypoint.totalDistanceM)}
          unit={unit}
        />
        <LabeledValue
          label={t('trips.waypoint.partial')}
          value={formatDistance(waypoint.partialDistanceM)}
          unit={unit}
        />
        <LabeledValue
          label={t('common.tile.altitude')}
          value={formatHeight(waypoint.altM)}
          unit={heightSymbol}
        />
      </View>
      <AppText selectable color="muted">
        {joinDetails([position, formatDate(timestampMs), formatClockTime(timestampMs)])}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  values: { gap: 12, paddingBottom: spacing.sm },
});
