import { removeElement, updateElement } from '../edits/elementEdits';
import { moveElements } from '../edits/hierarchyEdits';
import { listDescendants } from '../elementTree';
import { createId } from '../primitives';
import { createTestProject } from '../testing/createTestProject';
import { addPrefabInstance } from './instances';

function createInstance() {
  const project = createTestProject();
  const { store, history, sceneId, add } = project;
  const addPrefab = () => {
    const id = createId();
    history.applyEdit((transaction) =>
      transaction.putRecord({ recordType: 'prefab', id, name: 'Coin' }),
    );
    return add({ containerId: id });
  };
  const instantiate = (prefabId, placement) =>
    history.applyEdit((transaction) => addPrefabInstance(transaction, prefabId, placement));
  const template = addPrefab();
  const { id } = instantiate(template.containerId, { containerId: sceneId });
  const update = (elementId, overrides) =>
    history.applyEdit((transaction) => updateElement(transaction, elementId, overrides));
  return {
    ...project,
    template,
    id,
    update,
    addPrefab,
    instantiate,
    getInstance: () => store.getRecord('element', id),
  };
}

test('a template edit reaches the properties that an instance does not override', () => {
  const { template, id, update, getInstance } = createInstance();
  update(id, { props: { tint: '#FF0000' } });
  update(template.id, { props: { tint: '#00FF00', opacity: 0.5 } });
  expect(getInstance().props).toMatchObject({ tint: '#FF0000', opacity: 0.5 });
});

test('an instance overrides one behavior parameter and inherits the others', () => {
  const { template, id, update, getInstance } = createInstance();
  const behaviorId = createId();
  update(template.id, {
    behaviors: [{ id: behaviorId, behaviorKey: 'patrol', params: { speed: 1 } }],
  });
  update(id, { behaviors: [{ id: behaviorId, params: { speed: 9 } }] });
  update(template.id, { behaviors: [{ id: behaviorId, params: { speed: 2, waitTime: 3 } }] });
  expect(getInstance().behaviors[0].params).toEqual({ speed: 9, waitTime: 3 });
});

test('moving the template root does not move an instance', () => {
  const { template, update, getInstance } = createInstance();
  update(template.id, { transform: { pos: { x: 4, y: 0, z: 0 } } });
  expect(getInstance().transform.pos.x).toBe(0);
});

test('a child added to the template appears in the instance', () => {
  const { store, template, id, add } = createInstance();
  add({ name: 'Glow', containerId: template.containerId, parentId: template.id });
  expect(listDescendants(store, id).map(({ name }) => name)).toEqual(['Glow']);
});

test('a child removed from the template leaves the instance', () => {
  const { store, history, template, id, add } = createInstance();
  const child = add({ containerId: template.containerId, parentId: template.id });
  history.applyEdit((transaction) => removeElement(transaction, child.id));
  expect(store.listChildIds(id)).toEqual([]);
});

test('an edit of a nested prefab reaches instances of the outer prefab', () => {
  const { store, template, id, update, addPrefab, instantiate } = createInstance();
  const inner = addPrefab();
  instantiate(inner.containerId, { containerId: template.containerId, parentId: template.id });
  update(inner.id, { name: 'Gem' });
  expect(listDescendants(store, id).map(({ name }) => name)).toEqual(['Gem']);
});

test('a child that is reparented in the template is reparented within each instance', () => {
  const { store, history, sceneId, template, id, add, instantiate } = createInstance();
  const { containerId } = template;
  const [arm, sword] = ['Arm', 'Sword'].map((name) =>
    add({ name, containerId, parentId: template.id }),
  );
  const rootIds = [id, instantiate(containerId, { containerId: sceneId }).id];
  history.applyEdit((transaction) =>
    moveElements(transaction, [sword.id], { parentId: arm.id, nextSiblingId: null }),
  );
  const listNamesInArm = (rootId) =>
    listDescendants(store, store.listChildIds(rootId)[0]).map(({ name }) => name);
  expect(rootIds.map(listNamesInArm)).toEqual([['Sword'], ['Sword']]);
});

test('rotating the template root rotates an instance where it is', () => {
  const { template, id, update, getInstance } = createInstance();
  const [pos, rot] = [
    { x: 4, y: 0, z: 0 },
    { x: 0, y: 0, z: 90 },
  ];
  update(id, { transform: { pos } });
  update(template.id, { transform: { rot } });
  expect(getInstance().transform).toMatchObject({ pos, rot });
});
