/** Joins with no-break spaces inside each detail, so that a line never breaks before a unit. */
export function joinDetails(details: readonly string[]): string {
  return details.map((detail) => detail.replaceAll(' ', '\u00a0')).join(' · ');
}
