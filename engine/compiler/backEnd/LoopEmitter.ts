import { LENGTH } from '../ir/builders';
import type { Expression, Statement, Variable } from '../ir/nodes';
import { visitExpressions } from '../ir/traversal';
import type { CostAnalysis } from './CostSummary';
import { CostSummary } from './CostSummary';
import { findCountedLoop } from './countedLoops';
import type { ExpressionEmitter } from './ExpressionEmitter';
import type { ProgramSymbols } from './ProgramSymbols';

type Loop = Extract<Statement, { kind: 'loop' }>;

/** The number of loop iterations, or of calls, between two looks at the clock. */
export const POLL_INTERVAL = 1024;

/**
 * The interval of an innermost loop with a quick body. An engine optimizes a loop better if the
 * call in it has never run, so such a loop leaves the usual check to the loop around it.
 */
const QUICK_LOOP_POLL_INTERVAL = 2 ** 19;

/** A counter whose bounds and step are smaller than this cannot wrap around. */
const MAX_UNPOLLED_BOUND = 2 ** 29;

/** What a loop needs from the emitter of its function. */
export interface LoopHost {
  readonly expressions: ExpressionEmitter;
  emitStatements(statements: Statement[]): string;
  emitLocation(statement: Statement): string;
  defer(emit: (analysis: CostAnalysis) => string): string;
}

interface LoopParts {
  condition: string;
  update: string;
  body: string;
  cost: CostSummary;
}

/** Returns the read-only variable that selects the condition of an innermost loop, if there is one. */
function findSelector({ condition, body }: Loop): Variable | null {
  const selector = condition?.kind === 'conditional' ? condition.condition : null;
  if (selector?.kind !== 'variable' || !selector.variable.isReadOnly) return null;
  let isInnermost = true;
  visitExpressions(body, (expression, statement) => {
    isInnermost &&= statement.kind !== 'loop' && expression.kind !== 'closure';
  });
  return isInnermost ? selector.variable : null;
}

/**
 * Emits the loops of one function, which count their iterations in the local `iterations`. A quick
 * loop also gets a version that reads its invariant fields once, and is charged before it starts
 * if it is counted. Engines do neither in a loop that they optimize while it runs.
 */
export class LoopEmitter {
  private depth = 0;

  constructor(
    private readonly symbols: ProgramSymbols,
    private readonly host: LoopHost,
  ) {}

  emitLoop(node: Loop): string {
    const selector = findSelector(node);
    if (!selector) return this.emitVersions(node, new Map());
    const [whenTrue, whenFalse] = [true, false].map((value) =>
      this.emitVersions(node, new Map([[selector, value]])),
    );
    return `if(${this.host.expressions.getVariableName(selector)}){${whenTrue}}else{${whenFalse}}`;
  }

  private emitVersions(node: Loop, knownValues: Map<Variable, boolean>): string {
    const parts = this.emitParts(node, knownValues, new Map());
    const outerCost = this.host.expressions.cost;
    outerCost.addSummary(parts.cost);
    outerCost.hasLoop = true;
    const finalPoll = this.depth === 0 ? this.emitPoll(node, POLL_INTERVAL) : '';
    return this.host.defer((analysis) =>
      analysis.isQuick(parts.cost)
        ? this.emitQuickLoop(node, parts, knownValues, analysis) + finalPoll
        : this.joinParts(node, parts, POLL_INTERVAL),
    );
  }

