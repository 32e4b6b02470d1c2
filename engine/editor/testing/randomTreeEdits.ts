import fc from 'fast-check';

import { moveElements } from '../../project/edits/hierarchyEdits';
import { isInSubtree } from '../../project/elementTree';
import { editArbitrary } from '../../project/testing/randomEdits';

/** Moves an element of the main scene before another, or into it. */
const moveArbitrary = fc
  .tuple(fc.nat(50), fc.nat(50), fc.boolean())
  .map(([elementIndex, targetIndex, isInside]) => (transaction) => {
    const elements = transaction
      .listInContainer('element', transaction.getProject().mainSceneId)
      .filter(({ templateElementId }) => templateElementId === null);
    const element = elements[elementIndex % elements.length];
    const target = elements[targetIndex % elements.length];
    if (!element || isInSubtree(transaction, target, element.id)) return;
    const position = isInside
      ? { parentId: target.id, nextSiblingId: null }
      : { parentId: target.parentId, nextSiblingId: target.id };
    moveElements(transaction, [element.id], position);
  });

/** Generates edits that each make several changes, of which many move elements in the tree. */
export const treeEditListArbitrary = fc.array(
  fc
    .array(fc.oneof({ arbitrary: editArbitrary, weight: 3 }, moveArbitrary), { maxLength: 4 })
    .map((edits) => (transaction) => edits.forEach((edit) => edit(transaction))),
  { minLength: 10, maxLength: 40, size: 'max' },
);
