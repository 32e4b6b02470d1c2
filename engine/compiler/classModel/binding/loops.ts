import type { Span } from '../../diagnostics/SourceFile';
import {
  callExternal,
  createAssignment,
  createConstant,
  createIf,
  createLocal,
  createSequence,
  declareVariable,
  evaluate,
  LENGTH,
  readField,
  readVariable,
} from '../../ir/builders';
import type { Expression, Label, Statement } from '../../ir/nodes';
import {
  compareWithNull,
  createArithmetic,
  createComparison,
  createLogical,
} from '../../ir/operations';
import { isImplicitType } from '../declarations/TypeResolver';
import { isMemberAccessible, isMethodReference, lookUpMembers } from '../symbols/memberLookup';
import type { FieldSymbol } from '../symbols/members';
import { isSubtype } from '../symbols/typeRelations';
import type { NamedType } from '../symbols/types';
import { getArrayType, hasRole } from '../symbols/types';
import type { ExpressionSyntax, StatementOf, StatementSyntax } from '../syntaxTree';
import { findSequenceElementType } from './arrays';
import { bindDeconstruction } from './assignments';
import type { Binder, JumpTarget } from './Binder';
import { callNamedMethod } from './calls';
import { convertExplicitly } from './conversions';
import { bindEffect } from './expressionStatements';
import { bindNamedMember } from './memberAccess';
import type { Value } from './operands';
import { createValue, ERROR_VALUE, isError } from './operands';

/** How a for-each loop walks its collection. */
export interface Iteration {
  setup: Statement[];
  condition?: Expression;
  update?: Expression;
  current: Value;
  /** Runs after the body, also after `continue`. */
  epilogue?: Expression;
  finalizer?: Statement[];
}

/** Binds what `break`, and in a loop `continue`, can leave. */
export function withJumpTarget<Result>(
  binder: Binder,
  target: Omit<JumpTarget, 'label'>,
  bind: (label: Label) => Result,
): Result {
  const label = {};
  binder.state.jumpTargets.push({ ...target, label });
  const result = bind(label);
  binder.state.jumpTargets.pop();
  return result;
}

/** Calls `Dispose` on `resource` unless it is null. */
export function disposeResource(binder: Binder, resource: Value, span: Span): Statement[] {
  const { dispose } = binder.dialect.iteration;
  const isDeclared = lookUpMembers(binder.compilation, resource.type, dispose).length > 0;
  const disposable = binder.convert(resource, binder.getRole('disposable'), span);
  const call = callNamedMethod(
    binder,
    isDeclared && !isError(disposable) ? resource : disposable,
    dispose,
    [],
    span,
  );
  return [
    binder.locate(createIf(compareWithNull('!=', resource.code), [evaluate(call.code)]), span),
  ];
}

function needsDisposal(binder: Binder, { type }: Value): boolean {
  if (!isSubtype(binder.compilation, type, binder.getRole('disposable')) || type.kind === 'error')
    return false;
  const method = lookUpMembers(binder.compilation, type, binder.dialect.iteration.dispose).find(
    isMethodReference,
  )?.member;
  return (
    !method ||
    method.isVirtual ||
    !Array.isArray(method.syntax.body) ||
    method.syntax.body.length > 0
  );
}

function iterateByIndex(binder: Binder, { type, code }: Value, count?: Expression): Iteration {
  const [items, index] = [createLocal(), createLocal()];
  const [readItems, readIndex] = [readVariable(items), readVariable(index)];
  return {
    setup: [declareVariable(items, code), declareVariable(index, createConstant(0))],
    condition: createComparison('<', readIndex, count ?? readField(readItems, LENGTH)),
    update: createAssignment(
      readIndex,
      createArithmetic('+', 'int32', readIndex, createConstant(1)),
    ),
    current:
      type.kind === 'array'
        ? createValue(
            type.element,
            { kind: 'element', array: readItems, index: readIndex, isUnchecked: true },
            'readOnly',
          )
        : createValue(binder.getRole('char'), callExternal(readItems, 'charCodeAt', readIndex)),
  };
}

/** Walks the list's array. A change of the list fails the check that ends each iteration. */
function iterateList(binder: Binder, { type, code }: Value, span: Span): Iteration {
  const setup: Statement[] = [];
  function declareCopy(value: Value): Value {
    const variable = createLocal();
    setup.push(declareVariable(variable, value.code));
    return createValue(value.type, readVariable(variable));
  }
  const list = declareCopy(createValue(type, code));
  const [items, size, version] = ['items', 'size', 'version'].map((name) => {
    const field = (type as NamedType).definition.members.byName.get(name)?.[0] as FieldSymbol;
    return readField(list.code, field.member);
  });
  const [count, expectedVersion] = [size, version].map((field) =>
    declareCopy(createValue(binder.getRole('int32'), field)),
  );
  const arrayType = getArrayType((type as NamedType).typeArguments[0]);
  const iteration = iterateByIndex(binder, createValue(arrayType, items), count.code);
  return {
    ...iteration,
    setup: [...setup, ...iteration.setup],
    epilogue: createLogical(
      '&&',
      createComparison('!=', version, expectedVersion.code),
      binder.callHelper('CheckListVersion', [], [list, expectedVersion], span).code,
    ),
  };
}

