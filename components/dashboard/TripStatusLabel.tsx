import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useIsGpsAvailable } from '../../src/hooks/useDashboardState';
import type { Session } from '../../src/store/stores';
import type { ColorName } from '../../src/theme';
import { FitText } from '../ui/FitText';
import { Icon, type IconName } from '../ui/Icon';

type Status = 'idle' | 'waiting' | 'recording' | 'paused';

const APPEARANCES: Record<Status, { icon: IconName; color: ColorName }> = {
  idle: { icon: 'ellipse-outline', color: 'muted' },
  waiting: { icon: 'hourglass', color: 'warning' },
  recording: { icon: 'ellipse', color: 'success' },
  paused: { icon: 'pause', color: 'warning' },
};

function getStatus({ trip, receiver }: Session, isGpsAvailable: boolean): Status {
  if (trip.status === 'recording')
    return receiver.odometer && isGpsAvailable ? 'recording' : 'waiting';
  return trip.status === 'paused' ? 'paused' : 'idle';
}

export function TripStatusLabel(): ReactElement {
  const { t } = useTranslation();
  const { scale } = useDashboardMetrics();
  const isGpsAvailable = useIsGpsAvailable();
  const status = useAppStore('session', (session) => getStatus(session, isGpsAvailable));
  const { icon, color } = APPEARANCES[status];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={10 * scale} color={color} />
      <FitText
        testID="trip-status"
        font="text"
        text={t(`common.status.${status}`)}
        color={color}
        maxFontSize={13 * scale}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingVertical: 1 },
  text: { flex: 1, marginVertical: -2 },
});
