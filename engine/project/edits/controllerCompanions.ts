import type { BehaviorDeclaration } from '../../behaviors/behaviorDeclarations';
import { getBehaviorDefaults } from '../../behaviors/behaviorDeclarations';
import { CameraFollow } from '../../behaviors/visuals/CameraFollow';
import { DEGREES_PER_RADIAN } from '../../math/angles';
import { addVector } from '../../runtime/vectorMath';
import { listClipNames } from '../clipNames';
import { listSubtree } from '../elementTree';
import type { JsonObject, Vector3 } from '../primitives';
import { createId } from '../primitives';
import type { ProjectReader } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import type { NewElement } from './elementEdits';

const CAMERA_BEHAVIOR_KEYS = ['cameraFollow', 'orbitCamera', 'firstPersonController'];

/** The words that name each clip of `movementAnimator`, the best one first. */
const CLIP_WORDS = {
  idleClip: ['idle', 'stand', 'survey'],
  runClip: ['run', 'sprint', 'jog', 'walk', 'move', 'fly'],
  jumpClip: ['jump'],
  fallClip: ['fall'],
};

/** Of the clips with a word that starts with `word`, the shortest name wins: "Run" over "Run_Back". */
function findClipName(clipNames: string[], word: string): string | undefined {
  const pattern = new RegExp(`(^|[^a-z])${word}`, 'i');
  return clipNames
    .filter((name) => pattern.test(name.replace(/([a-z])([A-Z])/g, '$1 $2')))
    .sort((first, second) => first.length - second.length)[0];
}

/** Returns the `movementAnimator` parameters that fit the element's clips, or null if it has an animator or no clips to switch between. */
export function describeAnimator(
  reader: ProjectReader,
  element: ElementRecord,
  { isAnimated }: BehaviorDeclaration,
): JsonObject | null {
  if (!isAnimated) return null;
  const subtree = listSubtree(reader, element.id);
  const clipNames = subtree.flatMap((part) => listClipNames(reader, part));
  if (clipNames.length < 2 || hasAnyBehavior(subtree, ['movementAnimator'])) return null;
  const params: Record<string, string> = {};
  for (const [parameter, words] of Object.entries(CLIP_WORDS)) {
    const name = words.map((word) => findClipName(clipNames, word)).find(Boolean);
    if (name) params[parameter] = name;
  }
  return { idleClip: clipNames[0], ...params };
}

/** Describes a camera that follows the element. Returns null in a prefab, and in a scene that directs its own view. */
export function describeFollowCamera(
  reader: ProjectReader,
  { id, containerId, transform }: ElementRecord,
  { followCamera }: BehaviorDeclaration,
): Omit<NewElement<'camera'>, 'name'> | null {
  const { dimension } = reader.getProject();
  const params = followCamera?.[dimension];
  if (!params || !reader.findRecord('scene', containerId)) return null;
  const elements = reader.listInContainer('element', containerId);
  if (
    elements.some(({ kind }) => kind === 'camera') ||
    hasAnyBehavior(elements, CAMERA_BEHAVIOR_KEYS)
  )
    return null;
  const { declaration } = CameraFollow;
  const offset = (params.offset ?? getBehaviorDefaults(declaration, dimension).offset) as Vector3;
  const pos = addVector({ ...transform.pos }, offset);
  const pitch = -Math.atan2(offset.y, Math.hypot(offset.x, offset.z)) * DEGREES_PER_RADIAN;
  const yaw = Math.atan2(offset.x, offset.z) * DEGREES_PER_RADIAN;
  return {
    kind: 'camera',
    containerId,
    // In 2D it keeps the height of the default view.
    transform:
      dimension === '2d'
        ? { pos: { x: pos.x, y: 0, z: 0 } }
        : { pos, rot: { x: Math.round(pitch), y: Math.round(yaw), z: 0 } },
    behaviors: [
      { id: createId(), behaviorKey: declaration.key, params: { ...params, target: id } },
    ],
  };
}

function hasAnyBehavior(elements: readonly ElementRecord[], keys: string[]): boolean {
  return elements.some(({ behaviors }) =>
    behaviors.some(({ behaviorKey }) => keys.includes(behaviorKey)),
  );
}
