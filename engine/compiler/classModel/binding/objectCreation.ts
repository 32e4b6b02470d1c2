import type { Span } from '../../diagnostics/SourceFile';
import { callLibrary, createSequence } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { copyValue } from '../generation/representation';
import { isMemberAccessible } from '../symbols/memberLookup';
import { listDeclaredMethods } from '../symbols/overrides';
import { listClassChain } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import {
  getSubstitution,
  hasRole,
  isPrimitive,
  isValueType,
  stripNullable,
} from '../symbols/types';
import type { ExpressionOf, InitializerEntry } from '../syntaxTree';
import { CONSTRUCTOR_NAME } from '../syntaxTree';
import { assignOperand } from './assignments';
import type { Binder } from './Binder';
import { abandonArguments, bindArguments, emitArguments, resolveOrReport } from './callArguments';
import { bindIndexer, callNamedMethod } from './calls';
import { emitDirectCall, getConcreteInstance } from './emitCall';
import { bindMemberOf } from './memberAccess';
import type { Argument, Operand, Value } from './operands';
import { createTargetTyped, createValue, ERROR_VALUE, isError } from './operands';
import { captureOperand } from './operators';
import { satisfiesConstraints } from './overloadResolution';

/** Runs a constructor of `type` on `self`, or on a new object. The result is that object. */
export function callConstructor(
  binder: Binder,
  type: NamedType,
  callArguments: readonly Argument[],
  span: Span,
  self?: Expression,
): Value {
  const { definition } = type;
  const declared = listDeclaredMethods(type, CONSTRUCTOR_NAME);
  const constructors = declared.filter(
    ({ member }) => isMemberAccessible(binder.context, member) || definition.role === 'iterator',
  );
  if (constructors.length === 0 && declared.length > 0)
    return binder.fail(span, 'inaccessibleMember', { name: definition.name });
  const candidate = resolveOrReport(binder, constructors, callArguments, definition.name, span);
  if (!candidate) return ERROR_VALUE;
  const effects: Expression[] = [];
  const values = emitArguments(binder, candidate, callArguments, effects);
  const instance = getConcreteInstance(binder, candidate);
  const object: Expression = self ?? {
    kind: 'newObject',
    class: binder.generator.getClass(instance.owner),
  };
  const isDefaultStruct = isValueType(type) && candidate.member.head.modifiers.has('implicit');
  return createValue(
    type,
    createSequence(
      effects,
      isDefaultStruct ? object : emitDirectCall(binder, instance, [object, ...values]),
    ),
  );
}

export function createObject(
  binder: Binder,
  type: Type,
  callArguments: readonly Argument[],
  span: Span,
): Value {
  if (
    type.kind === 'parameter' &&
    callArguments.length === 0 &&
    (type.constraints.has('new') || isValueType(type))
  ) {
    const concreteType = binder.getConcreteType(type);
    return createValue(
      type,
      concreteType.kind === 'named'
        ? createObject(binder, concreteType, [], span).code
        : binder.getDefaultValue(type),
    );
  }
  if (type.kind !== 'named' || type.definition.isAbstract) {
    abandonArguments(callArguments);
    return type.kind === 'error'
      ? ERROR_VALUE
      : binder.fail(span, 'cannotInstantiate', { type: binder.formatType(type) });
  }
  const { definition, typeArguments } = type;
  void definition.supertypes;
  const violationIndex = typeArguments.findIndex(
    (argument, index) =>
      !satisfiesConstraints(
        binder,
        definition.typeParameters[index],
        argument,
        getSubstitution(type),
      ),
  );
  if (violationIndex >= 0)
    return binder.fail(span, 'unsatisfiedConstraint', {
      type: binder.formatType(typeArguments[violationIndex]),
      name: definition.name,
    });
  const isPlainValue = isPrimitive(type) || hasRole(type, 'nullable');
  if (isPlainValue && callArguments.length === 0)
    return createValue(type, binder.getDefaultValue(type));
  if (
    callArguments.length === 1 &&
    (definition.category === 'delegate' || hasRole(type, 'nullable'))
  )
    return binder.convert(callArguments[0].operand, type, span);
  // A type that is represented natively has factory methods in place of constructors.
  const factories = definition.isLibrary ? listDeclaredMethods(type, 'Construct') : [];
  if (factories.length === 0) return callConstructor(binder, type, callArguments, span);
  const candidate = resolveOrReport(binder, factories, callArguments, definition.name, span);
  const effects: Expression[] = [];
  const values = candidate ? emitArguments(binder, candidate, callArguments, effects) : [];
  return candidate
    ? createValue(
        type,
        createSequence(
          effects,
          emitDirectCall(binder, getConcreteInstance(binder, candidate), values),
        ),
      )
    : ERROR_VALUE;
}

