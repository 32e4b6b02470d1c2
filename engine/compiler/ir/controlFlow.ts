import { listChildExpressions } from './traversal';
import type { Expression, Label, Statement, Variable } from './nodes';

/** The tracked variables that may be unassigned at a point, or null if it is unreachable. */
type FlowState = ReadonlySet<Variable> | null;

function mergeStates(first: FlowState, second: FlowState): FlowState {
  if (!first || !second || first === second) return first ?? second;
  return new Set([...first, ...second]);
}

function removeVariable(state: FlowState, variable: Variable): FlowState {
  return state?.has(variable) ? new Set([...state].filter((other) => other !== variable)) : state;
}

/** Reachability and definite assignment, as C# and Java define them. */
class FlowAnalysis {
  readonly unassignedReads: Expression[] = [];
  readonly returnStates = new Map<Statement, FlowState>();
  private readonly breakStates = new Map<Label, FlowState>();
  private readonly continueStates = new Map<Label, FlowState>();

  constructor(private readonly trackedVariables: ReadonlySet<Variable>) {}

  runStatements(statements: readonly Statement[], entry: FlowState): FlowState {
    return statements.reduce(
      (state, statement) => state && this.runStatement(statement, state),
      entry,
    );
  }

  private runStatement(node: Statement, state: FlowState): FlowState {
    switch (node.kind) {
      case 'evaluate':
        return node.expression.kind === 'throw'
          ? (this.runExpression(node.expression, state), null)
          : this.runExpression(node.expression, state);
      case 'declare':
        return this.trackedVariables.has(node.variable)
          ? mergeStates(state, new Set([node.variable]))
          : this.runExpression(node.value, state);
      case 'block':
        return mergeStates(
          this.runStatements(node.body, state),
          this.breakStates.get(node.label ?? node) ?? null,
        );
      case 'if': {
        const [whenTrue, whenFalse] = this.runCondition(node.condition, state);
        return mergeStates(
          this.runStatements(node.whenTrue, whenTrue),
          this.runStatements(node.whenFalse, whenFalse),
        );
      }
      case 'loop':
        return this.runLoop(node, state);
      case 'switch': {
        const entry = this.runExpression(node.value, state);
        const end = node.cases.reduce<FlowState>(
          (previous, { body }) => this.runStatements(body, mergeStates(previous, entry)),
          null,
        );
        return mergeStates(
          mergeStates(end, this.breakStates.get(node.label) ?? null),
          node.cases.some(({ isDefault }) => isDefault) ? null : entry,
        );
      }
      case 'break':
      case 'continue': {
        const states = node.kind === 'break' ? this.breakStates : this.continueStates;
        states.set(node.label, mergeStates(states.get(node.label) ?? null, state));
        return null;
      }
      case 'return':
        this.returnStates.set(node, node.value ? this.runExpression(node.value, state) : state);
        return null;
      case 'try': {
        const end = mergeStates(
          this.runStatements(node.body, state),
          node.handler ? this.runStatements(node.handler.body, state) : null,
        );
        const finalized = this.runStatements(node.finalizer ?? [], state);
        return end && finalized && new Set([...end].filter((variable) => finalized.has(variable)));
      }
    }
  }

  private runLoop(
    { label, condition, update, body, isPostTest }: Extract<Statement, { kind: 'loop' }>,
    entry: FlowState,
  ): FlowState {
    const runTest = (state: FlowState) =>
      condition ? this.runCondition(condition, state) : [state, null];
    const [bodyEntry, earlyExit] = isPostTest ? [entry, null] : runTest(entry);
    const bodyEnd = mergeStates(
      this.runStatements(body, bodyEntry),
      this.continueStates.get(label) ?? null,
    );
    const updated = update ? this.runExpression(update, bodyEnd) : bodyEnd;
    return mergeStates(
      isPostTest ? runTest(updated)[1] : earlyExit,
      this.breakStates.get(label) ?? null,
    );
  }

  private runCondition(
    node: Expression,
    state: FlowState,
  ): [whenTrue: FlowState, whenFalse: FlowState] {
    if (node.kind === 'constant') return node.value ? [state, null] : [null, state];
    if (node.kind === 'not')
      return this.runCondition(node.operand, state).reverse() as [FlowState, FlowState];
    if (node.kind === 'logical' && node.operator !== '??') {
      const [leftTrue, leftFalse] = this.runCondition(node.left, state);
      const [rightTrue, rightFalse] = this.runCondition(
        node.right,
        node.operator === '&&' ? leftTrue : leftFalse,
      );
      return node.operator === '&&'
        ? [rightTrue, mergeStates(leftFalse, rightFalse)]
        : [mergeStates(leftTrue, rightTrue), rightFalse];
    }
    const after = this.runExpression(node, state);
    return [after, after];
  }

  /** An assignment in either branch of an expression counts, so no valid program is refused. */
  private runExpression(node: Expression, state: FlowState): FlowState {
    if (!state?.size) return state;
    if (node.kind === 'variable' && state.has(node.variable)) {
      this.unassignedReads.push(node);
      return removeVariable(state, node.variable);
    }
    if ((node.kind === 'assign' || node.kind === 'reference') && node.target.kind === 'variable') {
      return removeVariable(
        node.kind === 'assign' ? this.runExpression(node.value, state) : state,
        node.target.variable,
      );
    }
    // A nested function may be what assigns a variable.
    if (node.kind === 'callClosure') return new Set();
    return listChildExpressions(node).reduce<FlowState>(
      (current, child) => this.runExpression(child, current),
      state,
    );
  }
}

/** Whether execution can reach the end of `statements`. */
export function canComplete(statements: readonly Statement[]): boolean {
  return new FlowAnalysis(new Set()).runStatements(statements, new Set()) !== null;
}

/**
 * Lists the ways to leave `statements` without having used one of the `references`. The exit is a
 * `return` statement, or null for the end.
 */
export function findUnassignedOutputs(
  statements: readonly Statement[],
  references: readonly Variable[],
): { exit: Statement | null; reference: Variable }[] {
  const analysis = new FlowAnalysis(new Set());
  const endState = analysis.runStatements(statements, new Set(references));
  return [...analysis.returnStates, [null, endState] as const].flatMap(([exit, state]) =>
    [...(state ?? [])].map((reference) => ({ exit, reference })),
  );
}

/** Lists the reads of `variables` that can run before an assignment. Their declarations assign nothing. */
export function findUnassignedReads(
  statements: readonly Statement[],
  variables: ReadonlySet<Variable>,
): Expression[] {
  const analysis = new FlowAnalysis(variables);
  analysis.runStatements(statements, new Set());
  return analysis.unassignedReads;
}
