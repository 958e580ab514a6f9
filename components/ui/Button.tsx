import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getContentColor } from './tones';
import { TouchableCard, type TouchableCardProps } from './TouchableCard';

interface ButtonProps extends Omit<TouchableCardProps, 'children'> {
  label: string;
  icon?: IconName;
}

export function Button({
  label,
  icon,
  tone = 'neutral',
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const color = getContentColor(tone);
  return (
    <TouchableCard
      aria-label={label}
      tone={tone}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tile,
    paddingHorizontal: spacing.sm + spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
