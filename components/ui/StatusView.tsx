import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { radius, spacing } from '../../src/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface StatusViewProps {
  icon: IconName;
  title: string;
  body?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state that fills its parent. */
export function StatusView({ icon, title, body, children }: StatusViewProps): ReactElement {
  const colors = useColors();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.circle, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={36} color="accent" />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {body ? (
        <AppText color="muted" style={styles.text}>
          {body}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.content}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
    </View>
  );
}

export function LoadFailedView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="alert-circle-outline"
      title={t('common.loadFailed.title')}
      body={t('common.loadFailed.body')}
    >
      <Button tone="primary" label={t('common.retry')} onPress={onRetry} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  circle: { padding: spacing.md, borderRadius: radius.pill, marginBottom: spacing.xs },
  text: { maxWidth: 540, textAlign: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
