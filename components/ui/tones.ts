import type { ViewStyle } from 'react-native';
import type { ColorName, Colors } from '../../src/theme';

export type SurfaceTone =
  'card' | 'neutral' | 'primary' | 'tinted' | 'selected' | 'warning' | 'danger';

const TONES: Record<SurfaceTone, { fill: ColorName; border: ColorName; content: ColorName }> = {
  card: { fill: 'card', border: 'border', content: 'text' },
  neutral: { fill: 'control', border: 'control', content: 'text' },
  primary: { fill: 'accent', border: 'accent', content: 'onFill' },
  tinted: { fill: 'accentTint', border: 'accentBorder', content: 'accent' },
  selected: { fill: 'accentTint', border: 'accent', content: 'accent' },
  warning: { fill: 'warning', border: 'warning', content: 'onFill' },
  danger: { fill: 'danger', border: 'danger', content: 'onFill' },
};

export function getSurfaceStyle(tone: SurfaceTone, colors: Colors): ViewStyle {
  const { fill, border } = TONES[tone];
  return { backgroundColor: colors[fill], borderColor: colors[border], borderWidth: 1 };
}

/** The colour of text and icons on a surface. */
export function getContentColor(tone: SurfaceTone): ColorName {
  return TONES[tone].content;
}
