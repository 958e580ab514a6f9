import type { TileId } from './tiles';

/** The narrowest useful width of each tile, in multiples of a plain tile's. */
const TILE_WEIGHTS: Partial<Record<TileId, number>> = {
  coordinates: 1.7,
  note: 1.4,
  stopwatch: 1.75,
};
/** They carry buttons, so they stay in the same position on every page. */
const PINNED_TILES: readonly TileId[] = ['note', 'stopwatch'];

export interface TileCapacity {
  /** Tiles stacked beside Speed. */
  sideTileCount: number;
  /** Rows under each of the two columns. */
  rowCount: number;
  leftRowWeight: number;
  rightRowWeight: number;
}

export interface TilePage {
  side: readonly TileId[];
  leftRows: readonly (readonly TileId[])[];
  /** Notices cover the last of these rows, which exists even when it has no tile. */
  rightRows: readonly (readonly TileId[])[];
}

export function getTileWeight(tileId: TileId): number {
  return TILE_WEIGHTS[tileId] ?? 1;
}

/** Removes from `queue`, in order, the tiles that fit in `maxWeight`. */
function takeTiles(queue: TileId[], maxWeight: number, maxTileWeight = Infinity): TileId[] {
  const taken: TileId[] = [];
  let remainingWeight = maxWeight;
  for (const tileId of [...queue]) {
    const weight = getTileWeight(tileId);
    if (weight > Math.min(remainingWeight, maxTileWeight)) continue;
    taken.push(tileId);
    queue.splice(queue.indexOf(tileId), 1);
    remainingWeight -= weight;
  }
  return taken;
}

function fillFirstPage(queue: TileId[], pinned: TileId[], capacity: TileCapacity): TilePage {
  const side = takeTiles(queue, capacity.sideTileCount, 1);
  const leftRows: TileId[][] = [];
  const rightRows: TileId[][] = [];
  for (let rowIndex = 0; rowIndex < capacity.rowCount; rowIndex++) {
    const isPinnedRow = rowIndex === 0 && pinned.length > 0;
    const rightRow = takeTiles(queue, capacity.rightRowWeight);
    const leftRow = isPinnedRow ? pinned : takeTiles(queue, capacity.leftRowWeight);
    if (leftRow.length > 0) leftRows.push(leftRow);
    if (rightRow.length > 0) rightRows.push(rightRow);
  }
  // The row that notices cover is always there, so it gets a tile before the side does.
  if (rightRows.length === 0) rightRows.push(side.splice(-1));
  return { side, leftRows, rightRows };
}

/** Keeps the first page's shape, and its tiles wherever none are left to replace them. */
function fillNextPage(queue: TileId[], firstPage: TilePage, capacity: TileCapacity): TilePage {
  const refillRow = (row: readonly TileId[], maxWeight: number): readonly TileId[] => {
    if (row.some((tileId) => PINNED_TILES.includes(tileId))) return row;
    const tileIds = takeTiles(queue, maxWeight);
    return tileIds.length > 0 ? tileIds : row;
  };
  const side = firstPage.side.map((tileId) => takeTiles(queue, 1)[0] ?? tileId);
  const rightRows = firstPage.rightRows.map((row) => refillRow(row, capacity.rightRowWeight));
  const leftRows = firstPage.leftRows.map((row) => refillRow(row, capacity.leftRowWeight));
  return { side, leftRows, rightRows };
}

/** Distributes `tileIds` over one or more pages. `rightRowWeight` must fit the widest tile. */
export function paginateTiles(
  tileIds: readonly TileId[],
  capacity: TileCapacity,
): [TilePage, ...TilePage[]] {
  const pinned = tileIds.filter((tileId) => PINNED_TILES.includes(tileId));
  const queue = tileIds.filter((tileId) => !PINNED_TILES.includes(tileId));
  const firstPage = fillFirstPage(queue, pinned, capacity);
  const pages: [TilePage, ...TilePage[]] = [firstPage];
  while (queue.length > 0) pages.push(fillNextPage(queue, firstPage, capacity));
  return pages;
}

export function listPageTiles({ side, leftRows, rightRows }: TilePage): TileId[] {
  return [side, ...leftRows, ...rightRows].flat();
}
