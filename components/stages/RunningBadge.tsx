import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../src/hooks/useAppStore';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Renders nothing unless `stageId` is the running stage. */
export function RunningBadge({ stageId }: { stageId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isRunning = useAppStore('session', ({ trip }) => trip.stageRun?.stage.id === stageId);
  if (!isRunning) return null;
  return (
    <View style={styles.badge}>
      <Icon name="ellipse" size={9} color="success" />
      <AppText variant="caption" color="success">
        {t('stages.running')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
