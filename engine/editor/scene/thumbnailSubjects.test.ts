import { updateElement } from '../../project/edits/elementEdits';
import { createLargeTable } from '../../project/testing/createLargeTable';
import { createTestProject } from '../../project/testing/createTestProject';
import { getTile, setTiles } from '../../project/tileChunks';
import { findTileExtent } from '../../project/tileExtent';
import { runAllSteps } from '../../tasks/steps';
import { createElementSubject, downsampleSubject, getSubjectKey } from './thumbnailSubjects';

function createLargeMap() {
  const { store, history, add } = createTestProject();
  const { id } = add({
    kind: 'tilemap',
    props: { chunks: createLargeTable(), cellSize: { x: 1, y: 1 } },
  });
  const createSubject = () => createElementSubject(store, store.getRecord('element', id));
  return {
    getKey: () => JSON.stringify(getSubjectKey(createSubject())),
    getShownProps: () => runAllSteps(downsampleSubject(createSubject())).parts[0].props,
    paintCell(cell) {
      const chunks = setTiles(store.getRecord('element', id).props.chunks, [cell]);
      history.applyEdit((transaction) => updateElement(transaction, id, { props: { chunks } }));
    },
  };
}

test('the thumbnail of a map of 256 by 256 cells covers all of it with 64 by 64', () => {
  const { chunks, cellSize } = createLargeMap().getShownProps();
  expect([findTileExtent(chunks), cellSize]).toEqual([
    { minColumn: -32, minRow: -32, maxColumn: 31, maxRow: 31 },
    { x: 4, y: 4 },
  ]);
});

test('the thumbnail of a large map shows a tile that was painted after an earlier thumbnail', () => {
  const { getShownProps, paintCell } = createLargeMap();
  getShownProps();
  paintCell({ column: 100, row: 100, tile: 3 });
  expect(getTile(getShownProps().chunks, 25, 25)).toBe(3);
});

test('the key of a large map is stable without an edit', () => {
  const { getKey } = createLargeMap();
  expect(getKey()).toBe(getKey());
});

test('painting a cell of a large map changes its key', () => {
  const { getKey, paintCell } = createLargeMap();
  const previousKey = getKey();
  paintCell({ column: 100, row: 100, tile: 3 });
  expect(getKey()).not.toBe(previousKey);
});
