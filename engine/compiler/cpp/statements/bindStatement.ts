import { createAssignment, createIf, TRUE, evaluate } from '../../ir/builders';
import type { Expression, Statement } from '../../ir/nodes';
import type { SourceLocation } from '../../programInterface';
import { declare } from '../declarations/declare';
import { getSignature } from '../declarations/functions';
import { bindDiscarded, bindExpression } from '../expressions/bindExpression';
import { findConstant } from '../expressions/constants';
import { convert, convertToBoolean, findConversion } from '../expressions/conversions';
import { bindFullExpression, materialize, guardTemporaries } from '../expressions/lifetimes';
import type { Context } from '../model/Compilation';
import { enterScope, fail, failUnsupported } from '../model/Compilation';
import { findName } from '../model/lookup';
import type { Operand } from '../model/operands';
import type { FunctionSymbol } from '../model/symbols';
import { isConstructor } from '../model/symbols';
import { formatType, VOID } from '../model/types';
import type { ExpressionNode, StatementNode, StatementOf } from '../syntax/syntaxTree';
import type { CppToken } from '../syntax/tokens';
import { isPreludeToken } from '../syntax/tokens';
import { deduceAuto } from '../templates/functionTemplates';
import { bindTry } from './exceptions';
import { declareLocal, splitMemberBinding, declareExternalVariable } from './localVariables';
import { bindLoop, bindRangeFor } from './loops';
import { bindLabeledStatements, bindSwitch } from './switches';

/** The library's statements have no location, so a failure in them is attributed to their caller. */
export function getLocation(token: CppToken): SourceLocation | undefined {
  return isPreludeToken(token)
    ? undefined
    : { path: token.file.path, line: token.file.getLine(token.start) };
}

export function bindCondition(context: Context, node: ExpressionNode): Expression {
  return bindFullExpression(context, () =>
    convertToBoolean(context, bindExpression(context, node)),
  );
}

export function selectConstexprBranch(
  context: Context,
  { condition, whenTrue, whenFalse }: StatementOf<'if'>,
): StatementNode[] {
  const branch =
    (findConstant(context, bindCondition(context, condition.value)) ??
    fail(context, 'constantRequired'))
      ? whenTrue
      : whenFalse;
  return branch ? [branch] : [];
}

function bindReturnedValue(
  context: Context,
  symbol: FunctionSymbol,
  node: ExpressionNode,
): Expression {
  const signature = getSignature(context, symbol);
  const operand = bindExpression(context, node);
  const type = (signature.returns ??=
    operand.type.kind === 'void' ? VOID : deduceAuto(context, symbol.node.type.target, operand));
  if (type.kind === 'void' && operand.type.kind === 'void') return operand.code;
  const variable = node.kind === 'name' ? findName(context, node.name) : undefined;
  const { namedResult } = context.frame;
  if (variable && variable === namedResult?.symbol)
    return {
      kind: 'sequence',
      effects: [createAssignment(namedResult.isReturned, TRUE)],
      result: operand.code,
    };
  const isMovable =
    variable?.kind === 'value' &&
    variable.frame === context.frame &&
    variable.declaredType?.kind === 'class' &&
    type.kind !== 'reference';
  const moved = { ...operand, category: 'xvalue' as const };
  return convert(
    context,
    isMovable && findConversion(context, moved, type) && acceptsRvalue(context, operand)
      ? moved
      : operand,
    type,
  );
}

/** A copy constructor that takes a non-constant reference cannot move a returned variable. */
function acceptsRvalue(context: Context, { type }: Operand): boolean {
  return (
    type.kind !== 'class' ||
    !type.symbol.constructors.some(
      (symbol) =>
        !symbol.template && getSignature(context, symbol).parameters[0]?.key === `${type.key}&`,
    )
  );
}

function bindReturn(context: Context, { value }: StatementOf<'return'>): Statement {
  const symbol = context.frame.symbol as FunctionSymbol;
  if (value)
    return {
      kind: 'return',
      value: bindFullExpression(context, () => bindReturnedValue(context, symbol, value)),
    };
  const type = (getSignature(context, symbol).returns ??= VOID);
  if (type.kind !== 'void') fail(context, 'cannotConvert', { from: 'void', to: formatType(type) });
  return { kind: 'return', value: isConstructor(symbol) ? context.self?.code : undefined };
}

