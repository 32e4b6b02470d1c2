import type { Binder, FunctionState } from '../../classModel/binding/Binder';
import { createChoice } from '../../classModel/binding/branchingExpressions';
import { bindConstant } from '../../classModel/binding/constants';
import { canConvertType } from '../../classModel/binding/conversions';
import { withJumpTarget } from '../../classModel/binding/loops';
import type { Argument, Operand, Value } from '../../classModel/binding/operands';
import { createValue, ERROR_VALUE, isError } from '../../classModel/binding/operands';
import type { FieldSymbol } from '../../classModel/symbols/members';
import type { Type } from '../../classModel/symbols/types';
import { hasRole, isNumeric } from '../../classModel/symbols/types';
import type { ExpressionSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import {
  callClosure,
  createLocal,
  evaluate,
  readField,
  readVariable,
  requireNonNull,
} from '../../ir/builders';
import { canComplete } from '../../ir/controlFlow';
import type { ConstantValue, Expression, Label, Statement, SwitchCase } from '../../ir/nodes';
import type { SwitchSyntax } from '../syntax/javaNodes';
import { getLanguageType, unboxValue } from './boxing';

interface YieldedResult extends Argument {
  statement: Statement & { kind: 'return' };
}

/** The results of the innermost switch expression of each function. */
const yieldedResults = new WeakMap<FunctionState, YieldedResult[] | undefined>();

function listEnumConstants(type: Type): FieldSymbol[] | null {
  const isEnum = type.kind === 'named' && type.definition.modifiers.has('enum');
  return isEnum
    ? type.definition.members.fields.filter(({ head }) => head.modifiers.has('enumConstant'))
    : null;
}

function bindSelector(binder: Binder, syntax: ExpressionSyntax): Value {
  const selector = unboxValue(binder, binder.bindValue(syntax));
  const { type, code } = selector;
  if (listEnumConstants(type))
    return createValue(
      type,
      readField(
        code,
        getLanguageType(binder.compilation, 'Enum').definition.members.fields[1].member,
      ),
    );
  if (hasRole(type, 'string')) return createValue(type, requireNonNull(code));
  return isNumeric(type) && canConvertType(binder, type, binder.getRole('int32'))
    ? selector
    : binder.convert(selector, binder.getRole('int32'), syntax);
}

function bindLabel(binder: Binder, type: Type, label: ExpressionSyntax): ConstantValue {
  const constants = listEnumConstants(type);
  if (!constants)
    return (bindConstant(binder, label, type) as Expression & { kind: 'constant' }).value;
  if (label.kind === 'name')
    binder.compilation.observer.visitQualifiedName?.(binder.context, label.name, {
      kind: 'type',
      type,
    });
  const ordinal = constants.findIndex(
    ({ name }) => label.kind === 'name' && name === label.name.text,
  );
  if (ordinal < 0)
    binder.fail(label, 'unknownMember', {
      type: binder.formatType(type),
      name: binder.context.file.source.slice(label.start, label.end),
    });
  return ordinal;
}

function bindCases(
  binder: Binder,
  syntax: SwitchSyntax,
  { type }: Value,
  label: Label,
): SwitchCase[] {
  const seen = new Set<ConstantValue | undefined>();
  function checkUnique<Key extends ConstantValue | undefined>(key: Key, span: Span): Key {
    if (seen.has(key) && type.kind !== 'error') binder.fail(span, 'duplicateCase');
    seen.add(key);
    return key;
  }
  return binder.withScope(() =>
    syntax.sections.map((section): SwitchCase => {
      const { labels, isDefault, isArrow, statements } = section;
      if (isDefault) checkUnique(undefined, section);
      const values =
        type.kind === 'error'
          ? []
          : labels.map((value) => checkUnique(bindLabel(binder, type, value), value));
      const body = binder.bindStatements(statements);
      return { values, isDefault, body: isArrow ? [...body, { kind: 'break', label }] : body };
    }),
  );
}

export function bindSwitchStatement(binder: Binder, syntax: SwitchSyntax): Statement[] {
  const selector = bindSelector(binder, syntax.operand);
  return withJumpTarget(binder, { isLoop: false }, (label) => [
    {
      kind: 'switch',
      label,
      value: selector.code,
      cases: bindCases(binder, syntax, selector, label),
    },
  ]);
}

export function bindYield(binder: Binder, value: ExpressionSyntax): Statement[] {
  const results = yieldedResults.get(binder.state);
  if (!results)
    return [evaluate(binder.fail(value, 'misplacedKeyword', { keyword: 'yield' }).code)];
  const statement: YieldedResult['statement'] = { kind: 'return' };
  results.push({ operand: binder.bindOperand(value), span: value, statement });
  return [statement];
}

/** The switch runs in a closure, from which each `yield` returns. No jump can leave it. */
export function bindSwitchExpression(binder: Binder, syntax: SwitchSyntax): Operand {
  const { state } = binder;
  const selector = bindSelector(binder, syntax.operand);
  const [outerResults, outerTargets] = [yieldedResults.get(state), state.jumpTargets];
  const results: YieldedResult[] = [];
  yieldedResults.set(state, results);
  state.jumpTargets = [];
  const label = {};
  const cases = bindCases(binder, syntax, selector, label);
  yieldedResults.set(state, outerResults);
  state.jumpTargets = outerTargets;

  const coversEnum =
    listEnumConstants(selector.type)?.length === cases.flatMap(({ values }) => values).length;
  const lastCase = cases[cases.length - 1];
  if (coversEnum && lastCase && !cases.some(({ isDefault }) => isDefault))
    lastCase.isDefault = true;
  const parameter = createLocal();
  const body: Statement[] = [{ kind: 'switch', label, value: readVariable(parameter), cases }];
  if (isError(selector)) return ERROR_VALUE;
  if (canComplete(body)) return binder.fail(syntax, 'incompleteSwitch');
  return createChoice(binder, results, (codes) => {
    results.forEach(({ statement }, index) => (statement.value = codes[index]));
    return callClosure(
      { kind: 'closure', target: { parameters: [parameter], body } },
      selector.code,
    );
  });
}
