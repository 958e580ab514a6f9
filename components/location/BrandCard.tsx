import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RouteIllustration } from './RouteIllustration';

export function BrandCard(): ReactElement {
  const { t } = useTranslation();
  const { isLarge } = useSafeWindow();
  return (
    <Card tone="tinted" style={[styles.card, isLarge && styles.largeCard]}>
      <RouteIllustration />
      <AppText variant="number" style={isLarge ? styles.largeName : styles.name}>
        {t('common.appName')}
      </AppText>
      <AppText color="muted" style={[styles.tagline, isLarge && styles.largeTagline]}>
        {t('location.tagline')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', maxHeight: 280, padding: spacing.lg },
  largeCard: { maxHeight: 560, padding: spacing.xl + spacing.md },
  name: { fontSize: 44, marginTop: spacing.xs },
  largeName: { fontSize: 76, marginTop: spacing.md },
  tagline: { textAlign: 'center' },
  largeTagline: { fontSize: 22 },
});
