import { CONSTRUCTOR_NAME, type DexMethod, type FieldReference, referenceMethod } from './dexModel';
import { invokeMethod, returnVoid, setObjectField } from './instructions';

/** Defines a constructor that calls `super()` and stores each parameter in its field. */
export function defineConstructor(
  classType: string,
  superType: string,
  fields: FieldReference[],
): DexMethod {
  const self = 0;
  return {
    reference: referenceMethod(
      classType,
      CONSTRUCTOR_NAME,
      fields.map((field) => field.type),
    ),
    localCount: 0,
    statements: [
      invokeMethod('direct', referenceMethod(superType, CONSTRUCTOR_NAME), self),
      ...fields.map((field, index) => setObjectField(index + 1, self, field)),
      returnVoid(),
    ],
  };
}
