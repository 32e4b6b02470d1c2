import { jointProperties } from '../../catalog/elements/joint';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import { getWorldMatrix } from '../../math/worldMatrix';
import { runAllSteps } from '../../tasks/steps';
import { listDescendants } from '../elementTree';
import { serializeProject } from '../format/serializeProject';
import { makePrefab, placePrefab, removePrefab } from '../prefabs/prefabEdits';
import { unpackInstance } from '../prefabs/unpackInstance';
import { createId } from '../primitives';
import { createTestProject } from '../testing/createTestProject';
import { copyElements, duplicateElements, pasteElements } from './clipboardEdits';
import { updateElement } from './elementEdits';
import {
  groupElements,
  moveAmongSiblings,
  moveElements,
  removeElements,
  ungroupElement,
} from './hierarchyEdits';
import { createUniqueName } from './recordNames';
import { addScene, duplicateScene, listScenes, removeScene, renameScene } from './sceneEdits';

const vector = (x, y, z = 0) => ({ x, y, z });

const withoutSlices =
  (editFunction) =>
  (...parameters) =>
    runAllSteps(editFunction(...parameters));

/** A cart whose wheel has a joint to it, follows it, and has a variable that one of its blocks sets. */
function createCartProject() {
  const project = createTestProject();
  const { store, history, sceneId, add } = project;
  const edit = (editFunction, ...parameters) =>
    history.applyEdit((transaction) => editFunction(transaction, ...parameters));
  const cart = add({ name: 'Cart', transform: { pos: vector(3, 1) } });
  const wheel = add({
    name: 'Wheel',
    parentId: cart.id,
    transform: { pos: vector(1, 0) },
    behaviors: [{ id: createId(), behaviorKey: 'follow', params: { target: cart.id } }],
  });
  const owner = { ownerId: wheel.id, containerId: sceneId };
  const variable = {
    recordType: 'variable',
    id: createId(),
    scope: 'element',
    ...owner,
    name: 'speed',
    type: 'number',
    initial: 0,
  };
  const action = {
    id: createId(),
    type: 'setVariable',
    args: { variable: { value: variable.id } },
    children: [],
  };
  const records = [
    variable,
    {
      recordType: 'eventBlock',
      id: createId(),
      ...owner,
      order: 'a0',
      type: 'start',
      args: {},
      children: [action],
    },
    {
      recordType: 'joint',
      id: createId(),
      containerId: sceneId,
      aId: cart.id,
      bId: wheel.id,
      type: 'revolute',
      params: getDefaultValues(jointProperties),
    },
  ];
  for (const record of records) edit((transaction) => transaction.putRecord(record));

  /** Expects the cart with `cartId` to own a complete set of records that refer to each other. */
  function expectSelfContainedCart(cartId) {
    const [wheelId] = store.listChildIds(cartId);
    const [ownVariable] = store.listOwnedBy('variable', wheelId);
    expect(store.getRecord('element', wheelId).behaviors[0].params.target).toBe(cartId);
    expect(store.listJointsOf(cartId)).toMatchObject([{ aId: cartId, bId: wheelId }]);
    expect(store.listOwnedBy('eventBlock', wheelId)).toMatchObject([
      { children: [{ args: { variable: { value: ownVariable.id } } }] },
    ]);
  }
  const listNames = (parentId = sceneId) =>
    store.listChildIds(parentId).map((id) => store.getRecord('element', id).name);
  return {
    ...project,
    edit,
    cart,
    wheel,
    action,
    expectSelfContainedCart,
    listNames,
    read: ({ id }) => store.getRecord('element', id),
  };
}

