import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useCanEditTrip } from '../../src/hooks/useDashboardState';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useRepeatingPress } from '../../src/hooks/useRepeatingPress';
import { useServices } from '../../src/hooks/useServices';
import { NUDGE_DISTANCE } from '../../src/services/dashboard/counterControls';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { getContentColor } from '../ui/tones';
import { TouchableCard } from '../ui/TouchableCard';
import { ConfirmTimeoutBar } from './ConfirmTimeoutBar';

export function PartialControls(): ReactElement {
  const { rowHeight } = useDashboardMetrics();
  return (
    <View style={[styles.row, { height: rowHeight }]}>
      <NudgeButton direction={-1} />
      <NudgeButton direction={1} />
      <ResetPartialButton />
    </View>
  );
}

function NudgeButton({ direction }: { direction: 1 | -1 }): ReactElement {
  const { t } = useTranslation();
  const { counters } = useServices();
  const { scale } = useDashboardMetrics();
  const text = useFormatter().formatSignedNumber(direction * NUDGE_DISTANCE, 2);
  return (
    <TouchableCard
      tone="neutral"
      aria-label={t('dashboard.nudge', { change: text })}
      disabled={!useCanEditTrip()}
      style={styles.nudge}
      {...useRepeatingPress(() => counters.nudge(direction))}
    >
      <FitText align="center" text={text} maxFontSize={23 * scale} />
    </TouchableCard>
  );
}

function ResetPartialButton(): ReactElement {
  const { t } = useTranslation();
  const { counters } = useServices();
  const { scale, isNarrow } = useDashboardMetrics();
  const isArmed = useAppStore('interaction', ({ armedResets }) => armedResets.partial);
  const label = t(isArmed ? 'dashboard.confirm' : 'dashboard.resetPartial');
  const tone = isArmed ? 'warning' : 'tinted';
  const color = getContentColor(tone);
  return (
    <TouchableCard
      tone={tone}
      aria-label={label}
      disabled={!useCanEditTrip()}
      onPress={counters.pressResetPartial}
      style={styles.reset}
    >
      <Icon name={isArmed ? 'checkmark-circle' : 'refresh'} size={22 * scale} color={color} />
      <AppText
        variant="strong"
        color={color}
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.resetLabel, { fontSize: (isNarrow ? 16 : 18) * scale }]}
      >
        {label}
      </AppText>
      {isArmed && <ConfirmTimeoutBar />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tile },
  nudge: { flex: 3, justifyContent: 'center', paddingHorizontal: spacing.xs },
  reset: {
    flex: 7,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tile,
    paddingHorizontal: spacing.sm,
  },
  resetLabel: { flexShrink: 1 },
});