function iterate(binder: Binder, collection: Value, span: Span): Iteration {
  const { type } = collection;
  if (type.kind === 'array' || (hasRole(type, 'string') && findSequenceElementType(binder, type)))
    return iterateByIndex(binder, collection);
  if (hasRole(type, 'list')) return iterateList(binder, collection, span);
  return (binder.dialect.rules?.iterate ?? iterateByIterator)(binder, collection, span);
}

/** The one statement of the result's `setup` declares the iterator. */
export function iterateByIterator(binder: Binder, collection: Value, span: Span): Iteration {
  const {
    compilation,
    dialect: { iteration: names },
  } = binder;
  const { type } = collection;
  const elementType = findSequenceElementType(binder, type);
  const hasPattern =
    lookUpMembers(compilation, type, names.getIterator, (member) =>
      isMemberAccessible(binder.context, member),
    ).length > 0;
  if (!hasPattern && !elementType)
    return {
      setup: [],
      current: isError(collection)
        ? ERROR_VALUE
        : binder.fail(span, 'notEnumerable', { type: binder.formatType(type) }),
    };

  const source =
    hasPattern || !elementType
      ? collection
      : binder.convert(collection, compilation.constructRole('enumerable', [elementType]), span);
  const created = callNamedMethod(binder, source, names.getIterator, [], span);
  const variable = createLocal();
  const iterator = createValue(created.type, readVariable(variable), 'variable');
  const current = bindNamedMember(binder, iterator, names.current, span);
  return {
    setup: [declareVariable(variable, created.code)],
    condition: binder.convert(
      callNamedMethod(binder, iterator, names.advance, [], span),
      binder.getRole('boolean'),
      span,
    ).code,
    current:
      current.kind === 'methods'
        ? callNamedMethod(binder, iterator, names.current, [], span)
        : binder.toValue(current, span),
    finalizer: needsDisposal(binder, iterator)
      ? disposeResource(binder, iterator, span)
      : undefined,
  };
}

function declareLoopVariable(
  binder: Binder,
  syntax: ExpressionSyntax,
  current: Value,
): Statement[] {
  if (syntax.kind !== 'declaration') {
    const statement: StatementSyntax = {
      ...syntax,
      kind: 'custom',
      bind: () => [evaluate(bindDeconstruction(binder, syntax, current).code)],
    };
    return binder.bindStatements([statement]);
  }
  const type = isImplicitType(syntax.type) ? current.type : binder.resolveType(syntax.type);
  const { code } = binder.dialect.rules
    ? binder.convert(current, type, syntax)
    : convertExplicitly(binder, current, type, syntax);
  const isAssignable = binder.dialect.hasErasedGenerics;
  return [
    binder.locate(
      declareVariable(
        binder.declareLocal(syntax.name, type, isAssignable ? 'variable' : 'readOnly'),
        code,
      ),
      syntax,
    ),
  ];
}

function bindForEach(binder: Binder, syntax: StatementOf<'forEach'>, label: Label): Statement[] {
  const { setup, condition, update, current, epilogue, finalizer } = iterate(
    binder,
    binder.bindValue(syntax.collection),
    syntax.collection,
  );
  const body = [
    ...declareLoopVariable(binder, syntax.variable, current),
    ...binder.bindBlock(syntax.body),
  ];
  const loop = binder.locate(
    {
      kind: 'loop',
      label,
      condition,
      update: update && createSequence(epilogue ? [epilogue] : [], update),
      body,
    },
    syntax,
  );
  return [...setup, finalizer ? { kind: 'try', body: [loop], finalizer } : loop];
}

function bindFor(binder: Binder, syntax: StatementOf<'for'>, label: Label): Statement[] {
  const initializers = binder.bindStatements(syntax.initializers);
  const condition = syntax.condition ? binder.bindCondition(syntax.condition) : undefined;
  const updates = syntax.updates.map((update) => bindEffect(binder, update));
  const update =
    updates.length > 0
      ? createSequence(updates.slice(0, -1), updates[updates.length - 1])
      : undefined;
  return [
    ...initializers,
    { kind: 'loop', label, condition, update, body: binder.bindBlock(syntax.body) },
  ];
}

export function bindLoop(
  binder: Binder,
  syntax: StatementOf<'while' | 'do' | 'for' | 'forEach'>,
  name?: string,
): Statement[] {
  return binder.withScope(() =>
    withJumpTarget(binder, { isLoop: true, name }, (label): Statement[] => {
      if (syntax.kind === 'for') return bindFor(binder, syntax, label);
      if (syntax.kind === 'forEach') return bindForEach(binder, syntax, label);
      if (syntax.kind === 'while')
        return [
          {
            kind: 'loop',
            label,
            condition: binder.bindCondition(syntax.condition),
            body: binder.bindBlock(syntax.body),
          },
        ];
      return [
        {
          kind: 'loop',
          label,
          isPostTest: true,
          body: binder.bindBlock(syntax.body),
          condition: binder.bindCondition(syntax.condition),
        },
      ];
    }),
  );
}
