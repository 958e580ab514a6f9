import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { Button } from './Button';

export interface DialogActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogActions({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onCancel,
}: DialogActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} style={styles.button} />
      <Button
        tone={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, minHeight: 52, paddingHorizontal: spacing.sm },
});
