import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useColors } from '../../src/hooks/useColors';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useIsTripOpen } from '../../src/hooks/useDashboardState';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { TouchableCard } from '../ui/TouchableCard';
import { CounterDigits } from './CounterDigits';
import { COUNTING_MODE_ICONS } from './countingModeIcons';
import { TileLabel } from './TileLabel';

/** A tap shows a split, or ends Hold or Reverse. */
export function PartialTile(): ReactElement {
  const { t } = useTranslation();
  const { counters, instruments } = useServices();
  const colors = useColors();
  const { unit } = useFormatter();
  const { scale } = useDashboardMetrics();
  const isTripOpen = useIsTripOpen();
  const mode = useAppStore('session', ({ trip }) => trip.modeHistory.current);
  const isForward = mode === 'forward';
  const paddingHorizontal = 10 * scale;

  function handlePress(): void {
    if (!isForward) counters.setCountingMode('forward');
    else if (isTripOpen) instruments.showSplit();
  }

  return (
    <TouchableCard
      testID="partial-tile"
      tone="tinted"
      accessibilityHint={t(isForward ? 'dashboard.split.hint' : 'dashboard.mode.endHint')}
      onPress={handlePress}
      style={[styles.tile, !isForward && { borderColor: colors.warning }]}
    >
      {isForward ? (
        <View style={[styles.header, { height: 22 * scale, paddingHorizontal }]}>
          <TileLabel label={t('dashboard.partial')} unit={unit} color="accent" />
        </View>
      ) : (
        <View
          style={[
            styles.modeBanner,
            {
              height: 18 * scale,
              marginBottom: 4 * scale,
              paddingHorizontal,
              backgroundColor: colors.warning,
            },
          ]}
        >
          <Icon name={COUNTING_MODE_ICONS[mode]} size={16 * scale} color="onFill" />
          <FitText
            font="text"
            color="onFill"
            text={t(`dashboard.mode.${mode}`).toUpperCase()}
            suffix={`· ${t('dashboard.mode.endHint')}`}
            suffixColor="onFill"
            suffixFontSize={12 * scale}
            maxFontSize={15 * scale}
            style={styles.modeText}
          />
        </View>
      )}
      <View style={[styles.digits, { marginTop: -8 * scale, paddingHorizontal }]}>
        <CounterDigits counterName="partial" maxFontSize={200 * scale} />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 138 },
  header: { justifyContent: 'flex-end', paddingBottom: 2 },
  modeBanner: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  modeText: { flex: 1 },
  digits: { flex: 1, paddingBottom: 5 },
});
