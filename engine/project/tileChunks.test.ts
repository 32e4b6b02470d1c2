import { EMPTY_TILE, getTile, setTiles } from './tileChunks';
import { findTileExtent } from './tileExtent';

test('the extent spans the outermost cells of all chunks', () => {
  const cells = [
    { column: -17, row: 2, tile: 0 },
    { column: 3, row: -5, tile: 1 },
    { column: 40, row: 33, tile: 2 },
  ];
  expect(findTileExtent(setTiles({}, cells))).toEqual({
    minColumn: -17,
    minRow: -5,
    maxColumn: 40,
    maxRow: 33,
  });
});

test('a chunk is stored as runs from its bottom left cell', () => {
  const cells = [0, 1, 2].map((column) => ({ column, row: 0, tile: 7 }));
  expect(setTiles({}, cells)).toEqual({ '0,0': '7*3 -1*253' });
});

test('cells with negative coordinates are read back', () => {
  const chunks = setTiles({}, [{ column: -17, row: -1, tile: 4 }]);
  expect([getTile(chunks, -17, -1), getTile(chunks, -1, -1)]).toEqual([4, EMPTY_TILE]);
});

test('erasing the last tile of a chunk removes the chunk', () => {
  const chunks = setTiles({}, [{ column: 3, row: 3, tile: 0 }]);
  expect(setTiles(chunks, [{ column: 3, row: 3, tile: EMPTY_TILE }])).toEqual({});
});
