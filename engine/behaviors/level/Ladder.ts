import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { CharacterController } from '../shared/CharacterController';
import { TRIGGER_BODY } from '../shared/locomotion';
import { makeTrigger } from '../shared/makeTrigger';
import { declareFlag, declareSpeed } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'ladder',
  icon: 'rows-4',
  category: 'level',
  body: TRIGGER_BODY,
  readsContacts: true,
  properties: { climbSpeed: declareSpeed(3), centerOnGrab: declareFlag(true) },
});

/** A walking controller that overlaps it climbs with the stick, and jumps off with its button. */
export class Ladder extends Behavior<typeof declaration> {
  static readonly declaration = declaration;

  override start(): void {
    makeTrigger(this.entity);
  }

  override lateUpdate(): void {
    for (let contact = this.entity.body?.contacts.first; contact; contact = contact.next) {
      const controller = contact.other.entity.findBehavior(CharacterController);
      if (controller) controller.motor.ladder = this;
    }
  }
}