describe('the hierarchy', () => {
  test('reparenting below a turned and scaled parent keeps the world transform', () => {
    const { store, add, edit, wheel, read } = createCartProject();
    const parent = add({
      transform: { pos: vector(-2, 5, 1), rot: vector(20, 30, 40), scale: vector(2, 2, 2) },
    });
    const expectedMatrix = getWorldMatrix(store, wheel);
    edit(moveElements, [wheel.id], { parentId: parent.id, nextSiblingId: null });
    expect(getWorldMatrix(store, read(wheel))).toEqual(
      expectedMatrix.map((value) => expect.closeTo(value, 5)),
    );
  });

  test('moved elements land before the given sibling in their own order', () => {
    const { add, edit, cart, listNames } = createCartProject();
    const [first, , third] = ['A', 'B', 'C'].map((name) => add({ name }));
    edit(moveElements, [third.id, first.id], { parentId: null, nextSiblingId: cart.id });
    expect(listNames()).toEqual(['A', 'C', 'Cart', 'B']);
  });

  test('300 elements that move between two siblings get orders of at most 5 characters', () => {
    const { add, edit, read } = createCartProject();
    const next = add();
    const elements = Array.from({ length: 300 }, () => add());
    const ids = elements.map(({ id }) => id);
    edit(moveElements, ids, { parentId: null, nextSiblingId: next.id });
    expect(Math.max(...elements.map((element) => read(element).order.length))).toBeLessThanOrEqual(
      5,
    );
  });

  test.each([
    [-1, ['A', 'Cart', 'B']],
    [1, ['Cart', 'B', 'A']],
  ])('a step of %i among siblings swaps with the neighbour', (direction, expectedNames) => {
    const { add, edit, listNames } = createCartProject();
    const [element] = ['A', 'B'].map((name) => add({ name }));
    edit(moveAmongSiblings, element.id, direction);
    expect(listNames()).toEqual(expectedNames);
  });

  test('an element cannot move below its own descendant', () => {
    const { edit, cart, wheel } = createCartProject();
    expect(() =>
      edit(moveElements, [cart.id], { parentId: wheel.id, nextSiblingId: null }),
    ).toThrow('editor.parentCycle');
  });

  test('a parent with a scale of 0 is refused', () => {
    const { add, edit, cart } = createCartProject();
    const parent = add({ transform: { scale: vector(0, 1, 1) } });
    expect(() =>
      edit(moveElements, [cart.id], { parentId: parent.id, nextSiblingId: null }),
    ).toThrow('editor.parentScaleZero');
  });

  test('a group sits at the centre of its elements', () => {
    const { add, edit, cart, read } = createCartProject();
    const other = add({ transform: { pos: vector(5, 3) } });
    const group = edit(withoutSlices(groupElements), [cart.id, other.id], 'Group');
    expect([group, read(cart), read(other)].map(({ transform }) => transform.pos)).toEqual([
      vector(4, 2),
      vector(-1, -1),
      vector(1, 1),
    ]);
  });

  test('ungrouping restores the order and the positions', () => {
    const { add, edit, cart, read, listNames } = createCartProject();
    const [other] = ['A', 'B'].map((name) => add({ name }));
    const group = edit(withoutSlices(groupElements), [cart.id, other.id], 'Group');
    edit(withoutSlices(ungroupElement), group.id);
    expect([listNames(), read(cart).transform]).toEqual([['Cart', 'A', 'B'], cart.transform]);
  });

  test('deleting a parent whose child has a joint and is a target, then undo, redo and undo, saves the original', () => {
    const { store, history, add, edit, cart, wheel } = createCartProject();
    add({ behaviors: [{ id: createId(), behaviorKey: 'follow', params: { target: wheel.id } }] });
    const originalFiles = serializeProject(store);
    edit(withoutSlices(removeElements), [cart.id, wheel.id]);
    history.undo();
    history.redo();
    history.undo();
    expect(serializeProject(store)).toEqual(originalFiles);
  });
});

describe('copying', () => {
  test('a duplicate has its own joint, variable and blocks, which refer to the duplicate', () => {
    const { store, edit, cart, expectSelfContainedCart } = createCartProject();
    const [copyId] = edit(withoutSlices(duplicateElements), copyElements(store, [cart.id]));
    expectSelfContainedCart(copyId);
    expectSelfContainedCart(cart.id);
  });

  test('a nested block of a duplicate has a new id', () => {
    const { store, edit, wheel, action } = createCartProject();
    const [copyId] = edit(withoutSlices(duplicateElements), copyElements(store, [wheel.id]));
    expect(store.listOwnedBy('eventBlock', copyId)[0].children[0].id).not.toBe(action.id);
  });

  test('a reference to an element that was not copied is kept', () => {
    const { store, edit, cart, wheel, read } = createCartProject();
    const [id] = edit(withoutSlices(duplicateElements), copyElements(store, [wheel.id]));
    expect(read({ id }).behaviors[0].params.target).toBe(cart.id);
  });

  test('a child pastes into another scene at its world position, after the original is deleted', () => {
    const { store, edit, cart, wheel, read } = createCartProject();
    const clipboard = copyElements(store, [wheel.id]);
    edit(withoutSlices(removeElements), [cart.id]);
    const scene = edit(addScene, 'Other');
    const [id] = edit(withoutSlices(pasteElements), clipboard, scene.id);
    expect(read({ id })).toMatchObject({
      containerId: scene.id,
      parentId: null,
      transform: { pos: vector(4, 1) },
    });
  });

  test('a copied part of an instance is an ordinary element with the blocks that it shared', () => {
    const { store, sceneId, edit, cart, wheel, read } = createCartProject();
    edit(makePrefab, cart.id);
    const [id] = edit(withoutSlices(pasteElements), copyElements(store, [wheel.id]), sceneId);
    expect([read({ id }).templateElementId, store.listOwnedBy('eventBlock', id).length]).toEqual([
      null,
      1,
    ]);
  });
});

