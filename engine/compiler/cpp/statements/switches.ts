import {
  createAssignment,
  createConstant,
  createLocal,
  declareVariable,
  evaluate,
  NULL,
  readVariable,
} from '../../ir/builders';
import type { ConstantValue, Statement, SwitchCase } from '../../ir/nodes';
import type { IntegerType } from '../../ir/numericTypes';
import { wrapInteger } from '../../ir/numericTypes';
import { bindExpression } from '../expressions/bindExpression';
import { requireConstant } from '../expressions/constants';
import { convertToScalar, failConversion } from '../expressions/conversions';
import { bindFullExpression } from '../expressions/lifetimes';
import { convertArithmetic } from '../expressions/numbers';
import type { Context } from '../model/Compilation';
import { fail, failUnsupported } from '../model/Compilation';
import { INT, isFloating, promoteType } from '../model/types';
import type { StatementNode, StatementOf } from '../syntax/syntaxTree';
import { bindBlock, bindStatements, getLocation, isVariableScope } from './bindStatement';

interface Section<Kind> {
  head: StatementOf<Kind> | null;
  body: StatementNode[];
}

/** The first section holds the statements before the first head. */
function splitSections<Kind extends 'case' | 'label'>(
  nodes: readonly StatementNode[],
  kind: Kind,
): Section<Kind>[] {
  const sections: Section<Kind>[] = [{ head: null, body: [] }];
  for (const node of nodes) {
    if (node.kind === kind) sections.push({ head: node as StatementOf<Kind>, body: [] });
    else sections[sections.length - 1].body.push(node);
  }
  return sections;
}

/** Moves the declarations of `statements` to `hoisted`, so that they survive a jump. */
export function hoistDeclarations(statements: Statement[], hoisted: Statement[]): Statement[] {
  return statements.map((statement) => {
    if (statement.kind !== 'declare') return statement;
    hoisted.push(
      declareVariable(
        statement.variable,
        statement.value.kind === 'constant' ? statement.value : NULL,
      ),
    );
    return {
      ...evaluate(createAssignment(readVariable(statement.variable), statement.value)),
      location: statement.location,
    };
  });
}

const MAX_CASE_RANGE_LENGTH = 1024;

/** `default` has the value null. */
function listCaseValues(
  context: Context,
  { value, lastValue }: StatementOf<'case'>,
  type: IntegerType,
): ConstantValue[] {
  if (!value) return [null];
  const [first, last] = [value, lastValue ?? value].map((node) =>
    requireConstant(context, bindExpression(context, node)),
  );
  if (last - first >= MAX_CASE_RANGE_LENGTH) failUnsupported(context, `case ${first} ... ${last}`);
  return Array.from({ length: Number(last - first) + 1 }, (_item, offset) =>
    wrapInteger(first + BigInt(offset), type),
  );
}

export function bindSwitch(
  outer: Context,
  { token, condition, body }: StatementOf<'switch'>,
): Statement {
  const statements = bindBlock(outer, condition.declarations, (context) => {
    let type = INT;
    const value = bindFullExpression(context, () => {
      const operand = convertToScalar(context, bindExpression(context, condition.value));
      const source =
        operand.type.kind === 'enum' ? operand.type.symbol.underlyingType : operand.type;
      if (source.kind !== 'arithmetic' || isFloating(source)) failConversion(context, operand, INT);
      type = promoteType(source);
      return convertArithmetic(operand.code, source, type);
    });
    const label = {};
    const seenValues = new Set<ConstantValue>();
    const hoisted: Statement[] = [];
    const cases = splitSections(body, 'case').map((section): SwitchCase => {
      const { head } = section;
      const values: ConstantValue[] = [];
      if (head) {
        context.compilation.moveSite(head.token);
        for (const constant of listCaseValues(context, head, type.numeric as IntegerType)) {
          if (seenValues.has(constant)) fail(context, 'duplicateCase');
          seenValues.add(constant);
          if (constant !== null) values.push(constant);
        }
      }
      return {
        values,
        isDefault: !!head && !head.value,
        body: hoistDeclarations(
          bindStatements({ ...context, breakLabel: label }, section.body),
          hoisted,
        ),
      };
    });
    return [...hoisted, { kind: 'switch', label, value, cases, location: getLocation(token) }];
  });
  return { kind: 'block', body: statements };
}

/** A block with labels becomes a loop around a switch. A `goto` can reach the labels of its enclosing blocks. */
export function bindLabeledStatements(
  outer: Context,
  nodes: readonly StatementNode[],
): Statement[] {
  const sections = splitSections(nodes, 'label');
  const [label, target] = [{}, createLocal()];
  const gotoTargets = new Map(outer.gotoTargets);
  sections.forEach(
    ({ head }, index) =>
      head &&
      gotoTargets.set(head.token.text, () => [
        evaluate(createAssignment(readVariable(target), createConstant(index))),
        { kind: 'continue', label },
      ]),
  );
  const hoisted = [declareVariable(target, createConstant(0))];
  const cases = sections.map(({ body }, index): SwitchCase => {
    const statements = bindStatements({ ...outer, gotoTargets }, body);
    const next = sections[index + 1]?.head;
    if (next && statements.some(isVariableScope)) failUnsupported(outer, `${next.token.text}:`);
    return { values: [index], isDefault: false, body: hoistDeclarations(statements, hoisted) };
  });
  return [
    ...hoisted,
    {
      kind: 'loop',
      label,
      location: getLocation(nodes[0].token),
      body: [
        { kind: 'switch', label: {}, value: readVariable(target), cases },
        { kind: 'break', label },
      ],
    },
  ];
}
