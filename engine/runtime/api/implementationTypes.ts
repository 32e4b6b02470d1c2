import type {
  FunctionGroup,
  FunctionSignature,
  FunctionSignatures,
} from '../../catalog/gameplay/functionGroups';
import type {
  ParameterDeclaration,
  ReferenceType,
  ValueType,
} from '../../catalog/gameplayDeclarations';
import type { Color } from '../../math/color';
import type { Vector3 } from '../../project/primitives';
import type { Entity } from '../world/Entity';

export type Scalar = number | boolean | string;

interface ValueByType extends Record<ReferenceType | 'text' | 'option', string> {
  number: number;
  integer: number;
  boolean: boolean;
  vector: Vector3;
  color: Color;
  element: Entity | null;
  list: Scalar[];
  elementList: Entity[];
  any: Scalar;
}

type Argument<Parameter> = Parameter extends { options: readonly (infer Option)[] }
  ? Option
  : Parameter extends { type: 'element'; isOptional?: undefined }
    ? Entity
    : Parameter extends ParameterDeclaration
      ? ValueByType[Parameter['type']]
      : never;

type Arguments<Parameters extends readonly unknown[]> = {
  -readonly [Index in keyof Parameters]: Argument<Parameters[Index]>;
};

type Implementation<Signature extends FunctionSignature> = (
  ...values: Signature extends { parameters: infer Parameters extends readonly unknown[] }
    ? Arguments<Parameters>
    : []
) => Signature extends { returns: infer Type extends ValueType } ? ValueByType[Type] : void;

/** One function for each signature, with the parameter and result types that it declares. */
export type Implementations<Signatures extends FunctionSignatures> = {
  [Key in keyof Signatures]: Implementation<Signatures[Key]>;
};

export type GroupImplementation<Group extends FunctionGroup> = Implementations<Group['functions']>;
