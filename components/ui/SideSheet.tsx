import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../src/theme';
import { Card } from './Card';
import { Overlay } from './Overlay';

interface SideSheetProps {
  side: 'left' | 'right';
  /** Excluding the safe-area inset. */
  width: number;
  onDismiss: () => void;
  children: ReactNode;
}

export function SideSheet({ side, width, onDismiss, children }: SideSheetProps): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLeft = side === 'left';
  return (
    <Overlay
      onDismiss={onDismiss}
      isDismissedByBackdrop
      style={{ marginTop: 0, marginBottom: 0, alignItems: isLeft ? 'flex-start' : 'flex-end' }}
    >
      <Card
        role="dialog"
        style={[
          styles.sheet,
          styles[side],
          {
            width: Math.min(width + insets[side], window.width),
            height: window.height,
            paddingTop: spacing.md + insets.top,
            paddingBottom: spacing.md + insets.bottom,
            paddingLeft: spacing.md + (isLeft ? insets.left : 0),
            paddingRight: spacing.md + (isLeft ? 0 : insets.right),
          },
        ]}
      >
        {children}
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radius.dialog, gap: spacing.sm },
  left: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  right: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
