import type { Span } from '../../diagnostics/SourceFile';
import { callClosure, captureValue, createSequence } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { isMemberAccessible, lookUpMembers } from '../symbols/memberLookup';
import type { MemberReference, MethodSymbol } from '../symbols/members';
import { listDeclaredMethods } from '../symbols/overrides';
import type { Type } from '../symbols/types';
import { hasCategory, substituteType } from '../symbols/types';
import type { ExpressionOf } from '../syntaxTree';
import { INDEXER_NAME } from '../syntaxTree';
import type { Binder } from './Binder';
import {
  abandonArguments,
  bindArguments,
  emitArguments,
  reportResolutionFailure,
  resolveOrReport,
} from './callArguments';
import { emitCall } from './emitCall';
import {
  bindMemberAccess,
  bindNamedMember,
  bindSimpleName,
  listExtensionMethods,
} from './memberAccess';
import type { Argument, MethodGroup, Operand, Value } from './operands';
import { createValue, ERROR_VALUE, isError } from './operands';
import type { Candidate, Resolution } from './overloadResolution';
import { resolveOverload } from './overloadResolution';

export interface GroupResolution {
  resolution: Resolution;
  /** With the receiver first, if the method is an extension. */
  callArguments: readonly Argument[];
}

/** Tries the methods of the group, then the creator's extension methods, then the library's. */
export function resolveGroupCall(
  binder: Binder,
  group: MethodGroup,
  callArguments: readonly Argument[],
): GroupResolution {
  const { receiver, hasExplicitReceiver, typeArguments, localFunction } = group;
  const usable = group.methods.filter(
    ({ member }) => localFunction || (member.isStatic ? !hasExplicitReceiver : !!receiver),
  );
  const own = {
    resolution: resolveOverload(binder, usable, callArguments, typeArguments),
    callArguments,
  };
  if (own.resolution.kind !== 'failed' || !receiver || !hasExplicitReceiver) return own;
  const extensions = listExtensionMethods(binder, group.name.text);
  const extended = [{ operand: receiver, span: group.name }, ...callArguments];
  let result: GroupResolution = own;
  for (const isLibrary of [false, true]) {
    const resolution = resolveOverload(
      binder,
      extensions.filter(({ member }) => member.context.isLibrary === isLibrary),
      extended,
      typeArguments,
    );
    if (resolution.kind !== 'failed') return { resolution, callArguments: extended };
    if (usable.length === 0 && resolution.nearest?.mismatchIndex)
      result = { resolution, callArguments: extended };
  }
  return result;
}

export function emitResolvedCall(
  binder: Binder,
  candidate: Candidate,
  callArguments: readonly Argument[],
  { receiver, localFunction }: Pick<MethodGroup, 'receiver' | 'localFunction'>,
): Value {
  const effects: Expression[] = [];
  const hasNamedArgument = callArguments.some(({ name }) => name);
  const stableReceiver =
    receiver && hasNamedArgument && !candidate.member.isStatic
      ? { ...receiver, code: captureValue(receiver.code, effects) }
      : receiver;
  const values = emitArguments(binder, candidate, callArguments, effects);
  const call = localFunction
    ? callClosure(
        localFunction.getClosure(
          candidate.typeArguments.map((type) => binder.getConcreteType(type)),
        ),
        ...values,
      )
    : emitCall(binder, candidate, stableReceiver, values);
  return createValue(
    substituteType(candidate.member.returnType, candidate.substitution),
    createSequence(effects, call),
  );
}

function invokeGroup(
  binder: Binder,
  group: MethodGroup,
  givenArguments: readonly Argument[],
): Value {
  const { name } = group;
  const { resolution, callArguments } = resolveGroupCall(binder, group, givenArguments);
  if (resolution.kind === 'resolved') {
    const { candidate } = resolution;
    if (!group.localFunction)
      binder.compilation.observer.visitReference?.(binder.context, name, candidate);
    if (group.receiver?.isBase && candidate.member.isAbstract)
      return binder.fail(name, 'missingBody', { name: name.text });
    return emitResolvedCall(binder, candidate, callArguments, group);
  }
  const unusable = resolveOverload(binder, group.methods, givenArguments, group.typeArguments);
  if (unusable.kind === 'resolved')
    return binder.fail(
      name,
      unusable.candidate.member.isStatic ? 'staticThroughInstance' : 'instanceRequired',
      { name: name.text },
    );
  reportResolutionFailure(binder, resolution, name.text, callArguments, name);
  return ERROR_VALUE;
}

