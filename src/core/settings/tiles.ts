export const TILE_IDS = [
  'partialAverage',
  'heading',
  'note',
  'stopwatch',
  'coordinates',
  'time',
  'startTime',
  'average',
  'maxSpeed',
  'altitude',
  'ascent',
  'descent',
  'satellites',
] as const;
export type TileId = (typeof TILE_IDS)[number];

export const DEFAULT_TILES: readonly TileId[] = [
  'partialAverage',
  'heading',
  'note',
  'stopwatch',
  'coordinates',
  'time',
];

export const TILE_PRESETS = {
  roadbook: DEFAULT_TILES,
  regularity: ['partialAverage', 'startTime', 'note', 'stopwatch', 'time', 'average'],
  touring: ['altitude', 'heading', 'coordinates', 'time', 'average', 'ascent', 'descent'],
} satisfies Record<string, readonly TileId[]>;

export function toggleTile(tileIds: readonly TileId[], tileId: TileId): TileId[] {
  return tileIds.includes(tileId) ? tileIds.filter((id) => id !== tileId) : [...tileIds, tileId];
}

/** Moves a visible tile one position earlier (−1) or later (1). */
export function moveTile(tileIds: readonly TileId[], tileId: TileId, direction: 1 | -1): TileId[] {
  const targetIndex = Math.max(0, tileIds.indexOf(tileId) + direction);
  const others = tileIds.filter((id) => id !== tileId);
  return [...others.slice(0, targetIndex), tileId, ...others.slice(targetIndex)];
}
