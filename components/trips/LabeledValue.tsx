import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_VALUE } from '../../src/core/format/formatter';
import { spacing, type ColorName } from '../../src/theme';
import { FitText } from '../ui/FitText';

export interface LabeledValueProps {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
  isLarge?: boolean;
  testID?: string;
}

/** One cell of a row of equal columns. */
export function LabeledValue({
  label,
  value,
  unit,
  color,
  isLarge = false,
  testID,
}: LabeledValueProps): ReactElement {
  const suffix = value === UNKNOWN_VALUE ? undefined : unit;
  return (
    <View accessible aria-label={`${label} ${value} ${suffix ?? ''}`.trim()} style={styles.cell}>
      <FitText
        font="text"
        color="muted"
        text={label.toUpperCase()}
        maxFontSize={isLarge ? 14 : 12}
      />
      <FitText
        testID={testID}
        text={value}
        suffix={suffix}
        suffixFontSize={isLarge ? 16 : 12}
        color={color}
        maxFontSize={isLarge ? 38 : 25}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, gap: spacing.xs } });
