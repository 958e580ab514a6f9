import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FactorResult } from '../../src/core/calibration/factor';
import type { KeypadKey } from '../../src/core/format/keypadInput';
import { spacing } from '../../src/theme';
import { Keypad } from '../keypad/Keypad';
import { FactorCard } from './FactorCard';

export interface CalibrationFormProps {
  onSave: (factor: number) => void;
  onCancel: () => void;
}

interface LayoutProps {
  cards: ReactNode;
  result: FactorResult;
  actions: ReactNode;
  isKeypadDisabled?: boolean;
  onKeyPress: (key: KeypadKey) => void;
}

export function CalibrationLayout({
  cards,
  result,
  actions,
  isKeypadDisabled,
  onKeyPress,
}: LayoutProps): ReactElement {
  return (
    <View style={styles.panes}>
      <View style={styles.form}>
        <View style={styles.cards}>{cards}</View>
        <FactorCard result={result} />
        {actions}
      </View>
      <Keypad
        hasDecimalKey
        disabled={isKeypadDisabled}
        onKeyPress={onKeyPress}
        style={styles.keypad}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  form: { flex: 2, gap: spacing.sm },
  cards: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  keypad: { flex: 1 },
});
