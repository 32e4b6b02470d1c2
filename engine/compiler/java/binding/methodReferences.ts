import type { Binder } from '../../classModel/binding/Binder';
import { canConvert } from '../../classModel/binding/conversions';
import type { Operand, TargetTyped, Value } from '../../classModel/binding/operands';
import {
  createValue,
  ERROR_VALUE,
  findOperandType,
  isError,
} from '../../classModel/binding/operands';
import { findFunctionalSignature } from '../../classModel/binding/typeInference';
import type { MemberReference, MethodSymbol } from '../../classModel/symbols/members';
import { findSupertype, isSubtype } from '../../classModel/symbols/typeRelations';
import type { NamedType, Type } from '../../classModel/symbols/types';
import { getSubstitution, substituteType } from '../../classModel/symbols/types';
import type { Identifier } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import {
  callClosure,
  createExpressionFunction,
  createLocal,
  createTemporary,
  NULL,
  readVariable,
  requireNonNull,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type { MethodReferenceSyntax } from '../syntax/javaNodes';
import { getBoxedType } from './boxing';
import { findMethods, invokeMethod } from './calls';
import { createInstance, createNestedArray, listConstructors } from './creation';
import { reportMissingMember } from './names';
import { selectOverload } from './overloads';
import { isPolyExpression, UNKNOWN_TYPE } from './partialTypes';

interface MethodReferenceOperand extends TargetTyped {
  /** Whether it can stand for some method with this many parameters. */
  acceptsArity(parameterCount: number): boolean;
}

export function isMethodReferenceOperand(operand: Operand): operand is MethodReferenceOperand {
  return 'acceptsArity' in operand;
}

/** What a reference names. */
interface Referent {
  acceptsArity(parameterCount: number): boolean;
  /** Known if the reference has no overloads and no type to infer. */
  exactParameterTypes: Type[] | null;
  /** Returns null if it does not apply to `inputs`. */
  invoke(binder: Binder, inputs: Value[]): Operand | null;
}

function takesCount({ parameters }: MethodSymbol, count: number): boolean {
  return parameters[parameters.length - 1]?.isVariadic
    ? count >= parameters.length - 1
    : count === parameters.length;
}

function tryInvoke(
  binder: Binder,
  name: Identifier,
  methods: MemberReference<MethodSymbol>[],
  receiver: Value | null,
  inputs: Value[],
): Operand | null {
  const overload = selectOverload(binder, methods, inputs);
  if (!overload || overload === 'ambiguous' || (!receiver && !overload.member.isStatic))
    return null;
  return invokeMethod(
    binder,
    name,
    overload,
    receiver,
    inputs.map((operand) => ({ operand, span: name })),
  );
}

function listExactParameters(methods: MemberReference<MethodSymbol>[]): Type[] | null {
  const [{ member, owner }] = methods;
  const isExact =
    methods.length === 1 &&
    member.typeParameters.length === 0 &&
    !member.parameters.some(({ isVariadic }) => isVariadic);
  return isExact
    ? member.parameters.map(({ type }) => substituteType(type, getSubstitution(owner)))
    : null;
}

function referToConstructor(
  binder: Binder,
  type: Type,
  isRaw: boolean,
  span: Span,
): Referent | null {
  if (type.kind === 'array') {
    return {
      acceptsArity: (count) => count === 1,
      exactParameterTypes: null,
      invoke: (nested, [length]) =>
        createNestedArray(nested, type.element, [
          nested.convert(length, nested.getRole('int32'), span).code,
        ]),
    };
  }
  const constructors =
    type.kind === 'named' && !type.definition.isAbstract ? listConstructors(binder, type) : [];
  if (type.kind !== 'named' || constructors.length === 0) return null;
  return {
    acceptsArity: (count) => constructors.some(({ member }) => takesCount(member, count)),
    exactParameterTypes: isRaw ? null : listExactParameters(constructors),
    invoke: (nested, inputs) =>
      selectOverload(nested, constructors, inputs)
        ? createInstance(
            nested,
            type,
            inputs.map((operand) => ({ operand, span })),
            span,
            { isDiamond: isRaw },
          )
        : null,
  };
}

/** `Type::method` names a static method, or an instance method whose receiver is the first input. */
function referThroughType(
  binder: Binder,
  type: Type,
  isRaw: boolean,
  name: Identifier,
): Referent | null {
  const methods = findMethods(binder, type, name.text);
  if (methods.length === 0) return null;
  const parameterTypes = listExactParameters(methods);
  function invokeOnFirst(nested: Binder, [first, ...rest]: Value[]): Operand | null {
    if (!first || !isSubtype(nested.compilation, getBoxedType(nested, first.type), type))
      return null;
    const receiver = nested.convert(first, getBoxedType(nested, first.type), name);
    const owner =
      (isRaw && findSupertype(nested.compilation, receiver.type, (type as NamedType).definition)) ||
      type;
    return tryInvoke(
      nested,
      name,
      findMethods(nested, owner, name.text).filter(({ member }) => !member.isStatic),
      receiver,
      rest,
    );
  }
  return {
    acceptsArity: (count) =>
      methods.some(({ member }) => takesCount(member, count - Number(!member.isStatic))),
    exactParameterTypes: methods[0].member.isStatic
      ? parameterTypes
      : parameterTypes && !isRaw
        ? [type, ...parameterTypes]
        : null,
    invoke: (nested, inputs) =>
      tryInvoke(nested, name, methods, null, inputs) ?? invokeOnFirst(nested, inputs),
  };
}

function referThroughValue(binder: Binder, receiver: Value, name: Identifier): Referent | null {
  const methods = findMethods(binder, receiver.type, name.text);
  if (methods.length === 0) return null;
  return {
    acceptsArity: (count) => methods.some(({ member }) => takesCount(member, count)),
    exactParameterTypes: listExactParameters(methods),
    invoke: (nested, inputs) => tryInvoke(nested, name, methods, receiver, inputs),
  };
}

/** `wrapClosure` evaluates the receiver, if there is one, where the reference is written. */
function createOperand(
  binder: Binder,
  referent: Referent,
  span: Span,
  wrapClosure: (closure: Expression) => Expression,
): MethodReferenceOperand {
  function invokeSpeculatively(parameterTypes: readonly Type[]): Operand | null {
    const nested = binder.createNested(null, {
      generator: binder.environment.dryGenerator,
      speculation: { errorCount: 0 },
    });
    return referent.acceptsArity(parameterTypes.length)
      ? referent.invoke(
          nested,
          parameterTypes.map((type) => createValue(type, createTemporary())),
        )
      : null;
  }

  function canConvertTo(type: Type): boolean {
    const signature = findFunctionalSignature(binder, type);
    const result = signature && invokeSpeculatively(signature.parameterTypes);
    return (
      !!result &&
      (signature.returnType.kind === 'void' || canConvert(binder, result, signature.returnType))
    );
  }

  function convertTo(type: Type): Value {
    const signature = findFunctionalSignature(binder, type);
    if (!signature) return ERROR_VALUE;
    if (!canConvertTo(type))
      return binder.fail(span, 'cannotConvert', { from: '::', to: binder.formatType(type) });
    const { parameterTypes, returnType } = signature;
    const target = createExpressionFunction(parameterTypes.length, (...parameters) => {
      const result =
        referent.invoke(
          binder,
          parameters.map((code, index) => createValue(parameterTypes[index], code)),
        ) ?? ERROR_VALUE;
      return (
        returnType.kind === 'void'
          ? binder.toValue(result, span)
          : binder.convert(result, returnType, span)
      ).code;
    });
    return createValue(
      type,
      binder.dialect.createFunctionalValue(
        binder,
        type as NamedType,
        wrapClosure({ kind: 'closure', target }),
      ),
    );
  }

  function inferReturnType(parameterTypes: readonly Type[]): Type | null {
    const result = invokeSpeculatively(parameterTypes);
    return (
      result &&
      (isPolyExpression(result) ? result.inferType(UNKNOWN_TYPE) : findOperandType(result))
    );
  }

  return {
    kind: 'targetTyped',
    description: '::',
    canConvertTo,
    convertTo,
    acceptsArity: referent.acceptsArity,
    lambda: {
      parameterCount: null,
      explicitParameterTypes: referent.exactParameterTypes,
      inferReturnType,
    },
  };
}

export function bindMethodReference(binder: Binder, syntax: MethodReferenceSyntax): Operand {
  const { name } = syntax;
  const operand: Operand =
    'type' in syntax.target
      ? { kind: 'type', type: binder.resolveType(syntax.target.type) }
      : binder.bindOperand(syntax.target.expression);
  const target = operand.kind === 'type' ? operand : binder.toValue(operand, syntax);
  // Completion lists the instance methods, which a type name can refer to as well.
  binder.compilation.observer.visitQualifiedName?.(
    binder.context,
    name,
    createValue(target.type, NULL),
  );
  if (isError(target)) return ERROR_VALUE;
  const { type } = target;
  if (target.kind === 'type') {
    const isRaw =
      'expression' in syntax.target &&
      type.kind === 'named' &&
      type.definition.ownTypeParameters.length > 0;
    const referent =
      name.text === 'new'
        ? referToConstructor(binder, type, isRaw, name)
        : referThroughType(binder, type, isRaw, name);
    return referent
      ? createOperand(binder, referent, syntax, (closure) => closure)
      : reportMissingMember(binder, type, name);
  }
  const receiver = createLocal();
  const referent = referThroughValue(binder, { ...target, code: readVariable(receiver) }, name);
  const bindReceiver = (closure: Expression) =>
    callClosure(
      {
        kind: 'closure',
        target: { parameters: [receiver], body: [{ kind: 'return', value: closure }] },
      },
      requireNonNull(target.code),
    );
  return referent
    ? createOperand(binder, referent, syntax, bindReceiver)
    : reportMissingMember(binder, type, name);
}
