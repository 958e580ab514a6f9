import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { TouchableCard } from '../ui/TouchableCard';

interface OptionCardProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

/** One of a row of large choices in a dialog. */
export function OptionCard({
  icon,
  label,
  color = 'accent',
  ...touchableProps
}: OptionCardProps): ReactElement {
  return (
    <TouchableCard tone="neutral" aria-label={label} style={styles.card} {...touchableProps}>
      <Icon name={icon} size={26} color={color} />
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: 12 },
  label: { textAlign: 'center' },
});
