import { createIdentityMatrix } from '../../math/matrix4';
import { updateElement } from '../../project/edits/elementEdits';
import type { Vector3 } from '../../project/primitives';
import type { HandleTarget } from '../canvasRequests';
import type { SceneEntry } from '../scene/SceneIndex';
import { getWorldPosition } from '../scene/SceneIndex';
import type { SceneEditor } from '../SceneEditor';
import { findColliderHandles } from './colliderHandles';
import type { HandleSet } from './handleSet';
import { findJointHandles } from './jointHandles';
import { createPointListHandles } from './pointListHandles';

/** Path points are offsets along the world axes from the element's position. */
function findPathHandles(
  entry: SceneEntry,
  { behaviorId, property, defaultPoints }: Extract<HandleTarget, { type: 'points' }>,
): HandleSet | undefined {
  const behavior = entry.element.behaviors.find(({ id }) => id === behaviorId);
  if (!behavior) return undefined;
  const { x, y, z } = getWorldPosition(entry);
  const storedPoints = behavior.params[property];
  const pointHandles = createPointListHandles({
    points: Array.isArray(storedPoints) ? (storedPoints as Vector3[]) : defaultPoints,
    matrix: [...createIdentityMatrix().slice(0, 12), x, y, z, 1],
    isClosed: false,
    writePoints: (transaction, points) =>
      updateElement(transaction, entry.id, {
        behaviors: [{ id: behaviorId, params: { [property]: points } }],
      }),
  });
  return { subject: 'path', ...pointHandles };
}

/** Returns the handles that the inspector asked for, unless their subject no longer exists. */
export function findHandleSet(editor: SceneEditor): HandleSet | undefined {
  const target = editor.requests.getState().handleTarget;
  if (!target || target.type === 'tiles') return undefined;
  if (target.type === 'jointAnchors') {
    const joint = editor.store.findRecord('joint', target.jointId);
    return joint && findJointHandles(editor.index, joint);
  }
  const entry = editor.index.findEntry(target.elementId);
  return (
    entry &&
    (target.type === 'points' ? findPathHandles(entry, target) : findColliderHandles(editor, entry))
  );
}
