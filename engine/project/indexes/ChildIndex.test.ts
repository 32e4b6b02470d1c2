import { removeElement, updateElement } from '../edits/elementEdits';
import { createTestProject } from '../testing/createTestProject';

/** The first query builds the index of names, which the edits must then keep current. */
function createNamedChild() {
  const project = createTestProject();
  const { id } = project.add({ name: 'Coin' });
  const hasName = (name) => project.store.hasChildNamed(project.sceneId, name);
  hasName('Coin');
  return { ...project, id, hasName };
}

test('a name is found in any case', () => {
  expect(createNamedChild().hasName('cOIN')).toBe(true);
});

test('a renamed child is found by its new name alone', () => {
  const { history, id, hasName } = createNamedChild();
  history.applyEdit((transaction) => updateElement(transaction, id, { name: 'Gem' }));
  expect([hasName('Coin'), hasName('Gem')]).toEqual([false, true]);
});

test('a name stays in use while another sibling has it', () => {
  const { history, add, id, hasName } = createNamedChild();
  add({ name: 'coin' });
  history.applyEdit((transaction) => removeElement(transaction, id));
  expect(hasName('Coin')).toBe(true);
});
