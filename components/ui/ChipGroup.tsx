import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../src/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice. The chips wrap when they do not fit on one line. */
export function ChipGroup<Value>({
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <Card tone={isSelected ? 'selected' : 'card'} style={styles.chip}>
              <AppText
                variant="strong"
                color={isSelected ? 'accent' : 'muted'}
                style={styles.label}
              >
                {label}
              </AppText>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.tile },
  target: { justifyContent: 'center' },
  chip: { borderRadius: radius.pill, paddingHorizontal: 14, paddingVertical: spacing.sm },
  label: { fontSize: 15, textAlign: 'center' },
});
