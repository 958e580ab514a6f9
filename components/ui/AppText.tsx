import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useColors } from '../../src/hooks/useColors';
import { typography, type ColorName, type TextVariant } from '../../src/theme';

/** A landscape phone has too little height for larger text. */
export const MAX_FONT_SCALE = 1.3;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
