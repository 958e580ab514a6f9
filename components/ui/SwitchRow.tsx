import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { radius } from '../../src/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<ListRowProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the touch target, because a switch alone is hard to hit in a moving car. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps}>
        <View
          style={[
            styles.track,
            isOn
              ? {
                  backgroundColor: colors.accent,
                  borderColor: colors.accent,
                  alignItems: 'flex-end',
                }
              : { backgroundColor: colors.control, borderColor: colors.muted },
          ]}
        >
          <View
            style={[styles.thumb, { backgroundColor: isOn ? colors.switchThumb : colors.muted }]}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderWidth: 1, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
