import { createIf } from '../../ir/builders';
import type { Statement } from '../../ir/nodes';
import { createNot } from '../../ir/operations';
import { bindDiscarded, bindExpression } from '../expressions/bindExpression';
import { bindFullExpression, materialize } from '../expressions/lifetimes';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import { findInScope, getStandardScope, getTypeScope } from '../model/lookup';
import { createValue } from '../model/operands';
import { createValueSymbol } from '../model/symbols';
import { formatType, INT } from '../model/types';
import type { ExpressionNode, StatementNode, StatementOf, TypeNode } from '../syntax/syntaxTree';
import { createName, createNameExpression, createHiddenVariable } from '../syntax/syntaxTree';
import type { CppToken } from '../syntax/tokens';
import { bindBlock, bindCondition, bindStatements, getLocation } from './bindStatement';

/** The library's containers that a range-based `for` walks by index, which allocates no iterator. */
const INDEXED_CONTAINERS = new Set(['vector', 'string', 'array']);

export function bindLoop(outer: Context, node: StatementOf<'loop'>): Statement {
  const label = {};
  const location = getLocation(node.token);
  const body = bindBlock(
    outer,
    node.initializer ? [node.initializer] : [],
    (context): Statement[] => {
      const { condition, update, isPostTest } = node;
      const loop: Statement & { kind: 'loop' } = {
        kind: 'loop',
        label,
        isPostTest,
        location,
        body: [],
      };
      const declarations = condition?.declarations ?? [];
      context.compilation.recover(() => {
        if (condition && declarations.length === 0)
          loop.condition = bindCondition(context, condition.value);
        if (update)
          loop.update = bindFullExpression(
            context,
            () => materialize(context, bindDiscarded(context, update)).code,
          );
      });
      loop.body = bindBlock(
        { ...context, breakLabel: label, continueLabel: label },
        declarations,
        (inner) => {
          const test =
            condition && declarations.length > 0
              ? [
                  createIf(createNot(bindCondition(inner, condition.value)), [
                    { kind: 'break', label },
                  ]),
                ]
              : [];
          return [...test, ...bindBlock(inner, [node.body])];
        },
      );
      return [loop];
    },
  );
  return { kind: 'block', body };
}

function createDeclaration(
  token: CppToken,
  name: string,
  type: TypeNode,
  value: ExpressionNode,
): StatementNode {
  return {
    kind: 'declarations',
    token,
    declarations: [createHiddenVariable(token, name, type, value)],
  };
}

/** Rewrites the loop to an ordinary one over hidden variables, whose names no script can spell. */
export function bindRangeFor(
  outer: Context,
  { token, variable, range: rangeNode, body }: StatementOf<'rangeFor'>,
): Statement {
  const auto: TypeNode = { kind: 'autoType' };
  const [range, position, end] = ['(range)', '(position)', '(end)'].map((name) =>
    createNameExpression(token, name),
  );
  const rangeDeclaration = createDeclaration(
    token,
    '(range)',
    { kind: 'rvalueReferenceType', target: auto },
    rangeNode,
  );
  const statements = bindBlock(outer, [rangeDeclaration], (context) => {
    const { type } = bindExpression(context, range);
    if (type.kind !== 'class' && !(type.kind === 'array' && type.length))
      fail(context, 'notEnumerable', { type: formatType(type) });
    const callOnRange = (name: string): ExpressionNode => {
      const isMember = findInScope(context, getTypeScope(context, type), name);
      return isMember
        ? {
            kind: 'call',
            token,
            callee: {
              kind: 'member',
              token,
              object: range,
              name: createName(token, name),
              isArrow: false,
            },
            arguments: [],
          }
        : { kind: 'call', token, callee: createNameExpression(token, name), arguments: [range] };
    };
    const isIndexed =
      type.kind === 'array' ||
      (INDEXED_CONTAINERS.has(type.symbol.name) &&
        type.symbol.scope.namespace === getStandardScope(context));
    const positionType: TypeNode = isIndexed ? { kind: 'builtinType', name: 'int' } : auto;
    const head = [
      createDeclaration(
        token,
        '(position)',
        positionType,
        isIndexed
          ? { kind: 'literal', token: { ...token, kind: 'number', text: '0' } }
          : callOnRange('begin'),
      ),
    ];
    if (type.kind === 'array' && type.length)
      context.scope.symbols.set('(end)', createValueSymbol(createValue(INT, type.length)));
    else
      head.push(
        createDeclaration(token, '(end)', positionType, callOnRange(isIndexed ? 'size' : 'end')),
      );
    const element: ExpressionNode = isIndexed
      ? { kind: 'binary', token, operator: '[]', left: range, right: position }
      : { kind: 'unary', token, operator: '*', operand: position };
    const loop: StatementNode = {
      kind: 'loop',
      token,
      initializer: null,
      condition: {
        declarations: [],
        value: {
          kind: 'binary',
          token,
          operator: isIndexed ? '<' : '!=',
          left: position,
          right: end,
        },
      },
      update: { kind: 'unary', token, operator: '++', operand: position },
      body: {
        kind: 'block',
        token,
        body: [
          {
            kind: 'declarations',
            token,
            declarations: [{ ...variable, initializer: { style: 'copy', arguments: [element] } }],
          },
          body,
        ],
      },
      isPostTest: false,
    };
    return bindStatements(context, [...head, loop]);
  });
  return { kind: 'block', body: statements };
}
