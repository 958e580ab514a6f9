import { classifyTap } from '../../src/core/controls/resetGuard';
import { formatSignedDuration } from '../../src/core/format/duration';
import {
  findNearestOccurrenceMs,
  parseTimeDigits,
  synchronizeOffsetMs,
} from '../../src/core/time/timeOfDay';

const parseLocalMs = (text: string) => new Date(text).getTime();

test.each([
  ['2027-01-10T23:58:00', '000200', '−4:00'],
  ['2027-01-10T00:03:00', '235900', '+4:00'],
  // The clocks go forward at 01:00 on this date.
  ['2027-03-28T00:30:00', '0230', '−1:00:00'],
])('at %s, start time %s reads %s', (now, digits, expectedText) => {
  const nowMs = parseLocalMs(now);
  expect(
    formatSignedDuration(nowMs - findNearestOccurrenceMs(parseTimeDigits(digits)!, nowMs)),
  ).toBe(expectedText);
});

test.each(['240000', '106000', '100060', '123', '12345', ''])('"%s" is not a time', (digits) => {
  expect(parseTimeDigits(digits)).toBeNull();
});

test.each([
  [-1001, '−0:02'],
  [-1, '−0:01'],
  [0, '0:00'],
  [1000, '+0:01'],
])('%d ms from the start reads %s', (durationMs, expectedText) => {
  expect(formatSignedDuration(durationMs)).toBe(expectedText);
});

test.each([
  ['2027-01-10T10:00:57.660', 0, 2300],
  ['2027-01-10T10:01:04.000', 0, -4000],
  ['2027-01-10T10:01:04.000', 55_000, 56_000],
])('a tap at %s with offset %d ms sets the offset to %d ms', (now, offsetMs, expectedMs) => {
  expect(synchronizeOffsetMs(offsetMs, parseLocalMs(now))).toBe(expectedMs);
});

test.each([
  [299, 'ignored'],
  [300, 'confirmed'],
  [2000, 'confirmed'],
  [2001, 'armed'],
])('a second tap after %d ms is %s', (delayMs, expectedOutcome) => {
  expect(classifyTap({ lastTapMs: 0, isArmed: true }, delayMs)).toBe(expectedOutcome);
});
