export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** About 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;
const ANTIMERIDIAN_TEXT = (180).toFixed(COORDINATE_DECIMAL_COUNT);
/** From this magnitude `toFixed` writes an exponent, which `xsd:decimal` does not allow. */
const MIN_EXPONENT_MAGNITUDE = 1e21;

/** The complement of XML 1.0's `Char` production: control characters and lone surrogates. */
const INVALID_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_CHARACTERS, '');
}

/** An element with text content, or nothing for an empty `text`. */
export function formatTextElement(tagName: string, text: string): string {
  const content = removeInvalidCharacters(text)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    // A parser turns a literal carriage return into a line feed.
    .replaceAll('\r', '&#13;');
  return content === '' ? '' : `<${tagName}>${content}</${tagName}>`;
}

export function formatLatitude(lat: number): string {
  return lat.toFixed(COORDINATE_DECIMAL_COUNT);
}

/** GPX excludes longitude 180, which a smaller value can reach by rounding. */
export function formatLongitude(lon: number): string {
  const text = lon.toFixed(COORDINATE_DECIMAL_COUNT);
  return text === ANTIMERIDIAN_TEXT ? `-${text}` : text;
}

/** Null for an altitude that is unknown or has no decimal notation. */
export function formatAltitude(altM: number | null): string | null {
  return altM === null || Math.abs(altM) >= MIN_EXPONENT_MAGNITUDE ? null : altM.toFixed(1);
}

const MS_PER_MINUTE = 60_000;
let lastMinute = { startMs: NaN, prefix: '' };

/** Equals `toISOString()`, which is slow, and so runs once per minute of the track. */
export function formatTimestamp(timestampMs: number): string {
  const startMs = Math.floor(timestampMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  if (startMs !== lastMinute.startMs) {
    lastMinute = { startMs, prefix: new Date(startMs).toISOString().slice(0, -'00.000Z'.length) };
  }
  const digits = String(Math.floor(timestampMs) - startMs).padStart(5, '0');
  return `${lastMinute.prefix}${digits.slice(0, 2)}.${digits.slice(2)}Z`;
}
