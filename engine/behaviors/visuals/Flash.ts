import { TIME_TOLERANCE } from '../../runtime/limits';
import { ReusableList } from '../../runtime/ReusableList';
import type { Entity } from '../../runtime/world/Entity';
import type { BehaviorFunctions } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareDuration, declareOptions, POSITIVE } from '../shared/parameters';
import { TRIGGER_PROPERTIES, TriggeredBehavior } from '../shared/TriggeredBehavior';

const declaration = declareBehavior({
  key: 'flash',
  icon: 'zap',
  category: 'visuals',
  properties: {
    flashMode: declareOptions(['tint', 'blink']),
    color: { type: 'color', default: '#FF4D5E', visibleWhen: { flashMode: ['tint'] } },
    duration: declareDuration(0.5),
    // The length of each on and each off phase.
    interval: declareDuration(0.1, { ...POSITIVE, step: 0.01 }),
    ...TRIGGER_PROPERTIES,
  },
  functions: { play: {} },
});

export class Flash
  extends TriggeredBehavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private elapsedSeconds = Infinity;
  private isFlashing = false;
  private isHiding = false;
  private readonly tintedParts = new ReusableList<Entity>();
  /** By the index in `tintedParts`. */
  private readonly originalTints = new ReusableList<unknown>();

  play(): void {
    this.elapsedSeconds = 0;
    this.setFlashing(true);
  }

  override stop(): void {
    this.elapsedSeconds = Infinity;
    this.setFlashing(false);
  }

  override update(deltaSeconds: number): void {
    const { duration, interval } = this.params;
    this.elapsedSeconds += deltaSeconds;
    const time = this.elapsedSeconds + TIME_TOLERANCE;
    this.setFlashing(time < duration && Math.floor(time / interval) % 2 === 0);
  }

  private setFlashing(isFlashing: boolean): void {
    const { entity } = this;
    if (isFlashing === this.isFlashing) return;
    this.isFlashing = isFlashing;
    if (!isFlashing) {
      if (this.isHiding) entity.setVisible(true);
      for (let part = this.tintedParts.pop(); part; part = this.tintedParts.pop())
        part.setProp('tint', this.originalTints.pop());
    }
    this.isHiding = isFlashing && this.params.flashMode === 'blink' && entity.visible;
    if (this.isHiding) entity.setVisible(false);
    else if (isFlashing && this.params.flashMode === 'tint') this.tintSubtree(entity);
  }

  private tintSubtree(entity: Entity): void {
    this.tintedParts.push(entity);
    this.originalTints.push(entity.getProp('tint'));
    entity.setProp('tint', this.params.color);
    for (let index = 0; index < entity.children.length; index += 1)
      this.tintSubtree(entity.children[index]);
  }
}
