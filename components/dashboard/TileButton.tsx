import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { spacing, touchSize } from '../../src/theme';
import { FitText } from '../ui/FitText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { ConfirmTimeoutBar } from './ConfirmTimeoutBar';

interface TileButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** For screen readers. */
  label: string;
  caption?: string;
  /** Shows the confirm state of a guarded reset. */
  isArmed?: boolean;
}

/** A button that fills one edge of a tile. */
export function TileButton({
  icon,
  label,
  caption,
  isArmed = false,
  style,
  ...touchableProps
}: TileButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { scale } = useDashboardMetrics();
  const color = isArmed ? 'onFill' : 'text';
  return (
    <Touchable
      aria-label={isArmed ? t('dashboard.confirm') : label}
      style={[
        styles.button,
        {
          width: touchSize.minimum * scale,
          backgroundColor: isArmed ? colors.warning : colors.control,
        },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={isArmed ? 'checkmark-circle' : icon} size={22 * scale} color={color} />
      {caption && (
        <FitText
          font="text"
          align="center"
          color={color}
          text={isArmed ? t('dashboard.confirmShort') : caption}
          maxFontSize={12.5 * scale}
        />
      )}
      {isArmed && <ConfirmTimeoutBar />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tile,
    paddingHorizontal: 2,
  },
});
