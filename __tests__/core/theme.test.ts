import { THEME_NAMES } from '../../src/core/settings/settings';
import { THEME_COLORS, type ColorName } from '../../src/theme';

/** Relative luminance and contrast ratio as defined by WCAG 2. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

describe.each(THEME_NAMES)('theme %s', (themeName) => {
  function listPairsBelow(minRatio: number, texts: ColorName[], surfaces: ColorName[]) {
    const getLuminance = (name: ColorName) =>
      computeLuminance(THEME_COLORS[themeName][name]) + 0.05;
    return texts.flatMap((text) =>
      surfaces
        .filter((surface) => {
          const ratio = getLuminance(text) / getLuminance(surface);
          return Math.max(ratio, 1 / ratio) < minRatio;
        })
        .map((surface) => `${text} on ${surface}`),
    );
  }

  test('text has a contrast of 4.5 on every surface', () => {
    const texts: ColorName[] = ['text', 'muted', 'accent', 'success', 'warning', 'danger'];
    expect(listPairsBelow(4.5, texts, ['background', 'card', 'control', 'accentTint'])).toEqual([]);
  });

  test('text on a fill has a contrast of 4.5', () => {
    expect(listPairsBelow(4.5, ['onFill'], ['accent', 'success', 'warning', 'danger'])).toEqual([]);
  });

  test('the counters have a contrast of 7, in Hold and Reverse too', () => {
    expect(listPairsBelow(7, ['text', 'warningCounter'], ['card', 'accentTint'])).toEqual([]);
  });
});
