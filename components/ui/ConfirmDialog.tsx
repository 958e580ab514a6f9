import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { DialogActions, type DialogActionsProps } from './DialogActions';

interface ConfirmDialogProps extends DialogActionsProps {
  title: string;
  body: string;
}

export function ConfirmDialog({ title, body, ...actionProps }: ConfirmDialogProps): ReactElement {
  return (
    <Dialog onDismiss={actionProps.onCancel}>
      <ScrollView contentContainerStyle={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="muted">{body}</AppText>
      </ScrollView>
      <DialogActions {...actionProps} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
});
