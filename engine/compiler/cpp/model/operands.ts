import {
  capturePlace,
  captureValue,
  createConstant,
  createReference,
  createSequence,
  dereference,
  isPlace,
  NULL,
  REFERENCE_VALUE,
  readVariable,
} from '../../ir/builders';
import type { ArrayStorage, Expression, Place, ConstantValue } from '../../ir/nodes';
import { createNumber } from '../../ir/operations';
import { listChildExpressions } from '../../ir/traversal';
import type { Type } from './types';
import { BOOL, createReferenceType, hasIdentity, setConst, LONG_DOUBLE } from './types';

/** A bound expression. `code` reads the value; for an lvalue, `getReference` derives its address. */
export interface Operand {
  /** Never a reference. */
  type: Type;
  category: 'lvalue' | 'xvalue' | 'prvalue';
  /** A prvalue of a class type gives a new object, which its consumer owns. */
  code: Expression;
  /** The field that a designated initializer names. */
  designator?: string;
  /** Set on a string literal, and on an integer literal, which can be a null pointer constant. */
  isLiteral?: boolean;
  /** Set on a field: its type without the `const` of its object. */
  declaredType?: Type;
  /** Set on an element of a `vector<bool>` or a `bitset`, which `auto` refers to instead of copying. */
  isProxy?: boolean;
  /** Set on a bit-field. */
  bitWidth?: number;
  /** Set on a `volatile` variable or field. Types do not record `volatile`. */
  isVolatile?: boolean;
}

export function createValue(type: Type, code: Expression): Operand {
  return { type: hasIdentity(type) ? type : setConst(type, false), category: 'prvalue', code };
}

export function createLvalue(type: Type, code: Expression): Operand {
  return { type, category: 'lvalue', code };
}

/** The operand for a stored or returned value of `type`. A reference to a scalar is a cell. */
export function createResult(type: Type, code: Expression): Operand {
  if (type.kind !== 'reference') return createValue(type, code);
  return {
    type: type.target,
    category: type.isRvalue ? 'xvalue' : 'lvalue',
    code: hasIdentity(type.target) ? code : dereference(code),
  };
}

/** The operand for the name of a variable or field of `type`. */
export function createVariableOperand(type: Type, storage: Expression): Operand {
  return type.kind === 'reference'
    ? { ...createResult(type, storage), category: 'lvalue' }
    : createLvalue(type, storage);
}

/** The result of `decltype` for an operand that is not a plain name. */
export function getExpressionType({ type, category }: Operand): Type {
  return category === 'prvalue' ? type : createReferenceType(type, category === 'xvalue');
}

export function createCell(value: Expression): Expression {
  return { kind: 'record', fields: [{ member: REFERENCE_VALUE, value }] };
}

/** Applies `transform` to the places that the scalar lvalue `code` can designate. */
export function mapLvalue(
  code: Expression,
  transform: (target: Expression) => Expression,
): Expression {
  if (code.kind === 'sequence')
    return createSequence(code.effects, mapLvalue(code.result, transform));
  if (code.kind === 'conditional')
    return {
      ...code,
      whenTrue: mapLvalue(code.whenTrue, transform),
      whenFalse: mapLvalue(code.whenFalse, transform),
    };
  if (code.kind !== 'assign') return transform(code);
  const effects: Expression[] = [];
  const target = capturePlace(code.target, effects);
  return createSequence([...effects, { ...code, target }], transform(target));
}

const storageByConstant = new WeakMap<Expression, Place>();

/** The operand for the name of a constant. It reads as `value`, and has one address. */
export function createNamedConstant(type: Type, value: ConstantValue): Operand {
  const code = createConstant(value);
  storageByConstant.set(code, readVariable({ storage: 'global', initialValue: value }));
  return createLvalue(type, code);
}

/** Returns the cell of a scalar lvalue. An inlined parameter gets a new one. */
export function getReference(code: Expression): Expression {
  return mapLvalue(code, (value) => {
    const target = storageByConstant.get(value) ?? value;
    return isPlace(target) &&
      !(target.kind === 'variable' && target.variable.storage === 'temporary')
      ? createReference(target)
      : createCell(target);
  });
}

/** Returns the place of a scalar lvalue, which can be read and written once `effects` have run. */
export function captureLvalue(code: Expression, effects: Expression[]): Place {
  if (isPlace(code)) return capturePlace(code, effects);
  if (code.kind !== 'sequence') return dereference(captureValue(getReference(code), effects));
  effects.push(...code.effects);
  return captureLvalue(code.result, effects);
}

/** Returns an operand that can be used repeatedly once `effects` have run. */
export function captureOperand(operand: Operand, effects: Expression[]): Operand {
  const { type, category, code } = operand;
  if (type.kind === 'list')
    return {
      ...operand,
      type: { ...type, items: type.items.map((item) => captureOperand(item, effects)) },
    };
  if (code.kind === 'constant' || (hasIdentity(type) && code.kind === 'variable')) return operand;
  return {
    ...operand,
    code:
      category === 'prvalue' || hasIdentity(type)
        ? captureValue(code, effects)
        : captureLvalue(code, effects),
  };
}

export function hasSideEffects(code: Expression): boolean {
  if (
    code.kind === 'assign' &&
    code.target.kind === 'variable' &&
    code.target.variable.storage === 'temporary'
  )
    return hasSideEffects(code.value);
  return (
    /^(assign|call|callClosure|callVirtual|callGameplay|callExternal|yield)$/.test(code.kind) ||
    listChildExpressions(code).some(hasSideEffects)
  );
}

/** The value-initialized representation of a scalar, and null for anything else. */
export function getZero(type: Type): Expression {
  if (type.kind === 'enum') return getZero(type.symbol.underlyingType);
  if (type.kind !== 'arithmetic') return NULL;
  return type.key === BOOL.key ? createConstant(false) : createNumber(0, type.numeric);
}

export function getArrayStorage(elementType: Type): ArrayStorage {
  return elementType.kind === 'arithmetic' &&
    elementType.key !== BOOL.key &&
    elementType.key !== LONG_DOUBLE.key &&
    elementType.numeric !== 'bigInteger'
    ? elementType.numeric
    : 'any';
}
