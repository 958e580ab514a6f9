import sanitizeFileName from 'sanitize-filename';
import { removeInvalidCharacters } from './xml';

/** At 4 bytes each, these leave room for the extension in a file system's 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;
const FALLBACK_BASE_NAME = 'Etapa';

export function createFileName(tripName: string, extension: string): string {
  const shortName = [...removeInvalidCharacters(tripName)].slice(0, MAX_CODE_POINT_COUNT).join('');
  const baseName = sanitizeFileName(shortName.trim(), { replacement: '-' })
    // A leading dot would hide the file.
    .replace(/^[.\s]+/, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
