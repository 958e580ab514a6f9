import * as fc from 'fast-check';
import { getFormatter } from '../../src/core/format/formatter';
import {
  applyKeypadKey,
  createKeypadInput,
  type KeypadKey,
} from '../../src/core/format/keypadInput';

const english = getFormatter('en', 'km');
const SHAPE = { integerDigitCount: 3, decimalCount: 2 };

function typeKeys(keys: string[], initialText = '') {
  return keys.reduce(
    (input, key) => applyKeypadKey(input, key as KeypadKey, SHAPE),
    createKeypadInput(initialText),
  ).text;
}

test('adding 10 m always adds 0.01 to the displayed distance', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), (halfSteps) => {
      const distanceM = halfSteps * 5;
      const change =
        Number(english.formatDistance(distanceM + 10)) - Number(english.formatDistance(distanceM));
      expect(change).toBeCloseTo(0.01, 6);
    }),
  );
});

test('German uses a decimal comma', () => {
  expect(getFormatter('de', 'km').formatDistance(1234)).toBe('1,23');
});

test('a value that rounds to 0 has no sign', () => {
  expect(english.formatSignedNumber(-0.04, 1)).toBe('0.0');
});

test('heights are in feet when the unit is miles', () => {
  expect(getFormatter('en', 'mi').formatHeight(1000)).toBe('3281');
});

test.each([
  [59_999, '00:59.9'],
  [3_600_000, '1:00:00.0'],
])('a stopwatch at %d ms reads %s', (durationMs, expectedText) => {
  expect(english.formatStopwatch(durationMs)).toBe(expectedText);
});

test('the first digit replaces a prefilled value', () => {
  expect(typeKeys(['4', '7'], '30')).toBe('47');
});

test('a leading decimal key types 0.', () => {
  expect(typeKeys(['.', '5'])).toBe('0.5');
});

test('any sequence of keys gives a number of the allowed shape', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'0123456789.', 'delete')), (keys) => {
      expect(typeKeys(keys)).toMatch(/^((0|[1-9]\d{0,2})(\.\d{0,2})?)?$/);
    }),
  );
});
