export type FitFont = 'number' | 'text';

/** Advance widths in em, rounded up. Digits of the number font are exact: they are tabular. */
const WIDTH_CLASSES: readonly { pattern: RegExp; number: number; text: number }[] = [
  { pattern: /\d/, number: 0.521, text: 0.56 },
  { pattern: /[\s'’]/, number: 0.2, text: 0.2 },
  { pattern: /[.,·Iijlí]/, number: 0.247, text: 0.275 },
  { pattern: /[:"°ftr-]/, number: 0.36, text: 0.38 },
  { pattern: /[+−±/]/, number: 0.462, text: 0.5 },
  { pattern: /[MWmw—]/, number: 0.785, text: 0.85 },
  { pattern: /[A-ZÀ-Ý]/, number: 0.58, text: 0.64 },
];
const OTHER_WIDTH = { number: 0.5, text: 0.55 };

export function estimateTextWidthEm(text: string, font: FitFont): number {
  return [...text].reduce(
    (widthEm, character) =>
      widthEm + (WIDTH_CLASSES.find(({ pattern }) => pattern.test(character)) ?? OTHER_WIDTH)[font],
    0,
  );
}
