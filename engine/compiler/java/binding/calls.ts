import type { Binder } from '../../classModel/binding/Binder';
import { abandonArguments, bindArguments } from '../../classModel/binding/callArguments';
import { emitCall } from '../../classModel/binding/emitCall';
import { listStaticImports } from '../../classModel/binding/memberAccess';
import type { Argument, Operand, Value } from '../../classModel/binding/operands';
import { createValue, ERROR_VALUE, isError } from '../../classModel/binding/operands';
import type { Compilation } from '../../classModel/Compilation';
import type { MethodInstance } from '../../classModel/generation/Generator';
import { isMethodReference, lookUpMembers } from '../../classModel/symbols/memberLookup';
import type { MemberReference, MemberSymbol, MethodSymbol } from '../../classModel/symbols/members';
import type { Type } from '../../classModel/symbols/types';
import { isPrimitive } from '../../classModel/symbols/types';
import type { ExpressionOf, ExpressionSyntax, Identifier } from '../../classModel/syntaxTree';
import { captureValue, createSequence } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { getFileIndex, hasConstantForm } from '../syntax/javaNodes';
import { attachArrayClass } from './arrayTypes';
import { listEnclosingLevels } from './enclosingInstances';
import { observesCheckOrder } from './exceptions';
import { castToBound } from './intersectionTypes';
import { bindInvocation } from './invocation';
import { bindQualifier, isInherited, reportMissingMember } from './names';
import { addNullMessage, describeCall } from './nullMessages';
import type { Overload } from './overloads';
import { selectOrReport } from './overloads';
import { castGenericValue, checkArrayResult, needsCast } from './uncheckedValues';
import { checkWildcardArguments } from './wildcards';

export function findMethods(
  binder: Binder,
  type: Type,
  name: string,
): MemberReference<MethodSymbol>[] {
  const isVisible = (member: MemberSymbol) =>
    member.kind === 'method' && isInherited(binder, type, member);
  return lookUpMembers(binder.compilation, type, name, isVisible).filter(isMethodReference);
}

/** A method that no class can override is called directly, which also lets it wait. */
function canBeOverridden({ userTrees }: Compilation, method: MethodSymbol): boolean {
  if (method.context.isLibrary || method.isAbstract || method.owner.category === 'interface')
    return true;
  // Local classes are declared only as bodies are bound, so subclasses are found by name.
  const classNames = new Set([method.owner.name]);
  for (const className of classNames) {
    for (const { name, methodNames } of userTrees.flatMap(
      ({ file }) => getFileIndex(file).subclasses.get(className) ?? [],
    )) {
      if (methodNames.has(method.name)) return true;
      classNames.add(name);
    }
  }
  return false;
}

function emitCallAfterArguments(
  binder: Binder,
  instance: MethodInstance,
  receiver: Value,
  values: Expression[],
): Expression {
  if (instance.member.isStatic) return emitCall(binder, instance, null, values);
  const effects: Expression[] = [];
  const [code, ...captured] = [receiver.code, ...values].map((value) =>
    captureValue(value, effects),
  );
  return createSequence(effects, emitCall(binder, instance, { ...receiver, code }, captured));
}

/** `receiver` is null after a type name and in a static context. */
export function invokeMethod(
  binder: Binder,
  name: Identifier,
  overload: Overload,
  receiver: Value | null,
  callArguments: readonly Argument[],
  explicitTypes: readonly Type[] = [],
): Operand {
  const { member } = overload;
  if (!member.isStatic && !receiver)
    return binder.fail(name, 'instanceRequired', { name: name.text });
  if (receiver?.isBase && member.isAbstract)
    return binder.fail(name, 'missingBody', { name: name.text });
  const self = receiver && {
    ...receiver,
    code: attachArrayClass(binder, castToBound(binder, receiver, overload.owner), receiver.type),
    isBase: receiver.isBase || !canBeOverridden(binder.compilation, member),
  };
  if (receiver) checkWildcardArguments(binder, receiver.type, overload, callArguments);
  const effects = member.isStatic && receiver ? [receiver.code] : [];
  return bindInvocation(binder, {
    overload,
    callArguments,
    explicitTypes,
    resultType: member.returnType,
    span: name,
    emit(values, type) {
      const instance = { ...overload, typeArguments: member.typeParameters };
      const call =
        self && !self.isThis && values.length > 0 && observesCheckOrder(binder)
          ? emitCallAfterArguments(binder, instance, self, values)
          : emitCall(binder, instance, self, values);
      checkArrayResult(binder, member, type, name);
      const result = createValue(type, createSequence(effects, call));
      return needsCast(binder, member.returnType, type) ? castGenericValue(binder, result) : result;
    },
  });
}

interface Callee {
  name: Identifier;
  methods: MemberReference<MethodSymbol>[];
  receiver: Value | null;
}

function bindSimpleCallee(binder: Binder, name: Identifier): Callee | null {
  binder.compilation.observer.visitSimpleName?.(binder.context, name, binder);
  for (const { definition, instance } of listEnclosingLevels(binder)) {
    const methods = findMethods(binder, definition.selfType, name.text);
    if (methods.length > 0) return { name, methods, receiver: instance };
  }
  const methods = [...new Set(listStaticImports(binder))]
    .flatMap((source) => findMethods(binder, source, name.text))
    .filter(({ member }) => member.isStatic);
  if (methods.length === 0) binder.fail(name, 'unknownName', { name: name.text });
  return methods.length > 0 ? { name, methods, receiver: null } : null;
}

function bindCallee(binder: Binder, syntax: ExpressionSyntax): Callee | null {
  if (syntax.kind === 'name') return bindSimpleCallee(binder, syntax.name);
  if (syntax.kind !== 'member') {
    binder.fail(syntax, 'notCallable');
    return null;
  }
  const { name } = syntax;
  const qualifier = bindQualifier(binder, syntax);
  const target =
    qualifier.kind === 'namespace' ? binder.toValue(qualifier, syntax.target) : qualifier;
  if (isError(target)) return null;
  const methods = isPrimitive(target.type) ? [] : findMethods(binder, target.type, name.text);
  if (methods.length === 0) reportMissingMember(binder, target.type, name);
  return methods.length > 0
    ? { name, methods, receiver: target.kind === 'value' ? target : null }
    : null;
}

export function bindMethodCall(binder: Binder, syntax: ExpressionOf<'call'>): Operand {
  const { observer } = binder.compilation;
  const callee = bindCallee(binder, syntax.callee);
  const callArguments = bindArguments(binder, syntax.arguments);
  if (!callee) {
    abandonArguments(callArguments);
    return ERROR_VALUE;
  }
  const { name, methods, receiver } = callee;
  observer.visitCall?.(binder.context, { ...syntax, start: syntax.callee.end }, methods, false);
  const overload = selectOrReport(binder, name, methods, callArguments);
  if (!overload) return ERROR_VALUE;
  observer.visitReference?.(binder.context, name, overload);
  const explicitTypes =
    syntax.callee.kind === 'member'
      ? syntax.callee.typeArguments.map((type) => binder.resolveType(type))
      : [];
  // The JVM evaluates the arguments first, so the check can come before them only if they do nothing.
  const checked =
    receiver &&
    syntax.callee.kind === 'member' &&
    syntax.arguments.every(({ value }) => hasConstantForm(value, true))
      ? addNullMessage(binder, receiver, syntax.callee.target, () =>
          describeCall(binder, receiver.type, overload.member),
        )
      : receiver;
  return invokeMethod(binder, name, overload, checked, callArguments, explicitTypes);
}
