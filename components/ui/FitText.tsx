import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { useBoxSize } from '../../src/hooks/useBoxSize';
import { useColors } from '../../src/hooks/useColors';
import { fonts, type ColorName } from '../../src/theme';
import { estimateTextWidthEm, type FitFont } from './textWidth';

/** Barlow's capitals and digits are 0.7 em high; a comma needs 0.1 em more on each side. */
const INK_HEIGHT_EM = 0.9;
/** From the top of Barlow's line box to the middle of a capital. */
const CAPITAL_CENTER_EM = 0.65;
/** Covers rounding of the measured box and of glyph positions. */
const WIDTH_MARGIN = 2;

interface FitTextProps {
  text: string;
  maxFontSize: number;
  font?: FitFont;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Follows the text in a smaller size, such as a unit. */
  suffix?: string;
  suffixFontSize?: number;
  suffixColor?: ColorName;
  /** Sizes the box. By default it is as high as `maxFontSize` needs. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/**
 * One line at the largest size that fits its box. `adjustsFontSizeToFit` only shrinks, so the size
 * is computed from the measured box, and it changes only when the text gains a character.
 */
export function FitText({
  text,
  maxFontSize,
  font = 'number',
  color = 'text',
  align = 'left',
  suffix,
  suffixFontSize = 13,
  suffixColor = 'muted',
  style,
  testID,
}: FitTextProps): ReactElement {
  const colors = useColors();
  const { size, onLayout } = useBoxSize();
  const suffixWidth = suffix ? estimateTextWidthEm(` ${suffix}`, 'text') * suffixFontSize : 0;
  const fontSize = size
    ? Math.max(
        1,
        Math.min(
          maxFontSize,
          size.height / INK_HEIGHT_EM,
          (size.width - suffixWidth - WIDTH_MARGIN) / estimateTextWidthEm(text, font),
        ),
      )
    : maxFontSize;

  return (
    <View
      onLayout={onLayout}
      style={[styles.box, style ?? { height: maxFontSize * INK_HEIGHT_EM }]}
    >
      <Text
        testID={testID}
        adjustsFontSizeToFit
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.line,
          styles[font],
          { color: colors[color], fontSize, textAlign: align },
          { top: (size?.height ?? 0) / 2 - fontSize * CAPITAL_CENTER_EM },
        ]}
      >
        {text}
        {suffix ? (
          <Text style={[styles.text, { color: colors[suffixColor], fontSize: suffixFontSize }]}>
            {` ${suffix}`}
          </Text>
        ) : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', pointerEvents: 'none' },
  line: { position: 'absolute', left: 0, right: 0, includeFontPadding: false },
  number: { fontFamily: fonts.number, fontVariant: ['tabular-nums'] },
  text: { fontFamily: fonts.semiBold },
});
