import { createVector } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareDistance, SIGNED } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'depthSort',
  icon: 'layers',
  category: 'visuals',
  dimension: '2d',
  properties: {
    // From the element's position to the point where it meets the ground.
    originOffset: declareDistance(0, SIGNED),
  },
});

/** Keeps every key above 0, so that sorted elements draw over an unsorted floor of the same layer. */
const SORT_KEY_BASE = 10_000;

const position = createVector();

function setSubtreeSortKey(entity: Entity, sortKey: number): void {
  entity.setDrawOrder(entity.layer, sortKey);
  for (let index = 0; index < entity.children.length; index += 1)
    setSubtreeSortKey(entity.children[index], sortKey);
}

export class DepthSort extends Behavior<typeof declaration> {
  static readonly declaration = declaration;

  override start(): void {
    this.updateForView();
  }

  override stop(): void {
    setSubtreeSortKey(this.entity, 0);
  }

  override updateForView(): void {
    setSubtreeSortKey(
      this.entity,
      SORT_KEY_BASE - this.entity.getPosition(position).y - this.params.originOffset,
    );
  }
}
