import { pickEntity } from '../../runtime/input/pickEntity';
import type { Pointer } from '../../runtime/input/Pointer';
import { PointerReference } from '../../runtime/input/Pointer';
import { createVector, scaleVector } from '../../runtime/vectorMath';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import {
  declareAction,
  declareFlag,
  declareNumber,
  POSITIVE,
  SOUND_REFERENCE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'tapButton',
  icon: 'mouse-pointer-click',
  category: 'touchInput',
  properties: {
    inputAction: declareAction(''),
    message: { type: 'text', default: '' },
    pressedScale: declareNumber(0.9, undefined, {
      ...POSITIVE,
      max: 2,
      step: 0.01,
      hasSlider: true,
    }),
    sound: SOUND_REFERENCE,
    vibrate: declareFlag(false),
  },
  events: { clicked: [] },
  functions: { isPressed: { returns: 'boolean' } },
});

const VIBRATION_SECONDS = 0.02;
const scale = createVector();

export class TapButton
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly pointer = new PointerReference();
  private appliedScale = 1;

  override onPress(pointer: Pointer): void {
    const { game } = this.world;
    if (this.pointer.current) return;
    this.setPointer(pointer);
    game.playSound(this.params.sound);
    if (this.params.vibrate) game.host.vibrate(VIBRATION_SECONDS);
  }

  override onRelease(pointer: Pointer): void {
    if (pointer !== this.pointer.current) return;
    this.setPointer(null);
    if (pointer.isCanceled || pickEntity(this.world, pointer.x, pointer.y) !== this.entity) return;
    if (this.params.message) this.world.events.sendMessage(null, this.params.message);
    this.raiseEvent('clicked');
  }

  override update(): void {
    // The finger may have lifted while the entity was disabled.
    if (this.pointer.current?.isDown === false) this.setPointer(null);
  }

  override stop(): void {
    this.setPointer(null);
  }

  isPressed(): boolean {
    return this.pointer.current !== null;
  }

  private setPointer(pointer: Pointer | null): void {
    const factor = pointer ? this.params.pressedScale : 1;
    this.pointer.current = pointer;
    this.entity.setScale(scaleVector(this.entity.getScale(scale), factor / this.appliedScale));
    this.appliedScale = factor;
    this.world.game.input.setVirtualButton(this.params.inputAction, this, pointer !== null);
  }
}
