import { updateElement } from '../../project/edits/elementEdits';
import { createId } from '../../project/primitives';
import { createTestEditor } from '../testing/createTestEditor';

function createImageUser() {
  const fixture = createTestEditor();
  const { editor, history, add } = fixture;
  const image = {
    recordType: 'asset',
    type: 'image',
    id: createId(),
    path: 'assets/hero.png',
    sizeBytes: 1,
    storeListingId: null,
    contentHash: 'a'.repeat(64),
    width: 8,
    height: 8,
    pixelsPerUnit: 16,
  };
  const putImage = (fields) =>
    history.applyEdit((transaction) => transaction.putRecord({ ...image, ...fields }));
  putImage({});
  add();
  function listUpdatedIds(fields) {
    const updatedIds = [];
    editor.events.once('sceneChange', (ids) => updatedIds.push(...ids));
    putImage(fields);
    return updatedIds;
  }
  return { ...fixture, listUpdatedIds, id: add({ props: { image: image.id } }).id };
}

test('a changed image updates the entries that show it, and no other', () => {
  const { id, listUpdatedIds } = createImageUser();
  expect(listUpdatedIds({ width: 16 })).toEqual([id]);
});

test('a renamed image updates no entry', () => {
  expect(createImageUser().listUpdatedIds({ path: 'assets/knight.png' })).toEqual([]);
});

test('an element that no longer shows an image is not updated with it', () => {
  const { history, id, listUpdatedIds } = createImageUser();
  history.applyEdit((transaction) => updateElement(transaction, id, { props: { image: null } }));
  expect(listUpdatedIds({ width: 16 })).toEqual([]);
});
