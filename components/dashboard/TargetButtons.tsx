import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { TouchableCard } from '../ui/TouchableCard';
import type { DialogOpenerProps } from './dashboardDialog';

export function TargetButtons({ onOpenDialog }: DialogOpenerProps): ReactElement[] {
  const { t } = useTranslation();
  const { instruments } = useServices();
  const { speedSymbol } = useFormatter();
  const { scale } = useDashboardMetrics();
  const speeds = useAppStore('settings', (settings) => settings.targetSpeeds);
  const activeIndex = useAppStore('settings', (settings) => settings.activeTargetIndex);
  const hasEdited = useAppStore('settings', (settings) => settings.hasEditedTargetSpeed);

  return speeds.map((speed, targetIndex) => {
    const isActive = targetIndex === activeIndex;
    const secondaryColor = isActive ? 'onFill' : 'muted';
    const openEditor = (): void => onOpenDialog({ kind: 'targetSpeed', targetIndex });
    return (
      <TouchableCard
        key={targetIndex}
        testID={`target-${targetIndex + 1}`}
        tone={isActive ? 'primary' : 'neutral'}
        aria-label={t('dashboard.target.label', { speed, unit: speedSymbol })}
        aria-selected={isActive}
        accessibilityActions={[{ name: 'longpress', label: t('dashboard.target.edit') }]}
        onAccessibilityAction={openEditor}
        onLongPress={openEditor}
        onPress={() => instruments.toggleTarget(targetIndex)}
        style={styles.button}
      >
        <FitText
          align="center"
          text={String(speed)}
          suffix={speedSymbol}
          color={isActive ? 'onFill' : 'text'}
          suffixColor={secondaryColor}
          suffixFontSize={12 * scale}
          maxFontSize={32 * scale}
        />
        {!hasEdited && (
          <FitText
            font="text"
            align="center"
            color={secondaryColor}
            text={t('dashboard.target.hint')}
            maxFontSize={11 * scale}
          />
        )}
        {isActive && (
          <View style={styles.checkmark}>
            <Icon name="checkmark" size={13 * scale} color="onFill" />
          </View>
        )}
      </TouchableCard>
    );
  });
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', gap: 3, paddingHorizontal: spacing.xs },
  checkmark: { position: 'absolute', top: 2, right: spacing.xs },
});
