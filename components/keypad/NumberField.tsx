import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { radius, spacing } from '../../src/theme';
import { FitText } from '../ui/FitText';

interface NumberFieldProps {
  text: string;
  suffix?: string;
  hasError?: boolean;
  /** Shown at the left of the value. */
  children?: ReactNode;
}

/** The value that the keypad beside it edits. */
export function NumberField({ text, suffix, hasError, children }: NumberFieldProps): ReactElement {
  const colors = useColors();
  const scale = useSafeWindow().isLarge ? 1.8 : 1;
  return (
    <View
      aria-live="polite"
      style={[
        styles.field,
        {
          height: 76 * scale,
          backgroundColor: colors.background,
          borderColor: hasError ? colors.danger : colors.accent,
        },
      ]}
    >
      {children}
      <FitText
        testID="number-field"
        align="right"
        text={text}
        suffix={suffix}
        suffixFontSize={18 * scale}
        maxFontSize={54 * scale}
        style={styles.value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minHeight: 52,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  value: { flex: 1 },
});
