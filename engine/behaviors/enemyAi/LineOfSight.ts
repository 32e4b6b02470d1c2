import { OTHER } from '../../catalog/gameplay/functionGroups';
import { RADIANS_PER_DEGREE } from '../../math/angles';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import { createVector, getDotProduct, getLength } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { getForward, getOffsetTo } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import { isFixedSolid } from '../shared/locomotion';
import { declareAngle, declareDistance, declareTag } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'lineOfSight',
  icon: 'eye',
  category: 'enemyAi',
  properties: {
    targetTag: declareTag(PLAYER_TAG),
    range: declareDistance(8),
    fieldOfView: declareAngle(120, 360),
    // Empty means every static or kinematic solid.
    obstacleTag: declareTag(),
  },
  events: { seen: [OTHER], lost: [OTHER] },
  functions: { canSeeTarget: { returns: 'boolean' } },
});

const position = createVector();
const offset = createVector();
const forward = createVector();

export class LineOfSight
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private seenTarget: Entity | null = null;
  private readonly obstacleFilter: CastFilter = {
    source: this.entity,
    accepts: (body) =>
      !body.entity.tags.includes(this.params.targetTag) &&
      (this.params.obstacleTag
        ? body.entity.matchesTag(this.params.obstacleTag)
        : isFixedSolid(body)),
  };

  override lateUpdate(): void {
    const { seenTarget } = this;
    if (seenTarget && this.canSee(seenTarget)) return;
    this.seenTarget = null;
    if (seenTarget) this.raiseEvent('lost', seenTarget);
    for (let node = this.world.tags.getFirstNode(this.params.targetTag); node; node = node.next) {
      const candidate = node.item;
      if (!this.canSee(candidate)) continue;
      this.seenTarget = candidate;
      return this.raiseEvent('seen', candidate);
    }
  }

  canSeeTarget(): boolean {
    return this.seenTarget !== null;
  }

  private canSee(target: Entity): boolean {
    const { entity, params } = this;
    if (!target.isActive || target === entity) return false;
    const distance = getLength(getOffsetTo(entity, target, offset));
    const isInCone =
      getDotProduct(getForward(entity, forward), offset) >=
      distance * Math.cos((params.fieldOfView * RADIANS_PER_DEGREE) / 2) - 1e-9;
    return (
      distance <= params.range &&
      isInCone &&
      !this.world.physics.queries.cast(
        entity.getPosition(position),
        offset,
        distance,
        0,
        this.obstacleFilter,
      )
    );
  }
}
