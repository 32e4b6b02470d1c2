import type { Binder } from '../../classModel/binding/Binder';
import { createValue } from '../../classModel/binding/operands';
import { CLOSURE_FIELD_NAME } from '../../classModel/generation/Generator';
import type { MemberReference, MethodSymbol } from '../../classModel/symbols/members';
import type { TypeDefinition } from '../../classModel/symbols/TypeDefinition';
import { listNamedSupertypes } from '../../classModel/symbols/typeRelations';
import type { NamedType, Type } from '../../classModel/symbols/types';
import { getSubstitution, substituteType } from '../../classModel/symbols/types';
import type { AttributeSyntax, FieldSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import {
  callClosure,
  callFunction,
  captureValue,
  createAssignment,
  createExpressionFunction,
  createSequence,
  readField,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { createHiddenField } from '../syntax/parseMember';
import { findJavaImplementation } from './inheritance';
import { castGenericValue, needsCast } from './uncheckedValues';

const abstractMethods = new WeakMap<TypeDefinition, MethodSymbol | null>();

function findSingleAbstractMethod(definition: TypeDefinition): MethodSymbol | null {
  const methods = listNamedSupertypes(definition.selfType)
    .flatMap((owner) => owner.definition.members.all)
    .flatMap((member) =>
      member.kind === 'method' && member.isAbstract
        ? [findJavaImplementation(definition, member).member]
        : [],
    )
    .filter(({ isAbstract, name }) => isAbstract && !OBJECT_METHOD_NAMES.has(name));
  return new Set(methods).size === 1 ? methods[0] : null;
}

/** An interface may declare these again without ceasing to be functional. */
const OBJECT_METHOD_NAMES = new Set(['equals', 'hashCode', 'toString']);

export function findFunctionalMethod(type: Type): MemberReference<MethodSymbol> | null {
  if (type.kind !== 'named' || type.definition.category !== 'interface') return null;
  if (!abstractMethods.has(type.definition))
    abstractMethods.set(type.definition, findSingleAbstractMethod(type.definition));
  const member = abstractMethods.get(type.definition);
  return member
    ? {
        member,
        owner: listNamedSupertypes(type).find(
          ({ definition }) => definition === member.owner,
        ) as NamedType,
      }
    : null;
}

/** The library function `findClosure` reads the field by its external name. */
function createClosureField(span: Span): FieldSyntax {
  const attributes: AttributeSyntax[] = [
    {
      name: 'Library',
      arguments: [{ ...span, kind: 'literal', role: 'string', value: 'closure' }],
    },
  ];
  return { ...createHiddenField(CLOSURE_FIELD_NAME, span, ['extern']), attributes };
}

/** All lambdas of one interface share a class, whose abstract method calls the closure in its field. */
function getLambdaClass({ compilation }: Binder, { definition }: NamedType): TypeDefinition {
  const key = `lambda ${definition.selfType.id}`;
  const { name } = definition.syntax;
  const lambdaClass =
    compilation.synthesizedTypes.get(key) ??
    compilation.declareType(
      {
        ...name,
        kind: 'type',
        category: 'class',
        name: { ...name, text: `${name.text}$$Lambda` },
        modifiers: new Set(),
        attributes: [],
        typeParameters: [],
        baseTypes: [{ ...name, kind: 'resolved', type: definition.selfType }],
        members: [createClosureField(name)],
      },
      definition.context,
      true,
    );
  compilation.synthesizedTypes.set(key, lambdaClass);
  return lambdaClass;
}

/** Wraps `closure` in one that casts the arguments that generic code passes, where they need it. */
function castArguments(binder: Binder, type: NamedType, closure: Expression): Expression {
  const { member, owner } = findFunctionalMethod(type) as MemberReference<MethodSymbol>;
  const types = member.parameters.map((parameter) =>
    substituteType(parameter.type, getSubstitution(owner)),
  );
  const isCast = member.parameters.map((parameter, index) =>
    needsCast(binder, parameter.type, types[index]),
  );
  if (!isCast.includes(true)) return closure;
  const wrap = createExpressionFunction(1, (wrapped) => ({
    kind: 'closure',
    target: createExpressionFunction(types.length, (...values) =>
      callClosure(
        wrapped,
        ...values.map((code, index) =>
          isCast[index] ? castGenericValue(binder, createValue(types[index], code)).code : code,
        ),
      ),
    ),
  }));
  return callFunction(wrap, closure);
}

export function createFunctionalValue(
  binder: Binder,
  type: NamedType,
  closure: Expression,
): Expression {
  const { selfType, members } = getLambdaClass(binder, type);
  const effects: Expression[] = [];
  const object = captureValue(
    { kind: 'newObject', class: binder.generator.getClass(selfType) },
    effects,
  );
  return createSequence(
    [
      ...effects,
      createAssignment(
        readField(object, members.fields[0].member),
        castArguments(binder, type, closure),
      ),
    ],
    object,
  );
}
