import { forward as convertToMgrs } from 'mgrs';
import proj4, { type Converter } from 'proj4';
import type { Position } from './geodesic';

const MIN_LATITUDE_DEG = -80;
const MAX_LATITUDE_DEG = 84;
const LATITUDE_BANDS = 'CDEFGHJKLMNPQRSTUVWXX';
/** Keeps a value that is a whole metre in exact arithmetic from truncating to the metre below. */
const TRUNCATION_TOLERANCE_M = 1e-6;

const convertersByDefinition = new Map<string, Converter>();

function isInsideGrid({ lat }: Position): boolean {
  return lat >= MIN_LATITUDE_DEG && lat < MAX_LATITUDE_DEG;
}

function getZoneNumber({ lat, lon }: Position): number {
  const isSouthwestNorway = lat >= 56 && lat < 64 && lon >= 3 && lon < 12;
  if (isSouthwestNorway) return 32;
  // Svalbard has only the odd zones 31 to 37, with boundaries at 9°, 21° and 33°.
  const isSvalbard = lat >= 72 && lon >= 0 && lon < 42;
  if (isSvalbard) return 31 + 2 * Math.floor((lon + 3) / 12);
  return Math.min(60, Math.floor((lon + 180) / 6) + 1);
}

function getConverter(zoneNumber: number, isSouthern: boolean): Converter {
  const definition = `+proj=utm +zone=${zoneNumber}${isSouthern ? ' +south' : ''} +datum=WGS84`;
  const converter = convertersByDefinition.get(definition) ?? proj4('WGS84', definition);
  convertersByDefinition.set(definition, converter);
  return converter;
}

export function formatUtm(position: Position): string | null {
  if (!isInsideGrid(position)) return null;
  const { lat, lon } = position;
  const zoneNumber = getZoneNumber(position);
  const band = LATITUDE_BANDS.charAt(Math.floor((lat - MIN_LATITUDE_DEG) / 8));
  const { x, y } = getConverter(zoneNumber, lat < 0).forward({ x: lon, y: lat });
  const eastingM = Math.floor(x + TRUNCATION_TOLERANCE_M);
  const northingM = Math.floor(y + TRUNCATION_TOLERANCE_M);
  return `${zoneNumber}${band} ${eastingM} ${northingM}`;
}

export function formatMgrs(position: Position): string | null {
  if (!isInsideGrid(position)) return null;
  return convertToMgrs([position.lon, position.lat]).replace(
    /^0?(\d+[A-Z])([A-Z]{2})(\d{5})(\d{5})$/,
    '$1 $2 $3 $4',
  );
}