function toMethodGroup(binder: Binder, callee: Operand, span: Span): Operand {
  if (callee.kind === 'methods' || isError(callee)) return callee;
  const value =
    callee.kind === 'value' || callee.kind === 'property' ? binder.toValue(callee, span) : null;
  return value && hasCategory(value.type, 'delegate')
    ? bindNamedMember(binder, value, 'Invoke', span, true)
    : binder.fail(span, 'notCallable');
}

export function bindCall(binder: Binder, syntax: ExpressionOf<'call'>): Value {
  const { callee } = syntax;
  const operand =
    callee.kind === 'name'
      ? bindSimpleName(binder, callee, true)
      : callee.kind === 'member'
        ? bindMemberAccess(binder, callee, true)
        : binder.bindOperand(callee);
  const group = toMethodGroup(binder, operand, callee);
  const callArguments = bindArguments(binder, syntax.arguments);
  if (group.kind !== 'methods') {
    abandonArguments(callArguments);
    return ERROR_VALUE;
  }
  const isExtension = group.methods.length === 0;
  binder.compilation.observer.visitCall?.(
    binder.context,
    { ...syntax, start: callee.end },
    isExtension ? listExtensionMethods(binder, group.name.text) : group.methods,
    isExtension,
  );
  return invokeGroup(binder, group, callArguments);
}

/** Calls a method that the language names, such as `Add` in a collection initializer. */
export function callNamedMethod(
  binder: Binder,
  receiver: Value,
  name: string,
  callArguments: readonly Argument[],
  span: Span,
): Value {
  const group = bindNamedMember(binder, receiver, name, span, true);
  if (group.kind === 'methods') return invokeGroup(binder, group, callArguments);
  abandonArguments(callArguments);
  return isError(group) ? ERROR_VALUE : binder.fail(span, 'notCallable');
}

export function callHelper(
  binder: Binder,
  name: string,
  typeArguments: readonly Type[],
  operands: Operand[],
  span: Span,
): Value {
  const methods = listDeclaredMethods(binder.getRole('helpers'), name);
  const group: MethodGroup = {
    kind: 'methods',
    name: { start: span.start, end: span.start, text: name },
    methods,
    receiver: null,
    hasExplicitReceiver: false,
    typeArguments,
  };
  return invokeGroup(
    binder,
    group,
    operands.map((operand) => ({ operand, span })),
  );
}

export function bindIndexer(
  binder: Binder,
  receiver: Value,
  callArguments: readonly Argument[],
  span: Span,
): Operand {
  const indexers = lookUpMembers(binder.compilation, receiver.type, INDEXER_NAME, (member) =>
    isMemberAccessible(binder.context, member),
  );
  const propertiesByAccessor = new Map(
    indexers.flatMap(({ member }) =>
      member.kind === 'property' && member.getter ? [[member.getter, member] as const] : [],
    ),
  );
  const getters = lookUpMembers(
    binder.compilation,
    receiver.type,
    `get ${INDEXER_NAME}`,
    (member) => member.kind === 'method' && propertiesByAccessor.has(member),
  );
  if (getters.length === 0)
    return binder.fail(span, 'invalidOperands', {
      operator: '[]',
      types: `'${binder.formatType(receiver.type)}'`,
    });
  const candidate = resolveOrReport(
    binder,
    getters as MemberReference<MethodSymbol>[],
    callArguments,
    '[]',
    span,
  );
  const member = candidate && propertiesByAccessor.get(candidate.member);
  if (!candidate || !member) return ERROR_VALUE;
  const setup: Expression[] = [];
  const indexes = emitArguments(binder, candidate, callArguments, setup);
  return {
    kind: 'property',
    member,
    owner: candidate.owner,
    type: substituteType(member.type, candidate.substitution),
    receiver,
    indexes,
    setup,
  };
}
