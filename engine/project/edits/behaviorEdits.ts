import type { BehaviorDeclaration } from '../../behaviors/behaviorDeclarations';
import { findBehavior } from '../../behaviors/behaviorRegistry';
import type { ScreenControl } from '../../ui/edits/screenControls';
import { addScreenControls } from '../../ui/edits/screenControls';
import type { JsonObject } from '../primitives';
import { createId } from '../primitives';
import type { Transaction } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import { describeAnimator, describeFollowCamera } from './controllerCompanions';
import { addElement, updateElement } from './elementEdits';

/** Adds a behavior with its defaults, and returns the id of the instance. */
export function addBehavior(
  transaction: Transaction,
  elementId: string,
  behaviorKey: string,
  params: JsonObject = {},
): string {
  const id = createId();
  updateElement(transaction, elementId, { behaviors: [{ id, behaviorKey, params }] });
  return id;
}

/** A controller replaces a body that it cannot walk with. Any other behavior only adds a missing one. */
export function getBodyChange(
  { body }: ElementRecord,
  declaration: BehaviorDeclaration,
): 'add' | 'replace' | null {
  if (!declaration.body) return null;
  if (!body) return 'add';
  const needsSolidBody = !!declaration.controls && declaration.body.type === 'dynamic';
  return needsSolidBody && (body.sensor || body.type !== 'dynamic') ? 'replace' : null;
}

/** Lists the on-screen controls that a behavior with these parameters is played with. */
export function listBehaviorControls(
  { controls = [], properties }: BehaviorDeclaration,
  params: JsonObject = {},
): ScreenControl[] {
  return controls.map(({ widget, actionProperty }) => ({
    widget,
    inputAction: String(params[actionProperty] ?? properties[actionProperty].default),
  }));
}

/** Adds what a behavior needs to be playable, unless the element or its scene has it already. */
export function addBehaviorRequirements(
  transaction: Transaction,
  elementId: string,
  declaration: BehaviorDeclaration,
): void {
  const element = transaction.getRecord('element', elementId);
  if (getBodyChange(element, declaration))
    updateElement(transaction, elementId, { body: { sensor: false, ...declaration.body } });
  // Controls inside a prefab would appear once for each instance.
  if (!declaration.controls || !transaction.findRecord('scene', element.containerId)) return;
  const params = element.behaviors.find(
    ({ behaviorKey }) => behaviorKey === declaration.key,
  )?.params;
  addScreenControls(transaction, element.containerId, listBehaviorControls(declaration, params));
}

/** Gives a controller's element an animator for its clips, and a scene without a camera one that follows it. */
export function addControllerCompanions(
  transaction: Transaction,
  elementId: string,
  declaration: BehaviorDeclaration,
  cameraName: string,
): void {
  const element = transaction.getRecord('element', elementId);
  const animatorParams = describeAnimator(transaction, element, declaration);
  if (animatorParams) addBehavior(transaction, elementId, 'movementAnimator', animatorParams);
  const camera = describeFollowCamera(transaction, element, declaration);
  if (camera) addElement(transaction, { ...camera, name: cameraName });
}

/** Returns an enabled behavior of the element that writes the position as `declaration` does. */
export function findPositionConflict(
  element: ElementRecord,
  declaration: BehaviorDeclaration,
  ownInstanceId?: string,
): BehaviorDeclaration | undefined {
  if (!declaration.writesPosition) return undefined;
  return element.behaviors
    .filter(({ id, enabled }) => enabled && id !== ownInstanceId)
    .map(({ behaviorKey }) => findBehavior(behaviorKey))
    .find((other) => other?.writesPosition);
}
