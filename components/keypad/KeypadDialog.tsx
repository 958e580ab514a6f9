import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeypadKey } from '../../src/core/format/keypadInput';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { DialogActions, type DialogActionsProps } from '../ui/DialogActions';
import { Keypad } from './Keypad';

interface KeypadDialogProps extends DialogActionsProps {
  title: string;
  /** At the right of the title. */
  caption?: string;
  hasDecimalKey: boolean;
  onKeyPress: (key: KeypadKey) => void;
  children: ReactNode;
}

export function KeypadDialog({
  title,
  caption,
  hasDecimalKey,
  onKeyPress,
  children,
  ...actionProps
}: KeypadDialogProps): ReactElement {
  const { isLarge } = useSafeWindow();
  return (
    <Dialog maxWidth={isLarge ? 860 : 660} onDismiss={actionProps.onCancel}>
      <View style={[styles.panes, { height: isLarge ? 420 : 304 }]}>
        <View style={styles.form}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
          </View>
          <View style={styles.content}>{children}</View>
          <DialogActions {...actionProps} />
        </View>
        <Keypad hasDecimalKey={hasDecimalKey} onKeyPress={onKeyPress} style={styles.keypad} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', flexShrink: 1, gap: spacing.md },
  form: { flex: 3, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  content: { flex: 1, gap: spacing.sm },
  keypad: { flex: 2 },
});
