import type { Position } from './geodesic';
import { formatMgrs, formatUtm } from './grid';

export const COORDINATE_FORMATS = ['DD', 'DM', 'DMS', 'UTM', 'MGRS'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** Formats a non-negative angle given in the format's smallest unit. */
interface AngleFormat {
  unitsPerDegree: number;
  formatUnits: (unitCount: number) => string;
}

const ANGLE_FORMATS: Record<'DD' | 'DM' | 'DMS', AngleFormat> = {
  DD: { unitsPerDegree: 100_000, formatUnits: (count) => `${(count / 100_000).toFixed(5)}°` },
  DM: {
    unitsPerDegree: 60_000,
    formatUnits: (count) =>
      `${Math.floor(count / 60_000)}°${((count % 60_000) / 1000).toFixed(3).padStart(6, '0')}'`,
  },
  DMS: {
    unitsPerDegree: 36_000,
    formatUnits: (count) => {
      const minutes = String(Math.floor((count % 36_000) / 600)).padStart(2, '0');
      const seconds = ((count % 600) / 10).toFixed(1).padStart(4, '0');
      return `${Math.floor(count / 36_000)}°${minutes}'${seconds}"`;
    },
  },
};

/** Rounds before splitting, so that 59.96" carries into the minutes. */
function formatAngle(angleDeg: number, format: AngleFormat, hemispheres: 'NS' | 'EW'): string {
  const unitCount = Math.round(Math.abs(angleDeg) * format.unitsPerDegree);
  return format.formatUnits(unitCount) + hemispheres.charAt(angleDeg < 0 && unitCount > 0 ? 1 : 0);
}

/** Always uses a decimal point. Returns null for UTM and MGRS beyond 84°N and 80°S. */
export function formatCoordinates(position: Position, format: CoordinateFormat): string | null {
  if (format === 'UTM') return formatUtm(position);
  if (format === 'MGRS') return formatMgrs(position);
  const angleFormat = ANGLE_FORMATS[format];
  return `${formatAngle(position.lat, angleFormat, 'NS')} ${formatAngle(position.lon, angleFormat, 'EW')}`;
}

export function getNextCoordinateFormat(format: CoordinateFormat): CoordinateFormat {
  return COORDINATE_FORMATS[COORDINATE_FORMATS.indexOf(format) + 1] ?? COORDINATE_FORMATS[0];
}
