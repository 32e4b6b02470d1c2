import { createConstant } from '../../ir/builders';
import type { ConstantValue, Expression, Label, Statement, Variable } from '../../ir/nodes';
import {
  convertNumber,
  createArithmetic,
  createComparison,
  createUnary,
} from '../../ir/operations';
import { bindFunctionBody } from '../declarations/functionBodies';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { isFloating } from '../model/types';

const MAX_STEP_COUNT = 200_000;
const MAX_CALL_DEPTH = 200;

class NotConstant {}

type Variables = Map<Variable, ConstantValue>;
type Completion =
  { kind: 'return'; value: ConstantValue } | { kind: 'break' | 'continue'; label: Label } | null;

/** Runs the scalar subset of the IR, which is what a `constexpr` function of numbers lowers to. */
class ConstantEvaluator {
  private stepCount = 0;
  private callDepth = 0;

  constructor(private readonly context: Context) {}

  evaluate(node: Expression, variables: Variables): ConstantValue {
    if (++this.stepCount > MAX_STEP_COUNT) throw new NotConstant();
    const getValue = (operand: Expression) => this.evaluate(operand, variables);
    const fold = (operand: Expression) => createConstant(getValue(operand));
    let folded: Expression = node;
    if (node.kind === 'arithmetic')
      folded = createArithmetic(node.operator, node.type, fold(node.left), fold(node.right));
    else if (node.kind === 'unary')
      folded = createUnary(node.operator, node.type, fold(node.operand));
    else if (node.kind === 'convert')
      folded = convertNumber(fold(node.operand), node.from, node.to);
    else if (node.kind === 'compare')
      folded = createComparison(node.operator, fold(node.left), fold(node.right));
    else if (node.kind === 'not') return !getValue(node.operand);
    else if (node.kind === 'logical')
      return node.operator === '&&'
        ? getValue(node.left) && getValue(node.right)
        : getValue(node.left) || getValue(node.right);
    else if (node.kind === 'conditional')
      return getValue(getValue(node.condition) ? node.whenTrue : node.whenFalse);
    else if (node.kind === 'sequence')
      return [...node.effects, node.result].map(getValue)[node.effects.length];
    else if (node.kind === 'variable' && variables.has(node.variable))
      return variables.get(node.variable) ?? null;
    else if (node.kind === 'call') return this.call(node, node.arguments.map(getValue));
    else if (
      node.kind === 'assign' &&
      node.target.kind === 'variable' &&
      (node.target.variable.storage === 'temporary' || variables.has(node.target.variable))
    ) {
      const value = getValue(node.value);
      variables.set(node.target.variable, value);
      return value;
    }
    if (folded.kind !== 'constant') throw new NotConstant();
    return folded.value;
  }

  private call({ target }: Expression & { kind: 'call' }, values: ConstantValue[]): ConstantValue {
    const symbol = this.context.compilation.constexprFunctions.get(target);
    if (!symbol || ++this.callDepth > MAX_CALL_DEPTH) throw new NotConstant();
    bindFunctionBody(this.context, symbol);
    const completion = this.run(
      target.body,
      new Map(target.parameters.map((parameter, index) => [parameter, values[index]])),
    );
    this.callDepth--;
    if (completion?.kind !== 'return') throw new NotConstant();
    return completion.value;
  }

  private run(statements: readonly Statement[], variables: Variables): Completion {
    for (const node of statements) {
      const completion = this.runStatement(node, variables);
      if (completion) return completion;
    }
    return null;
  }

  private runStatement(node: Statement, variables: Variables): Completion {
    switch (node.kind) {
      case 'evaluate':
        this.evaluate(node.expression, variables);
        return null;
      case 'declare':
        variables.set(node.variable, this.evaluate(node.value, variables));
        return null;
      case 'block':
        return this.run(node.body, variables);
      case 'if':
        return this.run(
          this.evaluate(node.condition, variables) ? node.whenTrue : node.whenFalse,
          variables,
        );
      case 'loop':
        return this.runLoop(node, variables);
      case 'break':
      case 'continue':
        return node;
      case 'return':
        return { kind: 'return', value: node.value ? this.evaluate(node.value, variables) : null };
      default:
        throw new NotConstant();
    }
  }

  private runLoop(
    { label, condition, update, body, isPostTest }: Statement & { kind: 'loop' },
    variables: Variables,
  ): Completion {
    for (
      let skipsTest = isPostTest;
      skipsTest || this.evaluate(condition ?? createConstant(true), variables);
      skipsTest = false
    ) {
      const completion = this.run(body, variables);
      if (completion && (completion.kind === 'return' || completion.label !== label))
        return completion;
      if (completion?.kind === 'break') break;
      if (update) this.evaluate(update, variables);
    }
    return null;
  }
}

/** Returns the value of `code`, or undefined if it is not known at compile time. */
export function findConstant(context: Context, code: Expression): ConstantValue | undefined {
  if (code.kind === 'constant') return code.value;
  try {
    return new ConstantEvaluator(context).evaluate(code, new Map());
  } catch (error) {
    if (error instanceof NotConstant) return undefined;
    throw error;
  }
}

export function requireConstant(context: Context, { type, code }: Operand): bigint {
  const value =
    (type.kind === 'arithmetic' && !isFloating(type)) || type.kind === 'enum'
      ? findConstant(context, code)
      : undefined;
  return BigInt(value ?? fail(context, 'constantRequired'));
}
