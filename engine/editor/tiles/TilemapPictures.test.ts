import { jest } from '@jest/globals';

import { createLargeTable } from '../../project/testing/createLargeTable';
import { createTestProject } from '../../project/testing/createTestProject';
import { setTiles } from '../../project/tileChunks';
import { TilemapPictures } from './TilemapPictures';

const ORIGIN = { x: 0, y: 0 };

/** A chunk's picture holds its geometry, and a region's holds its `parts`. */
function createTilemap() {
  const { store, add } = createTestProject();
  const { props } = add({ kind: 'tilemap', props: { chunks: createLargeTable() } });
  const recordedPictures = [];
  function createPicture(fields) {
    recordedPictures.push({ ...fields, dispose: jest.fn() });
    return recordedPictures.at(-1);
  }
  const tilemap = new TilemapPictures(store, props, {
    recordChunk: (geometry) => createPicture({ geometry }),
    recordGroup: (parts) => createPicture({ parts }),
  });
  return {
    tilemap,
    props,
    recordedPictures,
    recordChunks: (chunkCount = Infinity, focus = ORIGIN) =>
      tilemap.recordChunks(focus, () => chunkCount-- > 0),
    listShownChunks: () => tilemap.listPictures().flatMap(({ parts }) => parts),
  };
}

test('painting a cell records its chunk and its region alone', () => {
  const { tilemap, props, recordedPictures, recordChunks } = createTilemap();
  recordChunks();
  recordedPictures.length = 0;
  tilemap.setProps({ ...props, chunks: setTiles(props.chunks, [{ column: 0, row: 0, tile: 1 }]) });
  recordChunks();
  expect(recordedPictures.map(({ parts }) => parts?.length ?? 'chunk')).toEqual(['chunk', 64]);
});

test('a recording that runs out of time continues with the next call', () => {
  const { recordChunks, listShownChunks } = createTilemap();
  const results = [100, 100, 100].map((count) => [recordChunks(count), listShownChunks().length]);
  expect(results).toEqual([
    [false, 100],
    [false, 200],
    [true, 256],
  ]);
});

test('the region around the focus is recorded first', () => {
  const { recordChunks, listShownChunks } = createTilemap();
  recordChunks(1, { x: 50, y: -50 });
  const [{ geometry }] = listShownChunks();
  expect([Math.sign(geometry.centerX), Math.sign(geometry.centerY)]).toEqual([1, -1]);
});

test('a chunk shows its previous picture until a new tint is recorded', () => {
  const { tilemap, props, recordChunks, listShownChunks } = createTilemap();
  recordChunks();
  tilemap.setProps({ ...props, tint: '#FF0000' });
  recordChunks(10);
  expect(listShownChunks().filter(({ dispose }) => dispose.mock.calls.length === 0)).toHaveLength(
    256,
  );
});

test('every picture is disposed exactly once', () => {
  const { tilemap, props, recordedPictures, recordChunks } = createTilemap();
  recordChunks(100);
  tilemap.setProps({ ...props, tint: '#FF0000', chunks: { '0,0': '1*256', '-8,-8': '0*256' } });
  recordChunks();
  tilemap.dispose();
  expect(new Set(recordedPictures.map(({ dispose }) => dispose.mock.calls.length))).toEqual(
    new Set([1]),
  );
});
