import type { Language } from '../settings/settings';
import { convertFromMeters, convertFromMps, METERS_PER_FOOT, type DistanceUnit } from '../units';
import { formatClockTime, formatDuration } from './duration';

/** Shown in place of a value that is unknown. */
export const UNKNOWN_VALUE = '—';

export const SPEED_SYMBOLS: Record<DistanceUnit, string> = { km: 'km/h', mi: 'mph' };

const LOCALES: Record<Language, string> = {
  pt: 'pt-PT',
  it: 'it-IT',
  es: 'es-ES',
  en: 'en-GB',
  fr: 'fr-FR',
  de: 'de-DE',
};

/** Makes an exact half, such as 0.045, round up despite its binary representation. */
const ROUNDING_TOLERANCE = 1e-6;

/** Converts SI values to text in one language and unit. Values carry no unit symbol. */
export interface Formatter {
  unit: DistanceUnit;
  speedSymbol: string;
  heightSymbol: string;
  decimalSeparator: string;
  formatNumber: (value: number, decimalCount?: number) => string;
  /** With a leading + or −, except for a value that rounds to 0. */
  formatSignedNumber: (value: number, decimalCount?: number) => string;
  /** With as few decimals as the value needs, up to `maxDecimalCount`. */
  formatCompactNumber: (value: number, maxDecimalCount: number) => string;
  /** A whole number with the language's digit grouping. */
  formatCount: (count: number) => string;
  formatDistance: (distanceM: number, decimalCount?: number) => string;
  formatSignedDistance: (distanceM: number) => string;
  formatSpeed: (speedMps: number | null) => string;
  formatHeight: (heightM: number | null) => string;
  /** `MM:SS.t`, or `H:MM:SS.t` from one hour. Hundredths are dropped. */
  formatStopwatch: (durationMs: number) => string;
  /** Local time as `HH:MM:SS.t`. */
  formatSplitTime: (timeMs: number) => string;
  formatDate: (timeMs: number) => string;
}

const formattersByKey = new Map<string, Formatter>();

/** Cached, because constructing an Intl formatter is slow on Hermes. */
export function getFormatter(language: Language, unit: DistanceUnit): Formatter {
  const key = `${language} ${unit}`;
  const formatter = formattersByKey.get(key) ?? createFormatter(language, unit);
  formattersByKey.set(key, formatter);
  return formatter;
}

function createFormatter(language: Language, unit: DistanceUnit): Formatter {
  const decimalSeparator = language === 'en' ? '.' : ',';
  const countFormat = new Intl.NumberFormat(LOCALES[language], { maximumFractionDigits: 0 });
  const dateFormat = new Intl.DateTimeFormat(LOCALES[language], {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  function formatWithSign(value: number, decimalCount: number, plusSign: string): string {
    const scale = 10 ** decimalCount;
    const magnitude = Math.round(Math.abs(value) * scale + ROUNDING_TOLERANCE) / scale;
    const digits = magnitude.toFixed(decimalCount).replace('.', decimalSeparator);
    if (magnitude === 0) return digits;
    return (value < 0 ? '−' : plusSign) + digits;
  }

  const formatNumber = (value: number, decimalCount = 0): string =>
    formatWithSign(value, decimalCount, '');

  const formatTenths = (timeMs: number): string =>
    `${decimalSeparator}${Math.floor(timeMs / 100) % 10}`;

  return {
    unit,
    speedSymbol: SPEED_SYMBOLS[unit],
    heightSymbol: unit === 'mi' ? 'ft' : 'm',
    decimalSeparator,
    formatNumber,
    formatSignedNumber: (value, decimalCount = 0) => formatWithSign(value, decimalCount, '+'),
    formatCompactNumber: (value, maxDecimalCount) =>
      String(Number(value.toFixed(maxDecimalCount))).replace('.', decimalSeparator),
    // The fonts lack the narrow no-break space that French groups digits with.
    formatCount: (count) => countFormat.format(count).replaceAll('\u202f', '\u00a0'),
    formatDistance: (distanceM, decimalCount = 2) =>
      formatNumber(convertFromMeters(distanceM, unit), decimalCount),
    formatSignedDistance: (distanceM) => formatWithSign(convertFromMeters(distanceM, unit), 2, '+'),
    formatSpeed: (speedMps) =>
      speedMps === null ? UNKNOWN_VALUE : formatNumber(convertFromMps(speedMps, unit)),
    formatHeight: (heightM) =>
      heightM === null
        ? UNKNOWN_VALUE
        : formatNumber(unit === 'mi' ? heightM / METERS_PER_FOOT : heightM),
    formatStopwatch: (durationMs) =>
      formatDuration(durationMs).padStart(5, '0') + formatTenths(durationMs),
    formatSplitTime: (timeMs) => formatClockTime(timeMs) + formatTenths(timeMs),
    formatDate: (timeMs) => dateFormat.format(timeMs),
  };
}