function applyInitializer(
  binder: Binder,
  object: Value,
  entries: readonly InitializerEntry[],
  effects: Expression[],
): void {
  for (const entry of entries) {
    if (entry.kind === 'add') {
      effects.push(
        callNamedMethod(
          binder,
          object,
          'Add',
          bindArguments(
            binder,
            entry.values.map((value) => ({ value })),
          ),
          entry,
        ).code,
      );
      continue;
    }
    const { target, value } = entry;
    if (!Array.isArray(target))
      binder.compilation.observer.visitQualifiedName?.(binder.context, target, object);
    const member = Array.isArray(target)
      ? bindIndexer(binder, object, bindArguments(binder, target), entry)
      : bindMemberOf(binder, object, { name: target, typeArguments: [] });
    if (Array.isArray(value)) {
      applyInitializer(
        binder,
        captureOperand(binder.toValue(member, entry), effects),
        value,
        effects,
      );
      continue;
    }
    const initialized: Operand =
      member.kind === 'property' ? { ...member, isInitializing: true } : member;
    effects.push(assignOperand(binder, initialized, binder.bindOperand(value), entry, value).code);
  }
}

function initializeObject(
  binder: Binder,
  created: Value,
  entries: readonly InitializerEntry[] | null,
): Value {
  if (!entries || isError(created)) return created;
  const effects: Expression[] = [];
  const object = captureOperand({ ...created, storage: 'variable' }, effects);
  applyInitializer(binder, object, entries, effects);
  return createValue(created.type, createSequence(effects, object.code));
}

function checkRequiredMembers(binder: Binder, type: Type, syntax: ExpressionOf<'new'>): void {
  if (type.kind !== 'named' || type.definition.isLibrary || syntax.arguments.length > 0) return;
  const isSet = (name: string) =>
    syntax.initializer?.some(
      (entry) => entry.kind === 'set' && !Array.isArray(entry.target) && entry.target.text === name,
    );
  const missing = listClassChain(type)
    .flatMap(({ definition }) => definition.members.fields)
    .find((field) => field.head.modifiers.has('required') && !isSet(field.name));
  if (missing) binder.fail(syntax, 'unassignedVariable', { name: missing.name });
}

export function bindNew(binder: Binder, syntax: ExpressionOf<'new'>): Operand {
  const callArguments = bindArguments(binder, syntax.arguments);
  function create(type: Type): Value {
    if (type.kind === 'named')
      binder.compilation.observer.visitCall?.(
        binder.context,
        { ...syntax, start: syntax.type?.end ?? syntax.start },
        listDeclaredMethods(type, CONSTRUCTOR_NAME),
        false,
      );
    checkRequiredMembers(binder, type, syntax);
    return initializeObject(
      binder,
      createObject(binder, type, callArguments, syntax.type ?? syntax),
      syntax.initializer,
    );
  }
  return syntax.type
    ? create(binder.resolveType(syntax.type))
    : createTargetTyped('new()', (type) => ({ ...create(stripNullable(type)), type }));
}

export function bindWith(binder: Binder, syntax: ExpressionOf<'with'>): Value {
  const { type, code } = binder.bindValue(syntax.operand);
  if (type.kind === 'error') return ERROR_VALUE;
  const isStruct = isValueType(type) && !isPrimitive(type);
  if (type.kind !== 'named' || !(isStruct || type.definition.syntax.isRecord))
    return binder.fail(syntax, 'invalidOperands', {
      operator: 'with',
      types: `'${binder.formatType(type)}'`,
    });
  binder.generator.mutatedStructs.add(type.definition);
  const copy = isStruct
    ? copyValue(binder.generator, code, binder.getConcreteType(type))
    : callLibrary('cloneObject', code);
  return initializeObject(binder, createValue(type, copy), syntax.initializer);
}
