import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Range } from '../../src/core/settings/settings';
import { useRepeatingPress } from '../../src/hooks/useRepeatingPress';
import { spacing } from '../../src/theme';
import { FitText } from '../ui/FitText';
import { IconButton } from '../ui/IconButton';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  text: string;
  value: number;
  step: number;
  range: Range;
  onChange: (value: number) => void;
}

export function Stepper({ label, text, value, step, range, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  function changeValue(change: number): void {
    const nextValue = value + change;
    if (nextValue >= range.min && nextValue <= range.max) onChange(nextValue);
  }
  return (
    <View style={styles.stepper}>
      <IconButton
        isFilled
        icon="remove"
        label={t('settings.decrease', { name: label })}
        color={value - step < range.min ? 'muted' : 'text'}
        {...useRepeatingPress(() => changeValue(-step))}
      />
      <FitText align="center" text={text} maxFontSize={22} style={styles.value} />
      <IconButton
        isFilled
        icon="add"
        label={t('settings.increase', { name: label })}
        color={value + step > range.max ? 'muted' : 'text'}
        {...useRepeatingPress(() => changeValue(step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: spacing.xs },
  value: { width: 68 },
});
