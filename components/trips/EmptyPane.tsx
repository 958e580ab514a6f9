import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconSquare } from '../ui/IconSquare';

interface EmptyPaneProps {
  icon: IconName;
  title: string;
  body: string;
}

/** An empty state for a card, which has less room than a screen. */
export function EmptyPane({ icon, title, body }: EmptyPaneProps): ReactElement {
  return (
    <View style={styles.pane}>
      <IconSquare name={icon} />
      <AppText variant="strong" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="caption" color="muted" style={styles.text}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  text: { maxWidth: 280, textAlign: 'center' },
});
