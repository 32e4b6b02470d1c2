import { findBehavior } from '../behaviors/behaviorRegistry';
import type { ProjectReader } from '../project/ProjectReader';
import type { Block } from '../project/records/blocks';
import type { ElementRecord } from '../project/records/element';
import { getRootBlock, listEventBlocks } from './blockScripts';
import { findConstant, listArgumentBlocks } from './blockTree';
import { SELF } from './declarations/BlockDeclaration';

export interface RequiredBody {
  type: 'static' | 'dynamic';
  sensor: boolean;
}

const MOTION_KEYS = new Set([
  'setVelocity',
  'setVelocityX',
  'setVelocityY',
  'setAngularVelocity',
  'applyForce',
  'applyImpulse',
  'applyTorque',
  'isGrounded',
]);
const COLLISION_KEYS = new Set(['collisionBegin', 'collisionEnd']);
const OVERLAP_KEYS = new Set(['overlapBegin', 'overlapEnd']);

function listEnabledBlocks(block: Block): Block[] {
  return block.isDisabled
    ? []
    : [block, ...[...listArgumentBlocks(block), ...block.children].flatMap(listEnabledBlocks)];
}

function hasBodyInGame({ kind, body, behaviors }: ElementRecord): boolean {
  return (
    !!body ||
    kind === 'tilemap' ||
    behaviors.some(({ behaviorKey, enabled }) => enabled && findBehavior(behaviorKey)?.body)
  );
}

/** Returns the body that the element lacks, and without which some of its blocks have no effect. */
export function findRequiredBody(
  reader: ProjectReader,
  element: ElementRecord,
): RequiredBody | undefined {
  if (element.kind === 'ui' || hasBodyInGame(element)) return undefined;
  const blocks = listEventBlocks(reader, element.id).map(getRootBlock).flatMap(listEnabledBlocks);
  if (
    blocks.some((block) => MOTION_KEYS.has(block.type) && findConstant(block, 'element') === SELF)
  )
    return { type: 'dynamic', sensor: false };
  if (blocks.some(({ type }) => COLLISION_KEYS.has(type))) return { type: 'static', sensor: false };
  if (blocks.some(({ type }) => OVERLAP_KEYS.has(type))) return { type: 'static', sensor: true };
  return undefined;
}
