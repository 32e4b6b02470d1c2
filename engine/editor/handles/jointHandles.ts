import { invertMatrix, transformPoint } from '../../math/matrix4';
import type { JointRecord } from '../../project/records/joint';
import { roundVector } from '../../project/worldTransform';
import type { SceneEntry, SceneIndex } from '../scene/SceneIndex';
import { getWorldPosition } from '../scene/SceneIndex';
import type { HandleSet, PointHandle } from './handleSet';

/** A distance joint has an anchor on each element, and the other types share one. */
export function findJointHandles(index: SceneIndex, joint: JointRecord): HandleSet | undefined {
  const [entryA, entryB] = index.listEntries([joint.aId, joint.bId]);
  if (!entryB) return undefined;
  const createHandle = (
    { worldMatrix }: SceneEntry,
    property: 'anchorA' | 'anchorB',
  ): PointHandle => ({
    role: 'anchor',
    position: transformPoint(worldMatrix, joint.params[property]),
    moveTo(transaction, position) {
      const anchor = roundVector(transformPoint(invertMatrix(worldMatrix), position));
      transaction.putRecord({ ...joint, params: { ...joint.params, [property]: anchor } });
    },
  });
  const handles = [
    createHandle(entryA, 'anchorA'),
    ...(joint.type === 'distance' ? [createHandle(entryB, 'anchorB')] : []),
  ];
  return {
    subject: 'joint',
    handles,
    outlines: [
      [
        getWorldPosition(entryA),
        ...handles.map(({ position }) => position),
        getWorldPosition(entryB),
      ],
    ],
  };
}
