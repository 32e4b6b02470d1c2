import { OTHER } from '../../catalog/gameplay/functionGroups';
import { decomposeMatrix, MATRIX_LENGTH, transformPoint } from '../../math/matrix4';
import {
  convertEulerToQuaternion,
  createQuaternion,
  multiplyQuaternions,
  rotateVector,
} from '../../math/quaternion';
import { addVector, copyVector, createVector, ORIGIN } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import { makeKinematic } from '../shared/locomotion';
import { declareFlag, declareVector, ELEMENT_REFERENCE } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'attachToElement',
  icon: 'paperclip',
  category: 'movement',
  writesPosition: true,
  properties: {
    // Without a target, it attaches to the player.
    target: ELEMENT_REFERENCE,
    // A node or bone of the target's model.
    nodeName: { type: 'text', default: '', dimension: '3d' },
    offset: declareVector(0, 1, 0, 'meters'),
    inheritRotation: declareFlag(false),
    destroyWithTarget: declareFlag(true),
  },
  functions: { attachTo: { parameters: [OTHER] } },
});

const position = createVector();
const offset = createVector();
const rotation = createQuaternion();
const nodeRotation = createQuaternion();
const nodeMatrix = new Float64Array(MATRIX_LENGTH);

export class AttachToElement
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private target: Entity | null = null;

  override start(): void {
    makeKinematic(this.entity);
    this.updateForView();
  }

  override onParameterChange(name: string): void {
    if (name === 'target') this.target = null;
  }

  /** It runs last, so that it also keeps up with a camera. */
  override updateForView(): void {
    const { entity, params, world } = this;
    const target = (this.target ??=
      params.target === null
        ? world.tags.findNearest(entity, PLAYER_TAG)
        : this.findElement(params.target));
    if (target?.isDestroyed && params.destroyWithTarget) world.destroyEntity(entity);
    if (!target || target.isDestroyed) return;
    const hasNode =
      params.nodeName !== '' &&
      world.game.host.getModelNodeMatrix?.(target, params.nodeName, nodeMatrix);
    target.convertPointToWorld(
      hasNode ? transformPoint(nodeMatrix, ORIGIN, position) : copyVector(position, ORIGIN),
    );
    copyVector(offset, params.offset);
    if (params.inheritRotation) {
      target.getWorldQuaternion(rotation);
      if (hasNode)
        multiplyQuaternions(
          rotation,
          convertEulerToQuaternion(decomposeMatrix(nodeMatrix).rot, nodeRotation),
          rotation,
        );
      rotateVector(rotation, offset, offset);
      entity.setWorldQuaternion(rotation);
    }
    entity.setPosition(addVector(position, offset));
  }

  attachTo(other: Entity): void {
    this.target = other;
  }
}
