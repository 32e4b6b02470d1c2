import type { PropertyDeclaration, PropertySet } from './propertyDeclarations';

type KeysByType = Partial<Record<PropertyDeclaration['type'], string[]>>;

const NO_KEYS: readonly string[] = [];
const keysByPropertySet = new Map<PropertySet, KeysByType>();

function groupKeysByType({ properties }: PropertySet): KeysByType {
  const keysByType: KeysByType = {};
  for (const key in properties) (keysByType[properties[key].type] ??= []).push(key);
  return keysByType;
}

/** Lists the keys of the properties that are of `type`. `propertySet` is cached, so it must be a declaration. */
export function listPropertyKeys(
  propertySet: PropertySet,
  type: PropertyDeclaration['type'],
): readonly string[] {
  let keysByType = keysByPropertySet.get(propertySet);
  if (!keysByType) keysByPropertySet.set(propertySet, (keysByType = groupKeysByType(propertySet)));
  return keysByType[type] ?? NO_KEYS;
}
