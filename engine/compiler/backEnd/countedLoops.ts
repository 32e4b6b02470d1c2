import type { Expression, Statement, Variable } from '../ir/nodes';

/** Evaluating any of these has no effect. */
export interface CountedLoop {
  /** The counter and its limit, in ascending order. The loop ends at the latest when they cross. */
  low: Expression;
  high: Expression;
  /** How much closer they get in each iteration. Only if it is positive does the loop end. */
  step: Expression;
}

/**
 * Recognizes `for (; i < n && …; i += step)` and `for (; i > n && …; i -= step)` over int32, where
 * the rest of the loop does not assign `i`. `assignmentCounts` covers the whole loop, which must
 * call no closure.
 */
export function findCountedLoop(
  { update, isPostTest }: Extract<Statement, { kind: 'loop' }>,
  condition: Expression | undefined,
  assignmentCounts: ReadonlyMap<Variable, number>,
  isInvariant: (node: Expression) => boolean,
): CountedLoop | null {
  let increment = update;
  while (increment?.kind === 'sequence') increment = increment.result;
  let test = condition;
  while (test?.kind === 'logical' && test.operator === '&&') test = test.left;
  if (isPostTest || test?.kind !== 'compare' || increment?.kind !== 'assign') return null;

  const { left: counter, right: limit, operator } = test;
  const { target, value: sum } = increment;
  if (counter.kind !== 'variable' || sum.kind !== 'arithmetic' || sum.type !== 'int32') return null;
  const { variable } = counter;
  const isCounted =
    variable.storage === 'local' &&
    !variable.isAddressTaken &&
    assignmentCounts.get(variable) === 1 &&
    [target, sum.left].every((node) => node.kind === 'variable' && node.variable === variable) &&
    isInvariant(limit) &&
    (sum.right.kind === 'constant' || sum.right.kind === 'variable') &&
    isInvariant(sum.right);
  if (!isCounted) return null;

  const step = sum.right;
  const meetsLimit = operator === '!=' && step.kind === 'constant' && step.value === 1;
  if (sum.operator === '+' && (operator.startsWith('<') || meetsLimit))
    return { low: counter, high: limit, step };
  return sum.operator === '-' && operator.startsWith('>')
    ? { low: limit, high: counter, step }
    : null;
}