describe('prefabs', () => {
  test('the element that a prefab is made from follows edits of the prefab and stays where it is', () => {
    const { edit, cart, read } = createCartProject();
    edit(makePrefab, cart.id);
    edit(updateElement, read(cart).templateElementId, { props: { tint: '#FF0000' } });
    expect(read(cart)).toMatchObject({ props: { tint: '#FF0000' }, transform: cart.transform });
  });

  test('the template takes over the joint, variable and blocks', () => {
    const { store, sceneId, edit, cart, read, expectSelfContainedCart } = createCartProject();
    edit(makePrefab, cart.id);
    expectSelfContainedCart(read(cart).templateElementId);
    expect(store.listInContainer('joint', sceneId)).toEqual([]);
  });

  test('an unpacked instance owns what it shared', () => {
    const { sceneId, edit, cart, expectSelfContainedCart } = createCartProject();
    const instance = edit(placePrefab, edit(makePrefab, cart.id).id, { containerId: sceneId });
    edit(unpackInstance, instance.id);
    expectSelfContainedCart(instance.id);
  });

  test('unpacking leaves a nested prefab an instance', () => {
    const { edit, cart, wheel, read } = createCartProject();
    const wheelPrefab = edit(makePrefab, wheel.id);
    edit(makePrefab, cart.id);
    edit(unpackInstance, cart.id);
    expect([read(cart).prefabId, read(wheel).prefabId]).toEqual([null, wheelPrefab.id]);
  });

  test('deleting a prefab keeps its instances as ordinary elements', () => {
    const { edit, cart, expectSelfContainedCart } = createCartProject();
    edit(removePrefab, edit(makePrefab, cart.id).id);
    expectSelfContainedCart(cart.id);
  });

  test('a prefab cannot be placed inside a prefab that it contains', () => {
    const { edit, cart, wheel } = createCartProject();
    const [wheelPrefab, cartPrefab] = [wheel, cart].map(({ id }) => edit(makePrefab, id));
    expect(() => edit(placePrefab, cartPrefab.id, { containerId: wheelPrefab.id })).toThrow(
      'editor.prefabCycle',
    );
  });

  test('an instance cannot be pasted into its own prefab', () => {
    const { store, edit, cart } = createCartProject();
    const prefab = edit(makePrefab, cart.id);
    expect(() =>
      edit(withoutSlices(pasteElements), copyElements(store, [cart.id]), prefab.id),
    ).toThrow('editor.prefabCycle');
  });

  test('a part cannot leave its instance', () => {
    const { edit, cart, wheel } = createCartProject();
    edit(makePrefab, cart.id);
    expect(() => edit(moveElements, [wheel.id], { parentId: null, nextSiblingId: null })).toThrow(
      'editor.prefabPart',
    );
  });

  test('the root of a template cannot be deleted', () => {
    const { edit, cart, read } = createCartProject();
    edit(makePrefab, cart.id);
    expect(() => edit(withoutSlices(removeElements), [read(cart).templateElementId])).toThrow(
      'editor.prefabRoot',
    );
  });
});

describe('scenes', () => {
  test('a duplicated scene refers to its own records', () => {
    const { store, sceneId, edit, expectSelfContainedCart } = createCartProject();
    expectSelfContainedCart(
      listDescendants(store, edit(withoutSlices(duplicateScene), sceneId).id)[0].id,
    );
  });

  test('a duplicated scene follows its original', () => {
    const { store, sceneId, edit } = createCartProject();
    edit(addScene, 'Last');
    edit(withoutSlices(duplicateScene), sceneId);
    expect(listScenes(store).map(({ name }) => name)).toEqual(['Main', 'Main 2', 'Last']);
  });

  test('deleting the main scene makes the next one main and leaves none of its records', () => {
    const { store, sceneId, edit } = createCartProject();
    const scene = edit(addScene, 'Other');
    edit(withoutSlices(removeScene), sceneId);
    expect(store.listAllRecords()).toMatchObject([{ mainSceneId: scene.id }, scene]);
  });

  test('the last scene cannot be deleted', () => {
    const { sceneId, edit } = createCartProject();
    expect(() => edit(withoutSlices(removeScene), sceneId)).toThrow('editor.lastScene');
  });

  test('a name that differs from another scene only by case and spaces is refused', () => {
    const { edit } = createCartProject();
    expect(() => edit(renameScene, edit(addScene, 'Other').id, ' main ')).toThrow(
      'editor.nameTaken',
    );
  });

  test('a numbered name counts up past the names in use', () => {
    expect(createUniqueName('Level 1', ['Level 1', 'level 2'])).toBe('Level 3');
  });
});
