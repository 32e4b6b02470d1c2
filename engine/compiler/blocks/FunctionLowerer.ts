import {
  callExternal,
  captureValue,
  createAssignment,
  createConstant,
  createIf,
  createLocal,
  createSequence,
  declareVariable,
  evaluate,
  LENGTH,
  readElement,
  readField,
  readVariable,
} from '../ir/builders';
import type { Expression, Label, Statement, Variable } from '../ir/nodes';
import { createArithmetic, createComparison } from '../ir/operations';
import type { CheckedBranch, CheckedFunction, CheckedStatement } from './checkedNodes';
import { ExpressionLowerer } from './ExpressionLowerer';
import { copyVector } from './lowerOperator';

type StatementOf<Kind> = Extract<CheckedStatement, { kind: Kind }>;

const ZERO = createConstant(0);

/** Lowers the body of one event or custom block. */
export class FunctionLowerer extends ExpressionLowerer {
  private readonly loopLabels: Label[] = [];

  /** `guard` runs before the body, and may return. */
  lowerBody({ parameters, body, canWait }: CheckedFunction, guard: Statement[] = []): Statement[] {
    const statements = this.lowerStatements(body);
    // The runtime reuses the vectors of a payload, so a handler that waits keeps copies.
    const vectors = parameters
      .filter(({ type }) => canWait && type === 'vector')
      .map((local) => readVariable(this.getLocalVariable(local)));
    return [
      ...this.prologue,
      ...vectors.map((vector) => evaluate(createAssignment(vector, copyVector(vector)))),
      ...guard,
      ...statements,
    ];
  }

  private lowerStatements(nodes: readonly CheckedStatement[]): Statement[] {
    return nodes.flatMap((node) =>
      this.lowerStatement(node).map((statement) => ({
        location: { blockId: node.blockId },
        ...statement,
      })),
    );
  }

  private lowerStatement(node: CheckedStatement): Statement[] {
    switch (node.kind) {
      case 'evaluate':
        return [evaluate(this.lowerExpression(node.expression))];
      case 'declare':
        return [
          declareVariable(this.getLocalVariable(node.local), this.lowerExpression(node.value)),
        ];
      case 'assign':
        return [evaluate(this.lowerAssignment(node))];
      case 'if':
        return this.lowerBranches(node.branches);
      case 'while':
        return [this.createLoop(this.lowerExpression(node.condition), node.body)];
      case 'repeat':
        return this.createCountingLoop(
          createLocal(),
          ZERO,
          '<',
          this.lowerExpression(node.count),
          node.body,
        );
      case 'forRange':
        return this.createCountingLoop(
          this.getLocalVariable(node.local),
          this.lowerExpression(node.first),
          '<=',
          this.lowerExpression(node.last),
          node.body,
        );
      case 'forEach':
        return this.lowerForEach(node);
      case 'wait':
        return [
          evaluate({
            kind: 'yield',
            operand: node.seconds ? this.lowerExpression(node.seconds) : ZERO,
          }),
        ];
      case 'return':
        return [
          { kind: 'return', value: node.value ? this.lowerExpression(node.value) : undefined },
        ];
      case 'break':
        return [{ kind: 'break', label: this.loopLabels[this.loopLabels.length - 1] }];
      case 'comment':
        return [];
    }
  }

  private lowerAssignment({ target, value, isIncrement }: StatementOf<'assign'>): Expression {
    const place = this.lowerStorage(target);
    const operand = this.lowerExpression(value);
    if (target.kind === 'local')
      return createAssignment(
        place,
        isIncrement ? createArithmetic('+', 'float64', place, operand) : operand,
      );
    if (value.type !== 'number') return createAssignment(place, operand);
    // As in `Variables.add`, the operand is evaluated first, and NaN is stored as 0.
    const effects: Expression[] = [];
    const result = isIncrement
      ? createArithmetic('+', 'float64', place, captureValue(operand, effects))
      : operand;
    return createSequence(
      effects,
      createAssignment(place, { kind: 'logical', operator: '||', left: result, right: ZERO }),
    );
  }

  private lowerBranches([branch, ...laterBranches]: readonly CheckedBranch[]): Statement[] {
    if (!branch) return [];
    const body = this.lowerStatements(branch.body);
    if (!branch.condition) return body;
    return [
      {
        ...createIf(
          this.lowerExpression(branch.condition),
          body,
          this.lowerBranches(laterBranches),
        ),
        location: { blockId: branch.blockId },
      },
    ];
  }

  private lowerForEach({ local, list, body }: StatementOf<'forEach'>): Statement[] {
    const [items, index] = [createLocal(), createLocal()];
    const source = this.lowerExpression(list);
    const condition = createComparison(
      '<',
      readVariable(index),
      readField(readVariable(items), LENGTH),
    );
    const itemDeclaration = declareVariable(
      this.getLocalVariable(local),
      readElement(readVariable(items), readVariable(index)),
    );
    return [
      declareVariable(items, list.type === 'elementList' ? callExternal(source, 'slice') : source),
      declareVariable(index, ZERO),
      this.createLoop(condition, body, index, [itemDeclaration]),
    ];
  }

  private createCountingLoop(
    counter: Variable,
    first: Expression,
    operator: '<' | '<=',
    limit: Expression,
    body: CheckedStatement[],
  ): Statement[] {
    const limitVariable = createLocal();
    const condition = createComparison(
      operator,
      readVariable(counter),
      readVariable(limitVariable),
    );
    return [
      declareVariable(counter, first),
      declareVariable(limitVariable, limit),
      this.createLoop(condition, body, counter),
    ];
  }

  private createLoop(
    condition: Expression,
    nodes: CheckedStatement[],
    counter?: Variable,
    head: Statement[] = [],
  ): Statement {
    const label: Label = {};
    this.loopLabels.push(label);
    const body = [...head, ...this.lowerStatements(nodes)];
    this.loopLabels.pop();
    const update =
      counter &&
      createAssignment(
        readVariable(counter),
        createArithmetic('+', 'float64', readVariable(counter), createConstant(1)),
      );
    return { kind: 'loop', label, condition, update, body };
  }
}
