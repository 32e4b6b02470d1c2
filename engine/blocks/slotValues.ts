import type { BlockArgument } from '../project/records/blocks';
import type { BlockScope } from './blockScope';
import type { SlotType } from './declarations/BlockDeclaration';
import { SELF } from './declarations/BlockDeclaration';

/** The slots whose constant is the id of a record. */
export const RECORD_TYPE_BY_SLOT_TYPE: Partial<
  Record<SlotType, 'element' | 'prefab' | 'scene' | 'variable' | 'asset'>
> = {
  element: 'element',
  prefab: 'prefab',
  scene: 'scene',
  variable: 'variable',
  sound: 'asset',
  image: 'asset',
};

/** Empty text is a value in a slot for text, and nothing in a slot for a name. */
export function isEmptyArgument(argument: BlockArgument | undefined, type: SlotType): boolean {
  if (!argument) return true;
  if ('block' in argument) return false;
  return (
    argument.value === null ||
    (argument.value === '' && type !== 'text' && type !== 'any' && type !== 'storable')
  );
}

/** Whether `value` refers to a deleted record, to an element of another scene, or to the element of a scene's script. */
export function isReferenceMissing(
  { reader, script }: BlockScope,
  type: SlotType,
  value: string,
): boolean {
  const recordType = RECORD_TYPE_BY_SLOT_TYPE[type];
  if (!recordType) return false;
  const isEvent = script.recordType === 'eventBlock';
  if (type === 'element' && value === SELF) return isEvent && script.ownerId === script.containerId;
  const record = reader.findRecord(recordType, value);
  if (record?.recordType !== 'element' || !isEvent) return !record;
  return (
    record.containerId !== script.containerId && !!reader.findRecord('scene', script.containerId)
  );
}
