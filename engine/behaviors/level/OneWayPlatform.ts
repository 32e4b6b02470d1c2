import { OTHER } from '../../catalog/gameplay/functionGroups';
import { ORIGIN } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { makeKinematic } from '../shared/locomotion';
import { declareFlag } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'oneWayPlatform',
  icon: 'arrow-up-from-line',
  category: 'level',
  dimension: '2d',
  body: { type: 'static' },
  properties: { allowDropThrough: declareFlag(true) },
  functions: { dropThrough: { parameters: [OTHER] } },
});

/** Long enough for a body to sink below the surface. */
const DROP_SECONDS = 0.25;

export class OneWayPlatform
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;

  override start(): void {
    makeKinematic(this.entity);
    this.entity.body?.updateSettings({}, true);
  }

  override resume(): void {
    this.start();
  }

  override stop(): void {
    if (!this.entity.isDestroyed) this.entity.body?.updateSettings({}, false);
  }

  dropThrough({ body }: Entity): void {
    if (!body || !this.params.allowDropThrough) return;
    body.dropThroughEndTime = this.world.elapsedSeconds + DROP_SECONDS;
    // An impulse of zero wakes a sleeping body.
    body.applyImpulse(ORIGIN);
  }
}
