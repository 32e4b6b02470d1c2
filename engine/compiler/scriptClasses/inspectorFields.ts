import type { PropertyDeclaration } from '../../catalog/propertyDeclarations';
import { formatColor } from '../../math/color';
import type { ValueType } from '../../catalog/gameplayDeclarations';
import type { ConstantValue, Place, Expression } from '../ir/nodes';
import {
  createSequence,
  createAssignment,
  NULL,
  callLibrary,
  createConstant,
  captureValue,
  callExternal,
  readElement,
} from '../ir/builders';
import { createConditional, createComparison, compareWithNull } from '../ir/operations';

/** A text field's picker. C# and Java name it in an attribute, and C++ in a type alias. */
const PICKERS = new Map(
  Object.entries<PropertyDeclaration>({
    Prefab: { type: 'prefab', default: null },
    Scene: { type: 'scene', default: null },
    Sound: { type: 'asset', assetType: 'sound', default: null },
    Image: { type: 'asset', assetType: 'image', default: null },
  }),
);

const STORED_TYPES: Partial<Record<ValueType, string>> = {
  number: 'number',
  integer: 'number',
  boolean: 'boolean',
  text: 'string',
  element: 'string',
  vector: 'vector',
  color: 'color',
};

/** What the inspector needs to know of a field, in any language. */
export interface InspectorField {
  name: string;
  valueType: ValueType | null;
  /** The members of an enumeration, and empty for any other type. */
  optionNames: string[];
}

/** Returns the type that `readScriptField` takes, or undefined if the inspector cannot show the field. */
export function findStoredType({ valueType, optionNames }: InspectorField): string | undefined {
  if (optionNames.length > 0) return 'string';
  return valueType ? STORED_TYPES[valueType] : undefined;
}

/**
 * `components` are the constants of the initializer: one value, or the arguments of a vector or a
 * color. `hasPicker` is asked for `Prefab`, `Scene`, `Sound`, `Image` and `Tag`.
 */
export function describeValueField(
  valueType: ValueType,
  components: (ConstantValue | undefined)[],
  hasPicker: (name: string) => boolean,
): PropertyDeclaration {
  const [x = 0, y = 0, z = 0, alpha = components.length > 0 ? 1 : 0] = components.map(
    (component) => (Number.isFinite(Number(component)) ? Number(component) : undefined),
  );
  switch (valueType) {
    case 'element':
      return { type: 'element', default: null };
    case 'vector':
      return { type: 'vector3', default: { x, y, z } };
    case 'color':
      return { type: 'color', default: formatColor({ r: x, g: y, b: z, a: alpha }) };
    case 'boolean':
      return { type: 'boolean', default: x !== 0 };
    case 'text':
      return (
        [...PICKERS].find(([name]) => hasPicker(name))?.[1] ?? {
          type: hasPicker('Tag') ? 'tag' : 'text',
          default: typeof components[0] === 'string' ? components[0] : '',
        }
      );
    default: {
      const isInteger = valueType === 'integer';
      return { type: 'number', default: isInteger ? Math.trunc(x) : x, isInteger };
    }
  }
}

/** The code that a language supplies for `applyStoredValue`. */
export interface FieldTarget {
  place: Place;
  /** The value of each of the field's `optionNames`. */
  optionValues: Expression[];
  /** Converts from the representation that `ValueType` lists. */
  importValue(code: Expression): Expression;
}

/** Overwrites a field with its value in `fieldValues`, if it has one. `element` owns the script. */
export function applyStoredValue(
  field: InspectorField,
  { place, optionValues, importValue }: FieldTarget,
  element: Expression,
  fieldValues: Expression,
): Expression {
  const effects: Expression[] = [];
  const assignIf = (isSet: Expression, value: Expression) =>
    createSequence(effects, createConditional(isSet, createAssignment(place, value), NULL));
  const read = callLibrary(
    'readScriptField',
    fieldValues,
    createConstant(field.name),
    createConstant(findStoredType(field) ?? null),
  );
  if (field.optionNames.length > 0) {
    const names = createArrayLiteral(field.optionNames.map(createConstant));
    const index = captureValue(callExternal(names, 'indexOf', read), effects);
    return assignIf(
      createComparison('>=', index, createConstant(0)),
      readElement(createArrayLiteral(optionValues), index),
    );
  }
  const stored = captureValue(read, effects);
  return assignIf(
    compareWithNull('!=', stored),
    importValue(
      field.valueType === 'element' ? callLibrary('findElement', stored, element) : stored,
    ),
  );
}

function createArrayLiteral(elements: Expression[]): Expression {
  return { kind: 'arrayLiteral', storage: 'any', elements };
}
