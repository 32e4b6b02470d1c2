import type { Binder } from '../../classModel/binding/Binder';
import type { Iteration } from '../../classModel/binding/loops';
import type { FieldSymbol } from '../../classModel/symbols/members';
import type { TypeDefinition } from '../../classModel/symbols/TypeDefinition';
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
import type { Expression } from '../../ir/nodes';
import {
  compareWithNull,
  createArithmetic,
  createComparison,
  createConditional,
  createLogical,
} from '../../ir/operations';

function readNamedField({ members }: TypeDefinition, object: Expression, name: string): Expression {
  return readField(object, (members.byName.get(name)?.[0] as FieldSymbol).member);
}

/**
 * Where the iterator turns out to be that of an `ArrayList`, the loop reads its array in place of
 * calling it. After a modification it calls `next` again, which throws.
 */
export function inlineListIteration(
  binder: Binder,
  iteration: Iteration,
  iterator: Expression,
): Iteration {
  const [[iteratorClass], [listClass], [baseClass]] = [
    'ArrayIterator',
    'GrowableList',
    'AbstractList',
  ].map((name) => binder.compilation.findDefinitions(`java.util.${name}`));
  const variables = [createLocal(), createLocal(), createLocal()];
  const [list, index, expectedModCount] = variables.map(readVariable);
  const isList = compareWithNull('!=', list);
  const items = readNamedField(listClass, list, 'items');
  const isArrayIterator: Expression = {
    kind: 'isInstance',
    class: binder.generator.getClass(iteratorClass.selfType),
    operand: iterator,
  };
  const setup = ['list', 'cursor', 'expectedModCount'].map((name, position) =>
    declareVariable(
      variables[position],
      createConditional(
        isArrayIterator,
        readNamedField(iteratorClass, iterator, name),
        position === 0 ? NULL : createConstant(0),
      ),
    ),
  );
  const isUnchanged = createLogical(
    '&&',
    isList,
    createComparison('==', readNamedField(baseClass, list, 'modCount'), expectedModCount),
  );
  return {
    setup: [...iteration.setup, ...setup],
    condition: createConditional(
      isList,
      createComparison('!=', index, readField(items, LENGTH)),
      iteration.condition ?? TRUE,
    ),
    update: createAssignment(index, createArithmetic('+', 'int32', index, createConstant(1))),
    current: {
      ...iteration.current,
      code: createConditional(
        isUnchanged,
        { kind: 'element', array: items, index, isUnchecked: true },
        iteration.current.code,
      ),
    },
  };
}
