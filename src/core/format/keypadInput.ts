export type KeypadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'delete';

export interface NumberShape {
  integerDigitCount: number;
  decimalCount: number;
}

/** A number being typed. `text` always uses a decimal point. */
export interface KeypadInput {
  text: string;
  /** A prefilled value is replaced by the first digit, like selected text. */
  isPrefilled: boolean;
}

export function createKeypadInput(text = ''): KeypadInput {
  return { text, isPrefilled: text !== '' };
}

/** Ignores a key that would make the number exceed `shape`. */
export function applyKeypadKey(
  input: KeypadInput,
  key: KeypadKey,
  shape: NumberShape,
): KeypadInput {
  if (key === 'delete') return { text: input.text.slice(0, -1), isPrefilled: false };

  const typed = (input.isPrefilled ? '' : input.text) + key;
  const text = typed.replace(/^\./, '0.').replace(/^0(?=\d)/, '');
  const [integerDigits = '', decimals, ...rest] = text.split('.');
  const isWithinShape =
    integerDigits.length <= shape.integerDigitCount &&
    rest.length === 0 &&
    (decimals === undefined || (shape.decimalCount > 0 && decimals.length <= shape.decimalCount));
  return isWithinShape ? { text, isPrefilled: false } : input;
}

export function parseKeypadInput({ text }: KeypadInput): number | null {
  return text === '' ? null : Number(text);
}

/** Edits up to six digits, HHMMSS. */
export function applyTimeKey(input: KeypadInput, key: KeypadKey): KeypadInput {
  if (key === 'delete') return { text: input.text.slice(0, -1), isPrefilled: false };
  return { text: ((input.isPrefilled ? '' : input.text) + key).slice(0, 6), isPrefilled: false };
}
