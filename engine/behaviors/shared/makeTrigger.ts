import type { Entity } from '../../runtime/world/Entity';

/** Makes a region or pickup something that bodies pass through. It stays where it is. */
export function makeTrigger({ body }: Entity): void {
  body?.updateSettings({ sensor: true, type: body.isDynamic() ? 'kinematic' : body.settings.type });
}
