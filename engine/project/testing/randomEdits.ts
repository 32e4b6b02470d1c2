import fc from 'fast-check';

import { createSceneRecord } from '../createProject';
import { addElement, removeElement, updateElement } from '../edits/elementEdits';
import { addPrefabInstance } from '../prefabs/instances';
import { createId } from '../primitives';
import { createScriptRecord } from '../records/textFiles';

function pickItem(items, index) {
  return items[index % items.length];
}

function onElement(edit) {
  return (transaction, values) => {
    const element = pickItem(transaction.listRecords('element'), values.index);
    if (element) edit(transaction, element, values);
  };
}

function updateWith(createOverrides) {
  return onElement((transaction, element, values) =>
    updateElement(transaction, element.id, createOverrides(element, values)),
  );
}

const EDITS = {
  addScene: (transaction, { text }) => transaction.putRecord(createSceneRecord(text)),
  addRoot: (transaction, { index, text }) =>
    addElement(transaction, {
      kind: pickItem(['sprite', 'mesh', 'light', 'empty'], index),
      name: text,
      containerId: pickItem(transaction.listRecords('scene'), index).id,
    }),
  addChild: onElement((transaction, { id, containerId }, { text }) =>
    addElement(transaction, { kind: 'sprite', name: text, containerId, parentId: id }),
  ),
  addPrefab: (transaction, { text }) => {
    const id = createId();
    transaction.putRecord({ recordType: 'prefab', id, name: text });
    addElement(transaction, { kind: 'sprite', name: text, containerId: id });
  },
  addInstance: (transaction, { index }) => {
    const prefab = pickItem(transaction.listRecords('prefab'), index);
    if (prefab)
      addPrefabInstance(transaction, prefab.id, {
        containerId: transaction.getProject().mainSceneId,
      });
  },
  remove: onElement((transaction, { id, parentId, containerId }) => {
    if (parentId || transaction.findRecord('scene', containerId)) removeElement(transaction, id);
  }),
  move: updateWith((_, { number }) => ({ transform: { pos: { x: number, y: 1, z: 0 } } })),
  rename: updateWith((_, { text }) => ({ name: text })),
  toggleBody: updateWith(({ body }, { index }) => ({ body: body ? null : { mass: index + 1 } })),
  addBehavior: updateWith((_, { number }) => ({
    behaviors: [{ id: createId(), behaviorKey: 'patrol', params: { speed: number } }],
  })),
  changeBehaviors: updateWith(({ behaviors }, { number }) => ({
    behaviors: behaviors.map(({ id }) => ({ id, params: { waitTime: number } })),
  })),
  removeBehavior: updateWith(({ behaviors }) => ({
    behaviors: behaviors.slice(0, 1).map(({ id }) => ({ id, isRemoved: true })),
  })),
  addVariable: onElement((transaction, { id, containerId }, { index, text }) =>
    transaction.putRecord({
      recordType: 'variable',
      id: createId(),
      scope: 'element',
      ownerId: id,
      containerId,
      name: `value${index}`,
      type: 'text',
      initial: text,
    }),
  ),
  writeScript: (transaction, { index, text }) =>
    transaction.putRecord(createScriptRecord(`scripts/File${index % 3}.cs`, text)),
};

/** Generates functions that edit any project. */
export const editArbitrary = fc
  .record({
    name: fc.constantFrom(...Object.keys(EDITS)),
    index: fc.nat(50),
    number: fc.integer({ min: -999, max: 999 }).map((value) => value / 7),
    text: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 5 }),
  })
  .map((values) =>
    Object.assign((transaction) => EDITS[values.name](transaction, values), {
      toString: () => JSON.stringify(values),
    }),
  );

export const editListArbitrary = fc.array(editArbitrary, {
  minLength: 10,
  maxLength: 60,
  size: 'max',
});

export function getRecordsById(reader) {
  return Object.fromEntries(reader.listAllRecords().map((record) => [record.id, record]));
}
