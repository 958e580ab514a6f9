import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { spacing } from '../../src/theme';
import { FitText } from '../ui/FitText';
import { Icon, type IconName } from '../ui/Icon';
import { getContentColor } from '../ui/tones';
import { TouchableCard, type TouchableCardProps } from '../ui/TouchableCard';

interface RailButtonProps extends Omit<TouchableCardProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
}

export function RailButton({
  icon,
  label,
  tone = 'neutral',
  ...touchableProps
}: RailButtonProps): ReactElement {
  const { scale } = useDashboardMetrics();
  const color = getContentColor(tone);
  return (
    <TouchableCard aria-label={label} tone={tone} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={24 * scale} color={color} />
      <FitText font="text" align="center" text={label} color={color} maxFontSize={13 * scale} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tile,
    paddingHorizontal: 1,
  },
});
