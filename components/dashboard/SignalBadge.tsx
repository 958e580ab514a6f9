import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useColors } from '../../src/hooks/useColors';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useIsGpsAvailable } from '../../src/hooks/useDashboardState';
import { radius, touchSize, type ColorName } from '../../src/theme';
import { FitText } from '../ui/FitText';
import { Icon, type IconName } from '../ui/Icon';

const APPEARANCES = {
  good: { icon: 'locate', color: 'success' },
  searching: { icon: 'locate-outline', color: 'muted' },
  weak: { icon: 'cellular', color: 'onFill', fill: 'warning' },
  lost: { icon: 'warning', color: 'onFill', fill: 'warning' },
  unavailable: { icon: 'close-circle', color: 'onFill', fill: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorName; fill?: ColorName }>;

/** The accuracy is in metres in both units, like the accuracy filter. */
function formatAccuracy(accuracyM: number | null | undefined): string | null {
  return typeof accuracyM === 'number' ? `±${Math.ceil(accuracyM)} m` : null;
}

export function SignalBadge(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { scale } = useDashboardMetrics();
  const isGpsAvailable = useIsGpsAvailable();
  const signalStatus = useAppStore('readings', (readings) => readings.signalStatus);
  const accuracy = useAppStore('session', ({ receiver }) =>
    formatAccuracy((receiver.inaccurateFix ?? receiver.odometer?.lastFix)?.accuracyM),
  );
  const status = isGpsAvailable ? signalStatus : 'unavailable';
  const appearance = APPEARANCES[status];
  const textProps = {
    font: 'text',
    align: 'center',
    color: appearance.color,
    maxFontSize: 12.5 * scale,
  } as const;
  const showsAccuracy = accuracy !== null && (status === 'good' || status === 'weak');

  return (
    <View
      accessible
      testID="signal-badge"
      style={[
        styles.badge,
        { height: touchSize.minimum * scale },
        'fill' in appearance && { backgroundColor: colors[appearance.fill] },
      ]}
    >
      {!(status === 'weak' && showsAccuracy) && (
        <Icon name={appearance.icon} size={20 * scale} color={appearance.color} />
      )}
      {status !== 'good' && <FitText text={t(`dashboard.signal.${status}`)} {...textProps} />}
      {showsAccuracy && <FitText text={accuracy} {...textProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 1,
    borderRadius: radius.card,
  },
});
