import { LENGTH } from '../ir/builders';
import type { Expression, Statement, Variable } from '../ir/nodes';

export interface CountedLoop {
  counter: Expression;
  /** The loop ends once the counter passes this, if not earlier. Evaluating it has no effect. */
  limit: Expression;
}

const MAX_STEP = 1024;

/**
 * Recognizes `for (; i < n && …; i += step)` over int32, where the rest of the loop assigns neither
 * `i` nor `n`. `assignmentCounts` covers the whole loop, which must call no closure.
 */
export function findCountedLoop(
  { condition, update, isPostTest }: Extract<Statement, { kind: 'loop' }>,
  assignmentCounts: ReadonlyMap<Variable, number>,
): CountedLoop | null {
  const isLocal = (node: Expression, assignmentCount: number) =>
    node.kind === 'variable' &&
    node.variable.storage === 'local' &&
    !node.variable.isAddressTaken &&
    (assignmentCounts.get(node.variable) ?? 0) === assignmentCount;

  const increment = update?.kind === 'sequence' ? update.result : update;
  let test = condition;
  while (test?.kind === 'logical' && test.operator === '&&') test = test.left;
  if (
    isPostTest ||
    test?.kind !== 'compare' ||
    (test.operator !== '<' && test.operator !== '<=') ||
    increment?.kind !== 'assign'
  )
    return null;

  const { left: counter, right: limit } = test;
  const isCounter = (node: Expression) =>
    node.kind === 'variable' && counter.kind === 'variable' && node.variable === counter.variable;
  const { value: sum } = increment;
  const step =
    sum.kind === 'arithmetic' &&
    sum.operator === '+' &&
    sum.type === 'int32' &&
    isCounter(sum.left) &&
    sum.right.kind === 'constant'
      ? Number(sum.right.value)
      : 0;
  const isFixed =
    limit.kind === 'constant' ||
    isLocal(limit, 0) ||
    (limit.kind === 'field' && limit.member === LENGTH && isLocal(limit.object, 0));
  return step > 0 &&
    step <= MAX_STEP &&
    isCounter(increment.target) &&
    isLocal(counter, 1) &&
    isFixed
    ? { counter, limit }
    : null;
}
