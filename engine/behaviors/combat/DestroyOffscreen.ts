import type { Entity } from '../../runtime/world/Entity';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareDistance, declareFlag } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'destroyOffscreen',
  icon: 'monitor-x',
  category: 'combat',
  properties: { margin: declareDistance(1), requireSeenFirst: declareFlag(true) },
});

export class DestroyOffscreen extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private wasSeen = false;

  override updateForView(): void {
    if (this.isSubtreeInView(this.entity)) this.wasSeen = true;
    else if (this.wasSeen || !this.params.requireSeenFirst) this.world.destroyEntity(this.entity);
  }

  private isSubtreeInView(entity: Entity): boolean {
    if (this.world.camera.isInView(entity, this.params.margin)) return true;
    for (let index = 0; index < entity.children.length; index += 1) {
      if (this.isSubtreeInView(entity.children[index])) return true;
    }
    return false;
  }
}
