import type { Binder } from '../../classModel/binding/Binder';
import { emitCall } from '../../classModel/binding/emitCall';
import type { Value } from '../../classModel/binding/operands';
import { createValue } from '../../classModel/binding/operands';
import type { Compilation } from '../../classModel/Compilation';
import type { TypeRole } from '../../classModel/dialect';
import { hasNativeBox } from '../../classModel/generation/Generator';
import { listDeclaredMethods } from '../../classModel/symbols/overrides';
import type { NamedType, Type } from '../../classModel/symbols/types';
import { createSequence, NULL, readField, requireNonNull } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';

const BOX_NAMES = new Map<TypeRole | null, string>([
  ['boolean', 'Boolean'],
  ['int8', 'Byte'],
  ['int16', 'Short'],
  ['char', 'Character'],
  ['int32', 'Integer'],
  ['int64', 'Long'],
  ['float32', 'Float'],
  ['float64', 'Double'],
]);
const PRIMITIVE_ROLES = new Map([...BOX_NAMES].map(([role, name]) => [name, role as TypeRole]));

export function getLanguageType(compilation: Compilation, name: string): NamedType {
  return compilation.findDefinitions(`java.lang.${name}`)[0].selfType;
}

/** Returns the box of a primitive type, and any other type as it is. */
export function getBoxedType({ compilation }: Binder, type: Type): Type {
  const name = type.kind === 'named' && BOX_NAMES.get(type.definition.role);
  return name ? getLanguageType(compilation, name) : type;
}

/** Returns the primitive type of a box, and any other type as it is. */
export function getUnboxedType(binder: Binder, type: Type): Type {
  const bound = type.kind === 'parameter' ? type.bounds[0] : type;
  const role =
    bound?.kind === 'named' &&
    bound.definition.isLibrary &&
    PRIMITIVE_ROLES.get(bound.definition.name);
  return role ? binder.getRole(role) : type;
}

export function boxCode(binder: Binder, code: Expression, primitive: Type): Expression {
  const box = getBoxedType(binder, primitive) as NamedType;
  // A box is no constant, even where it is represented as one.
  if (hasNativeBox(box)) return code.kind === 'constant' ? createSequence([NULL], code) : code;
  return emitCall(binder, { ...listDeclaredMethods(box, 'valueOf')[0], typeArguments: [] }, null, [
    code,
  ]);
}

/** Returns a value that is no box as it is. */
export function unboxValue(binder: Binder, value: Value): Value {
  const primitive = getUnboxedType(binder, value.type);
  if (primitive === value.type) return value;
  const box = getBoxedType(binder, primitive) as NamedType;
  const field = box.definition.members.fields.find(({ isStatic }) => !isStatic);
  return createValue(
    primitive,
    field ? readField(value.code, field.member) : requireNonNull(value.code),
  );
}
