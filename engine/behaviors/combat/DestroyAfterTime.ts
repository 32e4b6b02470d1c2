import { TIME_TOLERANCE } from '../../runtime/limits';
import { getSubtreeProp, setSubtreeProp } from '../../runtime/world/EntityTree';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareDuration } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'destroyAfterTime',
  icon: 'hourglass',
  category: 'combat',
  properties: {
    duration: declareDuration(3),
    // The last part of the duration.
    fadeDuration: declareDuration(0),
  },
});

export class DestroyAfterTime extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private elapsedSeconds = 0;
  private fullOpacity: number | undefined;

  override update(deltaSeconds: number): void {
    const { entity, params } = this;
    this.elapsedSeconds += deltaSeconds;
    const remainingSeconds = params.duration - this.elapsedSeconds;
    if (remainingSeconds <= TIME_TOLERANCE) return this.world.destroyEntity(entity);
    if (remainingSeconds >= params.fadeDuration) return;
    this.fullOpacity ??= (getSubtreeProp(entity, 'opacity') as number | undefined) ?? 1;
    setSubtreeProp(entity, 'opacity', (this.fullOpacity * remainingSeconds) / params.fadeDuration);
  }
}
