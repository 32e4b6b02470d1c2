import { createConstant, createSequence } from '../../ir/builders';
import { canComplete } from '../../ir/controlFlow';
import type { ConstantValue, Expression, Statement, SwitchCase } from '../../ir/nodes';
import { createConditional, createLogical } from '../../ir/operations';
import { ComplexityLimitExceeded } from '../symbols/types';
import type { CaseLabel, ExpressionSyntax, StatementOf } from '../syntaxTree';
import type { Binder } from './Binder';
import { MAX_SEQUENTIAL_TESTS } from './branchingExpressions';
import { bindConstant } from './constants';
import { GotoDispatcher, withGotoDispatcher } from './gotoStatements';
import { withJumpTarget } from './loops';
import type { Value } from './operands';
import { captureOperand } from './operators';
import { matchLabel } from './patterns';

interface Section {
  tests: { label: CaseLabel; test: Expression }[];
  isDefault: boolean;
  body: Statement[];
}

/** Returns the constant if `test` does nothing but compare `input` with one. */
function findComparedConstant(test: Expression, input: Value): ConstantValue | undefined {
  const isPlain = test.kind === 'compare' && test.operator === '==' && test.left === input.code;
  return isPlain && test.right.kind === 'constant' ? test.right.value : undefined;
}

function bindSection(
  binder: Binder,
  input: Value,
  { labels, statements }: StatementOf<'switch'>['sections'][number],
): Section {
  const switchScope = binder.scope;
  return binder.withScope(() => {
    const tests = labels
      .filter((label) => label.pattern)
      .map((label) => ({ label, test: matchLabel(binder, input, label) }));
    const patternNames = new Set(binder.scope.entries.keys());
    const errorCount = binder.compilation.diagnostics.count;
    const body = binder.bindStatements(statements);
    for (const [name, symbol] of binder.scope.entries)
      if (!patternNames.has(name)) switchScope.entries.set(name, symbol);
    const isChecked =
      !binder.dialect.allowsSwitchFallThrough &&
      binder.compilation.diagnostics.count === errorCount;
    if (isChecked && canComplete(body)) binder.fail(labels[labels.length - 1], 'switchFallThrough');
    return { tests, isDefault: tests.length < labels.length, body };
  });
}

function createConstantCases(binder: Binder, input: Value, sections: Section[]): SwitchCase[] {
  const seen = new Set<ConstantValue>();
  return sections.map(({ tests, isDefault, body }) => {
    const values = tests.map(({ label, test }) => {
      const value = findComparedConstant(test, input) ?? null;
      if (seen.has(value)) binder.fail(label, 'duplicateCase');
      seen.add(value);
      return value;
    });
    return { values, isDefault, body };
  });
}

/** NaN equals no case, so it selects `default`. */
function findCaseValue(
  binder: Binder,
  input: Value,
  target: string | ExpressionSyntax,
): ConstantValue | undefined {
  if (typeof target === 'string') return target === 'default' ? NaN : undefined;
  const code = bindConstant(binder, target, input.type);
  return code.kind === 'constant' ? code.value : undefined;
}

/** A switch on patterns computes the index of the matching section, and switches on that. */
export function bindSwitch(binder: Binder, syntax: StatementOf<'switch'>): Statement[] {
  const effects: Expression[] = [];
  const operand = binder.bindValue(syntax.operand);
  const input = captureOperand(
    { ...operand, code: createSequence([createConstant(null)], operand.code) },
    effects,
  );
  const [, secondDefault] = syntax.sections.flatMap(({ labels }) =>
    labels.filter((label) => !label.pattern),
  );
  if (secondDefault) binder.fail(secondDefault, 'duplicateCase');
  return withJumpTarget(binder, { isLoop: false }, (label) => {
    const dispatcher = new GotoDispatcher((target) => findCaseValue(binder, input, target));
    const sections = withGotoDispatcher(binder, dispatcher, () =>
      binder.withScope(() => syntax.sections.map((section) => bindSection(binder, input, section))),
    );
    const tests = sections.flatMap((section) => section.tests);
    if (tests.every(({ test }) => findComparedConstant(test, input) !== undefined)) {
      const cases = createConstantCases(binder, input, sections);
      return dispatcher.isUsed
        ? dispatcher.wrapSwitch(label, operand.code, cases)
        : [{ kind: 'switch', label, value: operand.code, cases }];
    }
    if (dispatcher.isUsed) binder.failUnsupported(syntax, 'goto case');
    if (tests.length > MAX_SEQUENTIAL_TESTS) throw new ComplexityLimitExceeded();
    const matches = sections.map((section) =>
      section.tests.reduce(
        (any, { test }) => createLogical('||', any, test),
        createConstant(false),
      ),
    );
    const index = matches.reduceRight(
      (rest, test, sectionIndex) => createConditional(test, createConstant(sectionIndex), rest),
      createConstant(-1),
    );
    const catchAllIndex = sections.findIndex(
      (section) =>
        section.isDefault ||
        section.tests.some(
          ({ label: caseLabel }) => caseLabel.pattern?.kind === 'var' && !caseLabel.guard,
        ),
    );
    const cases = sections.map(({ body }, sectionIndex) => ({
      values: [sectionIndex],
      isDefault: sectionIndex === catchAllIndex,
      body,
    }));
    return [{ kind: 'switch', label, value: createSequence(effects, index), cases }];
  });
}
