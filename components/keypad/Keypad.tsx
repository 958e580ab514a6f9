import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { KeypadKey } from '../../src/core/format/keypadInput';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TouchableCard } from '../ui/TouchableCard';

const KEY_ROWS: readonly (readonly KeypadKey[])[] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'delete'],
];

interface KeypadProps {
  hasDecimalKey: boolean;
  onKeyPress: (key: KeypadKey) => void;
  disabled?: boolean;
  /** Sizes the keypad; the keys share the space. */
  style?: StyleProp<ViewStyle>;
}

/** The system keyboard would cover a landscape screen. */
export function Keypad({ hasDecimalKey, onKeyPress, disabled, style }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();
  const keySize = useSafeWindow().isLarge ? 40 : 28;
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('common.keypad.decimal'),
    delete: t('common.keypad.delete'),
  };

  function renderKey(key: KeypadKey): ReactElement {
    if (key === '.' && !hasDecimalKey) return <View key={key} style={styles.key} />;
    return (
      <TouchableCard
        key={key}
        testID={`key-${key}`}
        tone="neutral"
        aria-label={labels[key] ?? key}
        disabled={disabled}
        onPress={() => onKeyPress(key)}
        style={styles.key}
      >
        {key === 'delete' ? (
          <Icon name="backspace-outline" size={keySize} />
        ) : (
          <AppText variant="number" style={{ fontSize: keySize }}>
            {key === '.' ? decimalSeparator : key}
          </AppText>
        )}
      </TouchableCard>
    );
  }

  return (
    <View style={[styles.keypad, style]}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.tile },
  row: { flex: 1, flexDirection: 'row', gap: spacing.tile },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 1 },
});
