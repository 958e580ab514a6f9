import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { radius, spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function ExportProgress({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('trips.export.writing')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.row}>
        <AppText variant="caption" style={styles.flexible}>
          {t('trips.export.writing')}
        </AppText>
        <AppText variant="caption">{`${percent} %`}</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.control }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

interface ExportMessageProps {
  text: string;
  color: 'muted' | 'danger';
}

export function ExportMessage({ text, color }: ExportMessageProps): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle-outline" size={20} color={color} />
      <AppText variant="caption" color={color} style={styles.flexible}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { gap: spacing.xs },
  bar: { height: 6, borderRadius: radius.pill },
});
