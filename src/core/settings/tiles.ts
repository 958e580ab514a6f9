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
