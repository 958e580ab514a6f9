import * as fc from 'fast-check';
import { listPageTiles, paginateTiles } from '../../src/core/settings/tileLayout';
import { DEFAULT_TILES, TILE_IDS } from '../../src/core/settings/tiles';

const PHONE = { sideTileCount: 2, rowCount: 1, leftRowWeight: 3, rightRowWeight: 2.7 };
const TABLET = { sideTileCount: 3, rowCount: 3, leftRowWeight: 3, rightRowWeight: 3 };
const anyTiles = fc.shuffledSubarray([...TILE_IDS]);
const anyCapacity = fc.constantFrom(PHONE, TABLET);

test('the default tiles fit on one page of a small phone', () => {
  expect(paginateTiles(DEFAULT_TILES, PHONE)).toHaveLength(1);
});

test('all tiles fit on one page of a tablet', () => {
  expect(paginateTiles(TILE_IDS, TABLET)).toHaveLength(1);
});

test('every chosen tile is on some page', () => {
  fc.assert(
    fc.property(anyTiles, anyCapacity, (tileIds, capacity) => {
      expect(new Set(paginateTiles(tileIds, capacity).flatMap(listPageTiles))).toEqual(
        new Set(tileIds),
      );
    }),
    { numRuns: 500 },
  );
});

test('no page shows a tile twice', () => {
  fc.assert(
    fc.property(anyTiles, anyCapacity, (tileIds, capacity) => {
      for (const pageTiles of paginateTiles(tileIds, capacity).map(listPageTiles)) {
        expect(pageTiles).toEqual([...new Set(pageTiles)]);
      }
    }),
  );
});

test('the side column never holds the wide coordinates tile', () => {
  fc.assert(
    fc.property(anyTiles, anyCapacity, (tileIds, capacity) => {
      expect(paginateTiles(tileIds, capacity).flatMap((page) => page.side)).not.toContain(
        'coordinates',
      );
    }),
  );
});

test('the tiles with buttons keep their position on every page', () => {
  for (const page of paginateTiles(TILE_IDS, PHONE))
    expect(page.leftRows).toEqual([['note', 'stopwatch']]);
});
