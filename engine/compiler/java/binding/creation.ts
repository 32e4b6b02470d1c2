import type { Binder } from '../../classModel/binding/Binder';
import { abandonArguments, bindArguments } from '../../classModel/binding/callArguments';
import { emitDirectCall } from '../../classModel/binding/emitCall';
import type { Argument, Operand, Value } from '../../classModel/binding/operands';
import { createValue, ERROR_VALUE } from '../../classModel/binding/operands';
import { hasNativeBox } from '../../classModel/generation/Generator';
import { getArrayStorage } from '../../classModel/generation/representation';
import { isMemberAccessible } from '../../classModel/symbols/memberLookup';
import type { MemberReference, MethodSymbol } from '../../classModel/symbols/members';
import { listDeclaredMethods } from '../../classModel/symbols/overrides';
import type { TypeDefinition } from '../../classModel/symbols/TypeDefinition';
import { getBaseType } from '../../classModel/symbols/typeRelations';
import type { NamedType, Type } from '../../classModel/symbols/types';
import {
  constructType,
  getArrayType,
  hasCategory,
  hasRole,
  isPrimitive,
  VOID_TYPE,
} from '../../classModel/symbols/types';
import type { ExpressionSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import { CONSTRUCTOR_NAME } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import {
  callFunction,
  callLibrary,
  captureValue,
  createAssignment,
  createConstant,
  createExpressionFunction,
  createSequence,
  NULL,
  readField,
  requireNonNull,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type { JavaCreation } from '../syntax/javaNodes';
import { getLanguageType } from './boxing';
import { findLinkField, findLinkValue, listEnclosingLevels } from './enclosingInstances';
import { bindInvocation } from './invocation';
import { declareLocalClass } from './localClasses';
import type { Overload } from './overloads';
import { selectOrReport } from './overloads';
import type { PolyExpression } from './partialTypes';

/** The static methods that stand for the constructors of a natively represented class. */
const FACTORY_NAME = 'construct';

export function listConstructors(binder: Binder, type: NamedType): MemberReference<MethodSymbol>[] {
  if (hasNativeBox(type)) return listDeclaredMethods(type, FACTORY_NAME);
  return listDeclaredMethods(type, CONSTRUCTOR_NAME).filter(({ member }) =>
    isMemberAccessible(binder.context, member),
  );
}

/** Sets the hidden field that `definition` declares, if it has one. */
function linkInstance(
  binder: Binder,
  object: Expression,
  definition: TypeDefinition,
  span: Span,
  findLink: () => Expression | null,
): Expression[] {
  const field = findLinkField(definition);
  return field
    ? [
        createAssignment(
          readField(object, field),
          findLink() ?? binder.fail(span, 'instanceRequired', { name: definition.name }).code,
        ),
      ]
    : [];
}

function runConstructor(
  binder: Binder,
  { member, owner }: MemberReference<MethodSymbol>,
  object: Expression,
  values: Expression[],
): Expression {
  return emitDirectCall(
    binder,
    { member, owner, typeArguments: [] },
    member.isStatic ? values : [object, ...values],
  );
}

function nameEnumConstant(
  binder: Binder,
  object: Expression,
  { name, ordinal }: NonNullable<JavaCreation['enumConstant']>,
): Expression[] {
  return [name, ordinal].map((value, index) =>
    createAssignment(
      readField(
        object,
        getLanguageType(binder.compilation, 'Enum').definition.members.fields[index].member,
      ),
      createConstant(value),
    ),
  );
}

type CreationOptions = Pick<JavaCreation, 'isDiamond' | 'body' | 'enumConstant'> & {
  outer?: Value;
};

function emitCreation(
  binder: Binder,
  overload: Overload,
  values: Expression[],
  type: NamedType,
  span: Span,
  { outer, body, enumConstant }: CreationOptions,
): Value {
  const anonymous =
    body &&
    declareLocalClass(binder, {
      ...body,
      baseTypes: [{ kind: 'resolved', type, start: body.start, end: body.start }],
    });
  const createdType = anonymous?.definition.selfType ?? type;
  const allocation: Expression = {
    kind: 'newObject',
    class: binder.generator.getClass(createdType),
  };
  if (!anonymous && !enumConstant && !findLinkField(type.definition))
    return createValue(type, runConstructor(binder, overload, allocation, values));
  const effects: Expression[] = [];
  const object = captureValue(allocation, effects);
  effects.push(
    ...(enumConstant ? nameEnumConstant(binder, object, enumConstant) : []),
    ...(anonymous
      ? linkInstance(binder, object, anonymous.definition, span, () => anonymous.environment)
      : []),
    ...linkInstance(binder, object, type.definition, span, () =>
      outer
        ? requireNonNull(outer.code)
        : findLinkValue(binder, type.definition, listEnclosingLevels(binder)),
    ),
    runConstructor(binder, overload, object, values),
    ...(anonymous
      ? [runConstructor(binder, listConstructors(binder, createdType)[0], object, [])]
      : []),
  );
  return createValue(createdType, createSequence(effects, object));
}

/** With a diamond, the class's own type arguments are inferred. */
export function createInstance(
  binder: Binder,
  type: NamedType,
  callArguments: readonly Argument[],
  span: Span,
  options: CreationOptions,
): Value | PolyExpression {
  const { definition } = type;
  const inferred = options.isDiamond ? definition.ownTypeParameters : [];
  const constructed = constructType(definition, [
    ...type.typeArguments.slice(0, type.typeArguments.length - inferred.length),
    ...inferred,
  ]);
  const constructors = listConstructors(
    binder,
    hasCategory(type, 'interface') ? binder.getRole('object') : constructed,
  );
  if (constructors.length === 0)
    return binder.fail(span, 'inaccessibleMember', { name: definition.name });
  const overload = selectOrReport(
    binder,
    { ...span, text: definition.name },
    constructors,
    callArguments,
    inferred,
  );
  if (!overload) return ERROR_VALUE;
  return bindInvocation(binder, {
    overload,
    callArguments,
    explicitTypes: [],
    resultType: inferred.length > 0 ? definition.selfType : type,
    span,
    emit: (values, resultType) =>
      emitCreation(
        binder,
        overload,
        values,
        inferred.length > 0 ? (resultType as NamedType) : type,
        span,
        options,
      ),
  });
}

export function bindCreation(binder: Binder, syntax: JavaCreation): Operand {
  const { start, end, name, typeArguments } = syntax.type;
  const outer = syntax.outer && binder.bindValue(syntax.outer);
  const qualifiedType =
    outer?.type.kind === 'named' &&
    binder.resolver.findNestedType(
      outer.type,
      name,
      typeArguments.map((argument) => binder.resolveType(argument)),
    );
  const type = qualifiedType || binder.resolveType(syntax.type);
  const callArguments = bindArguments(binder, syntax.arguments);
  const isCreatable =
    type.kind === 'named' &&
    (syntax.enumConstant ||
      (!type.definition.modifiers.has('enum') && (syntax.body || !type.definition.isAbstract)));
  if (!isCreatable || isPrimitive(type)) {
    abandonArguments(callArguments);
    return type.kind === 'error'
      ? ERROR_VALUE
      : binder.fail(syntax, 'cannotInstantiate', { type: binder.formatType(type) });
  }
  binder.compilation.observer.visitCall?.(
    binder.context,
    { ...syntax, start: end },
    listConstructors(binder, type),
    false,
  );
  return createInstance(binder, type, callArguments, { start, end }, { ...syntax, outer });
}

/** The creation of an anonymous class has already run the constructor of its base class. */
export function bindConstructorChain(binder: Binder, { syntax, owner }: MethodSymbol): Expression {
  const call = syntax.constructorCall;
  const target = call?.target === 'this' ? owner.selfType : getBaseType(owner.selfType);
  const self = binder.environment.thisValue;
  if (
    !target ||
    !self ||
    owner.modifiers.has('anonymous') ||
    (hasRole(target, 'object') && !call?.arguments.length)
  )
    return NULL;
  const span = call ?? syntax.name;
  const callArguments = bindArguments(binder, call?.arguments ?? []);
  const overload = selectOrReport(
    binder,
    { start: span.start, end: span.end, text: target.definition.name },
    listConstructors(binder, target),
    callArguments,
  );
  if (!overload) return NULL;
  const link =
    call?.target === 'this'
      ? []
      : linkInstance(binder, self.code, target.definition, span, () =>
          findLinkValue(binder, target.definition, listEnclosingLevels(binder).slice(1)),
        );
  return binder.toValue(
    bindInvocation(binder, {
      overload,
      callArguments,
      explicitTypes: [],
      resultType: VOID_TYPE,
      span,
      emit: (values) =>
        createValue(
          VOID_TYPE,
          createSequence(link, runConstructor(binder, overload, self.code, values)),
        ),
    }),
    span,
  ).code;
}

/** Creates an array with one dimension per length, whose innermost elements have `elementType`. */
export function createNestedArray(
  binder: Binder,
  elementType: Type,
  [length, ...innerLengths]: Expression[],
): Value {
  const row =
    innerLengths.length > 0
      ? createNestedArray(binder, elementType, innerLengths)
      : createValue(elementType, binder.getDefaultValue(elementType));
  return createValue(getArrayType(row.type), {
    kind: 'newArray',
    storage: getArrayStorage(row.type),
    length,
    fill: row.code,
  });
}

export function bindArrayCreation(
  binder: Binder,
  elementSyntax: TypeSyntax,
  lengthSyntax: readonly ExpressionSyntax[],
): Value {
  const elementType = binder.resolveType(elementSyntax);
  if (elementType.kind === 'parameter')
    return binder.fail(elementSyntax, 'cannotInstantiate', { type: `${elementType.name}[]` });
  const lengths = lengthSyntax.map((length) =>
    binder.bindConverted(length, binder.getRole('int32')),
  );
  if (lengths.length === 1) return createNestedArray(binder, elementType, lengths);
  // Each length is evaluated once, and a temporary cannot be used by the closure that creates a row.
  const target = createExpressionFunction(lengths.length, (...parameters) =>
    createSequence(
      parameters.map((length) => callLibrary('checkArrayLength', length)),
      createNestedArray(binder, elementType, parameters).code,
    ),
  );
  return createValue(lengths.reduce(getArrayType, elementType), callFunction(target, ...lengths));
}
