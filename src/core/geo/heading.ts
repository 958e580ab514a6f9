const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Three digits, from 000° to 359°. */
export function formatHeading(headingDeg: number): string {
  return `${String(Math.round(headingDeg) % 360).padStart(3, '0')}°`;
}

export function getCompassPoint(headingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(headingDeg / 45)] ?? 'n';
}
