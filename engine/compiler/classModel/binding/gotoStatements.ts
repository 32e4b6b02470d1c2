import type { Span } from '../../diagnostics/SourceFile';
import {
  createAssignment,
  createConstant,
  createLocal,
  declareVariable,
  evaluate,
  readVariable,
} from '../../ir/builders';
import { hoistDeclarations } from '../../ir/hoistDeclarations';
import type { ConstantValue, Expression, Statement, SwitchCase } from '../../ir/nodes';
import type { ExpressionSyntax } from '../syntaxTree';
import type { Binder } from './Binder';

/** A switch inside a loop. A `goto` sets the value that it switches on, and repeats the loop. */
export class GotoDispatcher {
  private readonly selector = createLocal();
  private readonly loopLabel = {};
  isUsed = false;

  /** `findValue` gives the value of a label's name, or of a `case`, if this dispatcher has it. */
  constructor(
    readonly findValue: (target: string | ExpressionSyntax) => ConstantValue | undefined,
  ) {}

  jumpTo(value: ConstantValue): Statement[] {
    this.isUsed = true;
    return [
      evaluate(createAssignment(readVariable(this.selector), createConstant(value))),
      { kind: 'continue', label: this.loopLabel },
    ];
  }

  wrapSwitch(label: object, initialValue: Expression, cases: SwitchCase[]): Statement[] {
    const declarations = [declareVariable(this.selector, initialValue)];
    const hoisted = cases.map((switchCase) => ({
      ...switchCase,
      body: hoistDeclarations(switchCase.body, declarations),
    }));
    const dispatch: Statement = {
      kind: 'switch',
      label,
      value: readVariable(this.selector),
      cases: hoisted,
    };
    return [
      ...declarations,
      {
        kind: 'loop',
        label: this.loopLabel,
        body: [dispatch, { kind: 'break', label: this.loopLabel }],
      },
    ];
  }
}

/** Splits `statements` at the `labelIndexes`, of which the nth is reached by jumping to n + 1. */
export function splitAtLabels(statements: Statement[], labelIndexes: number[]): SwitchCase[] {
  return [0, ...labelIndexes].map((start, position) => ({
    values: [position],
    isDefault: position === 0,
    body: statements.slice(start, labelIndexes[position]),
  }));
}

export function withGotoDispatcher<Result>(
  binder: Binder,
  dispatcher: GotoDispatcher,
  bind: () => Result,
): Result {
  binder.state.gotoDispatchers.unshift(dispatcher);
  const result = bind();
  binder.state.gotoDispatchers.shift();
  return result;
}

/** `target` is a label's name, `default`, or the value of a `case`. */
export function bindGoto(
  binder: Binder,
  target: string | ExpressionSyntax,
  span: Span,
): Statement[] {
  binder.state.hasGoto = true;
  for (const dispatcher of binder.state.gotoDispatchers) {
    const value = dispatcher.findValue(target);
    if (value !== undefined) return dispatcher.jumpTo(value);
  }
  binder.fail(span, 'unknownName', { name: typeof target === 'string' ? target : 'case' });
  return [];
}
