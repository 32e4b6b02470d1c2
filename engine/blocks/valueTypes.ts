import type { JsonValue, Vector3 } from '../project/primitives';
import { colorSchema, vector3Schema } from '../project/primitives';
import type { VariableType } from '../project/records/variable';
import type { ExpressionType, SlotType } from './declarations/BlockDeclaration';

export const EXPRESSION_TYPE_BY_VARIABLE_TYPE: Record<VariableType, ExpressionType> = {
  number: 'number',
  text: 'text',
  bool: 'boolean',
  list: 'list',
};

/** The types whose values convert implicitly to each type. */
const SOURCE_TYPES: Record<ExpressionType | 'storable', readonly ExpressionType[]> = {
  number: ['number', 'integer', 'any'],
  integer: ['number', 'integer', 'any'],
  boolean: ['boolean', 'any'],
  text: ['text', 'number', 'integer', 'boolean', 'any'],
  any: ['text', 'number', 'integer', 'boolean', 'any'],
  vector: ['vector'],
  color: ['color'],
  element: ['element'],
  list: ['list'],
  elementList: ['elementList'],
  storable: ['text', 'number', 'integer', 'boolean', 'any', 'vector', 'color', 'element'],
};

function isPlainType(type: SlotType): type is keyof typeof SOURCE_TYPES {
  return Object.hasOwn(SOURCE_TYPES, type);
}

/** A reference or an option is text at run time. */
export function toExpressionType(type: SlotType): ExpressionType {
  if (type === 'storable') return 'any';
  return isPlainType(type) ? type : 'text';
}

/** Whether an expression of `type` can fill a slot of `slotType`. A reference can be given by name. */
export function isAssignable(type: ExpressionType, slotType: SlotType): boolean {
  if (isPlainType(slotType)) return SOURCE_TYPES[slotType].includes(type);
  return slotType !== 'option' && (type === 'text' || type === 'any');
}

export function isVector(value: unknown): value is Vector3 {
  return typeof value === 'object' && vector3Schema.safeParse(value).success;
}

/** Returns the type that a stored constant has in a slot of `slotType`, or undefined if it is no value. */
export function findConstantType(value: JsonValue, slotType: SlotType): ExpressionType | undefined {
  if (typeof value === 'number') return 'number';
  if (typeof value === 'boolean') return 'boolean';
  if (typeof value !== 'string') return isVector(value) ? 'vector' : undefined;
  if (slotType === 'element') return 'element';
  return slotType === 'color' && colorSchema.safeParse(value).success ? 'color' : 'text';
}
