import { flattenChunks, getChunkRegions } from './chunkTables';
import { updateElement } from './edits/elementEdits';
import { parseProject } from './format/parseProject';
import { serializeProject } from './format/serializeProject';
import { makePrefab } from './prefabs/prefabEdits';
import { createLargeTable, FULL_CHUNK } from './testing/createLargeTable';
import { createTestProject } from './testing/createTestProject';
import { EMPTY_TILE, getTile, setTiles } from './tileChunks';
import { findTileExtent } from './tileExtent';

const CELL = { column: 0, row: 0, tile: 5 };
const PAINTED_CHUNK = '5 0*255';

test('a cell of a large map is read back, beside its unchanged neighbour', () => {
  const chunks = setTiles(createLargeTable(), [CELL]);
  expect([getTile(chunks, 0, 0), getTile(chunks, -1, 0)]).toEqual([5, 0]);
});

test('painting a cell replaces its region and shares the others', () => {
  const table = createLargeTable();
  const regions = getChunkRegions(setTiles(table, [CELL]));
  const previousRegions = getChunkRegions(table);
  expect(Object.keys(regions).filter((key) => regions[key] !== previousRegions[key])).toEqual([
    '0,0',
  ]);
});

test('painting a cell with the tile that it has returns the same map', () => {
  const table = createLargeTable();
  expect(setTiles(table, [{ ...CELL, tile: 0 }])).toBe(table);
});

test('erasing the only tile of a region removes the region', () => {
  const cell = { column: 1000, row: 1000, tile: 1 };
  const chunks = setTiles(setTiles(createLargeTable(), [cell]), [{ ...cell, tile: EMPTY_TILE }]);
  expect(Object.keys(getChunkRegions(chunks)).sort()).toEqual(['-1,-1', '-1,0', '0,-1', '0,0']);
});

test('the extent of a large map grows with a painted cell', () => {
  const chunks = setTiles(createLargeTable(), [{ column: 300, row: -200, tile: 1 }]);
  expect(findTileExtent(chunks)).toEqual({
    minColumn: -128,
    minRow: -200,
    maxColumn: 300,
    maxRow: 127,
  });
});

test('a painted large map is saved as one table of chunks', () => {
  const { store, add } = createTestProject();
  const chunks = setTiles(createLargeTable(), [CELL]);
  const { id } = add({ kind: 'tilemap', props: { chunks } });
  const savedMap = parseProject(serializeProject(store)).find((record) => record.id === id);
  expect(savedMap.props.chunks).toEqual({ ...createLargeTable(), '0,0': PAINTED_CHUNK });
});

describe('a large prefab instance whose painted cell is restored', () => {
  function createRestoredInstance() {
    const { store, history, sceneId, add } = createTestProject();
    const { id } = add({ kind: 'tilemap', props: { chunks: createLargeTable() } });
    history.applyEdit((transaction) => makePrefab(transaction, id));
    function paintCell(elementId, tile) {
      const chunks = setTiles(store.getRecord('element', elementId).props.chunks, [
        { ...CELL, tile },
      ]);
      history.applyEdit((transaction) =>
        updateElement(transaction, elementId, { props: { chunks } }),
      );
    }
    paintCell(id, 5);
    paintCell(id, 0);
    return { store, sceneId, paintCell, getInstance: () => store.getRecord('element', id) };
  }

  test('is saved without an override', () => {
    const { store, sceneId } = createRestoredInstance();
    const { elements } = JSON.parse(serializeProject(store).get(`scenes/${sceneId}.json`));
    expect(elements[0].props).toBeUndefined();
  });

  test('follows its template again', () => {
    const { paintCell, getInstance } = createRestoredInstance();
    paintCell(getInstance().templateElementId, 7);
    expect(getTile(getInstance().props.chunks, 0, 0)).toBe(7);
  });
});

test('flattening gives the chunks of all regions', () => {
  const regions = { '0,0': { '1,1': FULL_CHUNK }, '1,0': { '8,0': PAINTED_CHUNK } };
  expect(flattenChunks({ regions })).toEqual({ '1,1': FULL_CHUNK, '8,0': PAINTED_CHUNK });
});

test.each([
  ['a key that is no position', { left: FULL_CHUNK }],
  ['a chunk that is no string', { regions: { '0,0': { '0,0': 7 } } }],
  ['a number for its chunks', 7],
])('a map with %s is refused', (_, chunks) => {
  const { history, add } = createTestProject();
  const { id } = add({ kind: 'tilemap' });
  expect(() =>
    history.applyEdit((transaction) => updateElement(transaction, id, { props: { chunks } })),
  ).toThrow('project.invalidValue');
});