  private emitQuickLoop(
    node: Loop,
    parts: LoopParts,
    knownValues: Map<Variable, boolean>,
    analysis: CostAnalysis,
  ): string {
    const { expressions } = this.host;
    const { assignmentCounts, fieldReads } = parts.cost;
    const isInvariant = (operand: Expression) => this.isInvariant(operand, parts.cost, analysis);
    const emit = (operand: Expression) => expressions.emitUncounted(operand);
    const guards = new Set<string>();
    const hoistedNames = new Map<string, string>();
    for (const field of fieldReads.filter((read) => read.member !== LENGTH && isInvariant(read))) {
      guards.add(`${emit(field.object)}!==null`);
      const code = emit(field);
      if (!hoistedNames.has(code)) hoistedNames.set(code, `k${hoistedNames.size}`);
    }
    let setup = [...hoistedNames].map(([code, name]) => `let ${name}=${code};`).join('');

    const { condition } = node;
    const [selection] = knownValues.values();
    const test =
      condition?.kind === 'conditional' && selection !== undefined
        ? condition[selection ? 'whenTrue' : 'whenFalse']
        : condition;
    const counted = findCountedLoop(node, test, assignmentCounts, isInvariant);
    if (counted) {
      const [low, high, step] = [counted.low, counted.high, counted.step].map(emit);
      // A shift overestimates by at most a factor of 2, and needs no floating-point division.
      const count = `(${high}-${low}${step === '1' ? '' : `>>31-Math.clz32(${step})`})`;
      guards.add(`${low}<=${high}&&${low}>-${MAX_UNPOLLED_BOUND}&&${high}<${MAX_UNPOLLED_BOUND}`);
      if (step !== '1') guards.add(`${step}>0&&${step}<${MAX_UNPOLLED_BOUND}`);
      guards.add(`${count}<${QUICK_LOOP_POLL_INTERVAL}`);
      setup += `iterations+=${count};`;
    }

    const general = this.joinParts(node, parts, QUICK_LOOP_POLL_INTERVAL);
    if (guards.size === 0) return general;
    const fastParts =
      hoistedNames.size > 0 ? this.emitParts(node, knownValues, hoistedNames) : parts;
    const fast = this.joinParts(node, fastParts, counted ? null : QUICK_LOOP_POLL_INTERVAL);
    return `if(${[...guards].join('&&')}){${setup}${fast}}else ${general}`;
  }

  /** Whether `node` has no effect, and one value throughout the quick loop that `cost` describes. */
  private isInvariant(node: Expression, cost: CostSummary, analysis: CostAnalysis): boolean {
    const isInvariant = (operand: Expression) => this.isInvariant(operand, cost, analysis);
    switch (node.kind) {
      case 'constant':
        return true;
      case 'variable':
        return (
          node.variable.storage === 'local' &&
          !node.variable.isAddressTaken &&
          !cost.assignmentCounts.has(node.variable)
        );
      case 'field':
        return (
          (node.member === LENGTH || node.member.externalName === undefined) &&
          !this.symbols.referencedMembers.has(node.member) &&
          !analysis.canAssign(cost, node.member) &&
          isInvariant(node.object)
        );
      case 'arithmetic':
        return '+-*'.includes(node.operator) && isInvariant(node.left) && isInvariant(node.right);
      default:
        return false;
    }
  }

  private emitParts(
    node: Loop,
    knownValues: Map<Variable, boolean>,
    hoistedNames: Map<string, string>,
  ): LoopParts {
    const { expressions } = this.host;
    const outerCost = expressions.cost;
    const cost = (expressions.cost = new CostSummary());
    expressions.loopFacts = { knownValues, hoistedNames };
    const location = this.host.emitLocation(node);
    const [condition, update] = [node.condition, node.update].map((clause) => {
      const code = clause ? expressions.emit(clause) : '';
      const canFail = cost.canFail || cost.callees.size > 0;
      return code && location && canFail ? `${location},${code}` : code;
    });
    this.depth++;
    const body = this.host.emitStatements(node.body);
    this.depth--;
    expressions.loopFacts = null;
    expressions.cost = outerCost;
    return { condition, update, body, cost };
  }

  private emitPoll(node: Loop, interval: number): string {
    const check = this.symbols.getLibraryName('checkBudget');
    return `if(++iterations>${interval}){iterations=0;${this.host.emitLocation(node)};${check}()}`;
  }

  private joinParts(node: Loop, parts: LoopParts, pollInterval: number | null): string {
    const { condition, update } = parts;
    const label = this.symbols.labels.getName(node.label);
    const body = `{${pollInterval === null ? '' : this.emitPoll(node, pollInterval)}${parts.body}}`;
    return node.isPostTest
      ? `${label}:do${body}while(${update && `${update},`}${condition || 'true'});`
      : `${label}:for(;${condition};${update})${body}`;
  }
}
