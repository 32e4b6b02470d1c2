import type { Binder } from '../../classModel/binding/Binder';
import type { Iteration } from '../../classModel/binding/loops';
import { iterateByIterator } from '../../classModel/binding/loops';
import type { Value } from '../../classModel/binding/operands';
import { createValue } from '../../classModel/binding/operands';
import { lookUpMembers } from '../../classModel/symbols/memberLookup';
import type { FieldSymbol } from '../../classModel/symbols/members';
import { derivesFrom } from '../../classModel/symbols/typeRelations';
import type { NamedType } from '../../classModel/symbols/types';
import type { Span } from '../../diagnostics/SourceFile';
import {
  createAssignment,
  createConstant,
  createLocal,
  declareVariable,
  LENGTH,
  NULL,
  readField,
  readVariable,
  TRUE,
} from '../../ir/builders';
import type { Expression, Member, Variable } from '../../ir/nodes';
import { createArithmetic, createComparison, createConditional } from '../../ir/operations';
import { castGenericValue, needsCast } from './uncheckedValues';
import { getReadableType } from './wildcards';

const RUNTIME_CLASS: Member = { externalName: 'runtimeClass' };

/**
 * Walks the array of `collection` if its class is exactly `listType`, and otherwise follows
 * `iteration`. It fails after a modification as the iterator of the list does.
 */
function inlineListIteration(
  binder: Binder,
  listType: NamedType,
  collection: Expression,
  iteration: Iteration,
  span: Span,
): Iteration {
  const variables: Variable[] = [
    { storage: 'local', isReadOnly: true },
    createLocal(),
    createLocal(),
  ];
  const [isList, index, expectedModCount] = variables.map(readVariable);
  const [items, modCount] = ['items', 'modCount'].map((name) =>
    readField(
      collection,
      (lookUpMembers(binder.compilation, listType, name)[0].member as FieldSymbol).member,
    ),
  );
  const hasListClass = createComparison('==', readField(collection, RUNTIME_CLASS), {
    kind: 'classValue',
    class: binder.generator.getClass(listType),
  });
  const item = createConditional(
    createComparison('==', modCount, expectedModCount),
    { kind: 'element', array: items, index, isUnchecked: true },
    binder.callHelper('throwConcurrentModification', [], [], span).code,
  );
  return {
    setup: [
      declareVariable(variables[0], hasListClass),
      declareVariable(variables[1], createConstant(0)),
      declareVariable(variables[2], createConditional(isList, modCount, createConstant(0))),
      ...iteration.setup.map((statement) =>
        statement.kind === 'declare'
          ? { ...statement, value: createConditional(isList, NULL, statement.value) }
          : statement,
      ),
    ],
    condition: createConditional(
      isList,
      createComparison('!=', index, readField(items, LENGTH)),
      iteration.condition ?? TRUE,
    ),
    update: createAssignment(index, createArithmetic('+', 'int32', index, createConstant(1))),
    current: {
      ...iteration.current,
      code: createConditional(isList, item, iteration.current.code),
    },
  };
}

/** Plans a for-each loop over an `Iterable`. Java never closes the iterator. */
export function iterateCollection(binder: Binder, source: Value, span: Span): Iteration {
  const variable = createLocal();
  const collection = createValue(getReadableType(binder, source.type), readVariable(variable));
  const listType = binder.compilation.findDefinitions('java.util.ArrayList')[0].selfType;
  const general = iterateByIterator(binder, collection, span);
  const canBeList =
    source.type.kind === 'named' && derivesFrom(listType.definition, source.type.definition);
  const { setup, condition, update, current } = canBeList
    ? inlineListIteration(binder, listType, collection.code, general, span)
    : general;
  const isCast = needsCast(binder, listType.typeArguments[0], current.type);
  return {
    setup: [declareVariable(variable, source.code), ...setup],
    condition,
    update,
    current: isCast ? castGenericValue(binder, current) : current,
  };
}
