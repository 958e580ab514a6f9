import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { useServices } from '../../src/hooks/useServices';
import { spacing, touchSize } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconSquare } from '../ui/IconSquare';
import { largeStyles } from './largeStyles';

const REASONS = [
  { icon: 'navigate-outline', name: 'counts' },
  { icon: 'lock-closed-outline', name: 'onDevice' },
  { icon: 'cloud-offline-outline', name: 'offline' },
] as const;

/** Explains what the position is used for, before the system's first prompt. */
export function PermissionRequest(): ReactElement {
  const { t } = useTranslation();
  const { location, reportError } = useServices();
  const { isLarge } = useSafeWindow();
  return (
    <>
      <AppText role="heading" variant="headline" style={isLarge && largeStyles.headline}>
        {t('location.intro.title')}
      </AppText>
      {REASONS.map(({ icon, name }) => (
        <View key={name} style={styles.reason}>
          <IconSquare name={icon} size={isLarge ? 56 : 36} />
          <AppText style={[styles.reasonText, isLarge && largeStyles.body]}>
            {t(`location.intro.${name}`)}
          </AppText>
        </View>
      ))}
      <Button
        tone="primary"
        label={t('location.allowLocation')}
        onPress={() => void location.resolveProblem().catch(reportError)}
        style={[styles.button, isLarge && largeStyles.button]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xs },
  reasonText: { flex: 1 },
  button: { minHeight: touchSize.driving, marginTop: spacing.xs },
});
