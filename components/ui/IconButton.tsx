import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { radius, type ColorName } from '../../src/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** For screen readers. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize = 24,
  isFilled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && { backgroundColor: colors.control }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
