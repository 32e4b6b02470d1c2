import type { Variable } from '../../runtime/Variable';
import { convertToNumber } from '../../runtime/Variable';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareOptions, DEFAULT_SCORE_NAME, VARIABLE_REFERENCE } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'highScore',
  icon: 'trophy',
  category: 'gameRules',
  properties: {
    scoreVariable: VARIABLE_REFERENCE,
    highScoreVariable: VARIABLE_REFERENCE,
    comparison: declareOptions(['higher', 'lower']),
  },
  events: { beaten: [] },
  functions: { submitScore: {}, getBest: { returns: 'number' } },
});

/**
 * A higher score is saved as soon as it is reached. A lower one, such as a time, is final only
 * when the scene ends or a script submits it.
 */
export class HighScore
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private comparedScore = NaN;
  private isBeaten = false;

  override start(): void {
    this.findVariable(this.params.highScoreVariable)?.assign(this.getBest());
  }

  override lateUpdate(): void {
    if (this.params.comparison === 'higher' && this.findScore()?.getNumber() !== this.comparedScore)
      this.submitScore();
  }

  override onEvent(eventKey: string): void {
    if (eventKey === 'sceneEnd' || eventKey === 'destroyed') this.submitScore();
  }

  submitScore(): void {
    const variable = this.findScore();
    if (!variable) return;
    const score = (this.comparedScore = variable.getNumber());
    const best = this.getBest();
    const isBetter =
      this.params.comparison === 'higher'
        ? score > best
        : score > 0 && (best === 0 || score < best);
    if (!isBetter) return;
    this.world.game.savedData.setValue('highScore', variable.record.id, score);
    this.start();
    if (!this.isBeaten) this.raiseEvent('beaten');
    this.isBeaten = true;
  }

  /** Returns 0 if nothing is saved. */
  getBest(): number {
    return convertToNumber(
      this.world.game.savedData.getValue('highScore', this.findScore()?.record.id ?? ''),
    );
  }

  private findScore(): Variable | undefined {
    return this.findVariable(this.params.scoreVariable ?? DEFAULT_SCORE_NAME);
  }
}
