import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { radius, spacing } from '../../src/theme';
import { Card } from './Card';
import { Overlay } from './Overlay';

interface DialogProps {
  onDismiss: () => void;
  maxWidth?: number;
  /** `top` keeps a text field above the system keyboard. */
  position?: 'center' | 'top';
  children: ReactNode;
}

/** A stray touch beside a dialog does not dismiss it, so nothing typed is lost. */
export function Dialog({
  onDismiss,
  maxWidth = 460,
  position = 'center',
  children,
}: DialogProps): ReactElement {
  const window = useSafeWindow();
  const width = Math.min(maxWidth, window.width - 2 * spacing.sm);
  const maxHeight = window.height - 2 * spacing.sm;
  return (
    <Overlay onDismiss={onDismiss} isDismissedByBackdrop={false} style={styles[position]}>
      <Card role="dialog" style={[styles.dialog, { width, maxHeight }]}>
        {children}
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center' },
  top: { alignItems: 'center', justifyContent: 'flex-start', paddingTop: spacing.sm },
  dialog: { borderRadius: radius.dialog, padding: spacing.md, gap: spacing.sm },
});
