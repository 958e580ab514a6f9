import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusBadgeProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

export function StatusBadge({ icon, color, label }: StatusBadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={11} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