/** Binds `nodes` in a scope of their own. `bindRest` adds statements that see their declarations. */
export function bindBlock(
  outer: Context,
  nodes: readonly StatementNode[],
  bindRest?: (context: Context) => Statement[],
): Statement[] {
  const context = enterScope(outer);
  const [only] = nodes;
  if (nodes.length === 1 && only.kind === 'block' && !bindRest)
    return bindStatements(context, only.body);
  return bindStatements(context, nodes, bindRest && (() => bindRest(context)));
}

function bindIf(outer: Context, node: StatementOf<'if'>): Statement {
  const body = bindBlock(outer, node.condition.declarations, (context) => {
    if (node.isConstexpr) return bindBlock(context, selectConstexprBranch(context, node));
    let condition = TRUE;
    context.compilation.recover(() => (condition = bindCondition(context, node.condition.value)));
    return [
      {
        ...createIf(
          condition,
          bindBlock(context, [node.whenTrue]),
          bindBlock(context, node.whenFalse ? [node.whenFalse] : []),
        ),
        location: getLocation(node.token),
      },
    ];
  });
  return node.condition.declarations.length === 0 && !node.isConstexpr
    ? body[0]
    : { kind: 'block', body };
}

function bindStatement(context: Context, node: StatementNode): Statement {
  switch (node.kind) {
    case 'expression':
      return evaluate(
        bindFullExpression(context, () => {
          const operand = bindDiscarded(context, node.expression);
          return operand.type.kind === 'list' ||
            (operand.type.kind === 'overloads' && operand.type.receiver)
            ? fail(context, 'invalidStatement')
            : materialize(context, operand).code;
        }),
      );
    case 'block':
      return { kind: 'block', body: bindBlock(context, [node]) };
    case 'if':
      return bindIf(context, node);
    case 'loop':
      return bindLoop(context, node);
    case 'rangeFor':
      return bindRangeFor(context, node);
    case 'switch':
      return bindSwitch(context, node);
    case 'break':
    case 'continue':
      return {
        kind: node.kind,
        label:
          (node.kind === 'break' ? context.breakLabel : context.continueLabel) ??
          fail(context, 'misplacedKeyword', { keyword: node.kind }),
      };
    case 'goto':
      return {
        kind: 'block',
        body:
          context.gotoTargets?.get(node.token.text)?.() ??
          failUnsupported(context, `goto ${node.token.text}`),
      };
    case 'return':
      return bindReturn(context, node);
    case 'try':
      return bindTry(context, node);
    default:
      fail(context, 'misplacedKeyword', { keyword: node.token.text });
  }
}

const variableScopes = new WeakSet<Statement>();

/** Tests for the `try` that destroys a variable, and that holds the rest of the variable's block. */
export function isVariableScope(statement: Statement): boolean {
  return variableScopes.has(statement);
}

/** Binds `nodes` in the current scope. What follows a variable with a destructor runs in a `try`. */
export function bindStatements(
  context: Context,
  nodes: readonly StatementNode[],
  bindRest?: () => Statement[],
): Statement[] {
  if (nodes.some(({ kind }) => kind === 'label')) return bindLabeledStatements(context, nodes);
  const { compilation } = context;
  const statements: Statement[] = [];
  let current = statements;
  for (const node of nodes) {
    const location = getLocation(node.token);
    compilation.moveSite(node.token);
    if (node.kind !== 'declarations') {
      compilation.recover(() =>
        current.push(
          ...guardTemporaries(context, () => [{ ...bindStatement(context, node), location }]),
        ),
      );
      continue;
    }
    for (const declaration of node.declarations.flatMap(splitMemberBinding)) {
      compilation.recover(() => {
        if (declaration.kind !== 'variable') return declare(context, declaration);
        if (declaration.specifiers.has('extern'))
          return declareExternalVariable(context, declaration);
        const scope: Statement & { kind: 'try' } = { kind: 'try', body: [] };
        current.push(
          ...guardTemporaries(context, () => {
            const local = declareLocal(context, declaration);
            scope.finalizer = local.finalizer;
            return local.statements.map((statement) => ({ ...statement, location }));
          }),
        );
        if (!scope.finalizer?.length) return;
        variableScopes.add(scope);
        current.push(scope);
        current = scope.body;
      });
    }
  }
  current.push(...(bindRest?.() ?? []));
  return statements;
}
