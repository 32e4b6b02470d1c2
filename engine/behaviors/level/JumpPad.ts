import { OTHER } from '../../catalog/gameplay/functionGroups';
import type { Vector3 } from '../../project/primitives';
import {
  addVector,
  copyVector,
  createVector,
  getDotProduct,
  getLength,
  setLength,
  UP,
} from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareTag, declareVector, SOUND_REFERENCE } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'jumpPad',
  icon: 'chevrons-up',
  category: 'level',
  body: { type: 'static' },
  properties: {
    // In the pad's own axes, so a tilted pad launches at an angle.
    launchVelocity: declareVector(0, 18, 0, 'metersPerSecond'),
    targetTag: declareTag(),
    sound: SOUND_REFERENCE,
  },
  events: { launched: [OTHER] },
});

/** A touch counts only within 60 degrees of the pad's top. */
const MIN_ALIGNMENT = 0.5;

const direction = createVector();
const velocity = createVector();

export class JumpPad extends Behavior<typeof declaration> {
  static readonly declaration = declaration;

  override onTouch(other: Entity, normal: Vector3): void {
    const { entity, params } = this;
    const isOnTop =
      getLength(normal) === 0 ||
      -getDotProduct(normal, entity.convertDirectionToWorld(copyVector(direction, UP))) >=
        MIN_ALIGNMENT;
    if (!other.body?.isDynamic() || !other.matchesTag(params.targetTag) || !isOnTop) return;
    setLength(entity.convertDirectionToWorld(copyVector(direction, params.launchVelocity)), 1);
    // Speed across the launch direction is kept, so a run-up carries on.
    other.body.getVelocity(velocity);
    other.body.setVelocity(
      addVector(
        velocity,
        direction,
        getLength(params.launchVelocity) - getDotProduct(velocity, direction),
      ),
    );
    this.world.game.playSound(params.sound);
    this.raiseEvent('launched', other);
  }
}
