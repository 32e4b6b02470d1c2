import { createConstant, createIf, evaluate } from '../../ir/builders';
import type { Statement } from '../../ir/nodes';
import type { StatementOf, StatementSyntax } from '../syntaxTree';
import type { Binder } from './Binder';
import { withOverflowContext } from './bindExpression';
import { bindEffect } from './expressionStatements';
import { GotoDispatcher, splitAtLabels, withGotoDispatcher } from './gotoStatements';
import { bindLocalVariable, LocalFunctions, protectWithFinalizer } from './localDeclarations';
import { bindLoop, disposeResource, withJumpTarget } from './loops';
import { bindSwitch } from './switchStatement';
import { bindTry, markFinalizer } from './tryStatement';

function bindIf(
  binder: Binder,
  { condition: conditionSyntax, whenTrue, whenFalse }: StatementOf<'if'>,
): Statement {
  const condition = binder.bindCondition(conditionSyntax);
  if (condition.kind !== 'constant' || !binder.context.isLibrary) {
    return createIf(
      condition,
      binder.bindBlock(whenTrue),
      whenFalse ? binder.bindBlock(whenFalse) : [],
    );
  }
  const taken = condition.value ? whenTrue : whenFalse;
  return { kind: 'block', body: taken ? binder.bindBlock(taken) : [] };
}

function bindReturn(binder: Binder, syntax: StatementOf<'return'>): Statement {
  const { returnType, yieldType, returnedOperands } = binder.state;
  const { value } = syntax;
  if (yieldType) binder.fail(syntax, 'misplacedKeyword', { keyword: 'return' });
  if (!value) {
    if (returnType && returnType.kind !== 'void' && returnType.kind !== 'error' && !yieldType)
      binder.fail(syntax, 'expectedExpression');
    return { kind: 'return', value: binder.state.constructedObject };
  }
  if (returnType) return { kind: 'return', value: binder.bindConverted(value, returnType) };
  returnedOperands.push(binder.bindOperand(value));
  return { kind: 'return' };
}

function bindJump(binder: Binder, syntax: StatementOf<'break' | 'continue'>): Statement[] {
  const { kind, label: name } = syntax;
  const target = [...binder.state.jumpTargets]
    .reverse()
    .find(
      (candidate) =>
        (kind === 'break' || candidate.isLoop) &&
        (name ? candidate.name === name : !candidate.isLabelOnly),
    );
  if (!target) binder.fail(syntax, 'misplacedKeyword', { keyword: kind });
  return target ? [{ kind, label: target.label }] : [];
}

function bindYield(binder: Binder, syntax: StatementOf<'yield'>): Statement {
  const { yieldType } = binder.state;
  if (!yieldType)
    return evaluate(binder.fail(syntax, 'misplacedKeyword', { keyword: 'yield' }).code);
  return syntax.value
    ? evaluate({ kind: 'yield', operand: binder.bindConverted(syntax.value, yieldType) })
    : { kind: 'return' };
}

function bindLabeled(binder: Binder, { label: name, body }: StatementOf<'labeled'>): Statement[] {
  if (body.kind === 'while' || body.kind === 'do' || body.kind === 'for' || body.kind === 'forEach')
    return bindLoop(binder, body, name);
  return withJumpTarget(binder, { isLoop: false, name, isLabelOnly: true }, (label) => [
    { kind: 'block', label, body: binder.bindBlock(body) },
  ]);
}

function bindStatement(
  binder: Binder,
  syntax: Exclude<StatementSyntax, { kind: 'local' }>,
): Statement[] {
  switch (syntax.kind) {
    case 'block':
      return [{ kind: 'block', body: binder.bindBlock(syntax) }];
    case 'expression':
      return [evaluate(bindEffect(binder, syntax.expression))];
    case 'localFunction':
    case 'gotoLabel':
      return [];
    case 'if':
      return [bindIf(binder, syntax)];
    case 'while':
    case 'do':
    case 'for':
    case 'forEach':
      return bindLoop(binder, syntax);
    case 'switch':
      return bindSwitch(binder, syntax);
    case 'break':
    case 'continue':
      return bindJump(binder, syntax);
    case 'return':
      return [bindReturn(binder, syntax)];
    case 'yield':
      return [bindYield(binder, syntax)];
    case 'try':
      return [bindTry(binder, syntax)];
    case 'labeled':
      return bindLabeled(binder, syntax);
    case 'overflowContext':
      return withOverflowContext(binder, syntax.isChecked, () => [
        { kind: 'block', body: binder.bindBlock(syntax.body) },
      ]);
    case 'custom':
      return syntax.bind(binder);
  }
}

export function bindStatementList(binder: Binder, list: readonly StatementSyntax[]): Statement[] {
  const labelNames = list.flatMap((syntax) => (syntax.kind === 'gotoLabel' ? [syntax.name] : []));
  if (labelNames.length === 0) return bindSequence(binder, list, null);
  const dispatcher = new GotoDispatcher(
    (target) => labelNames.findIndex((name) => name === target) + 1 || undefined,
  );
  return withGotoDispatcher(binder, dispatcher, () => bindSequence(binder, list, dispatcher));
}

function bindSequence(
  binder: Binder,
  list: readonly StatementSyntax[],
  dispatcher: GotoDispatcher | null,
): Statement[] {
  const labelIndexes: number[] = [];
  const outerDeclarations = binder.hoistedDeclarations;
  const localFunctions = new LocalFunctions(binder);
  for (const syntax of list)
    if (syntax.kind === 'localFunction') localFunctions.declareFunction(syntax.declaration);

  let statements: Statement[] = [];
  /** Each `using` variable protects the statements from its index on. */
  const disposals: { startIndex: number; finalizer: Statement[] }[] = [];
  function append(syntax: StatementSyntax, bind: () => Statement[]): void {
    binder.hoistedDeclarations = [];
    const bound = bind();
    for (const declaration of binder.hoistedDeclarations) statements.push(declaration);
    for (const statement of bound)
      statements.push(statement.kind === 'block' ? statement : binder.locate(statement, syntax));
  }
  for (const syntax of list) {
    if (syntax.kind === 'gotoLabel') labelIndexes.push(statements.length);
    if (syntax.kind !== 'local') {
      append(syntax, () => bindStatement(binder, syntax));
      continue;
    }
    for (const variable of syntax.variables) {
      let finalizer: Statement[] = [];
      append(syntax, () => {
        const { statements: declarations, value } = bindLocalVariable(
          binder,
          syntax.modifier,
          variable,
        );
        if (syntax.modifier === 'using')
          finalizer = markFinalizer(binder, disposeResource(binder, value, variable.name));
        return declarations;
      });
      if (finalizer.length > 0) disposals.push({ startIndex: statements.length, finalizer });
    }
  }
  if (dispatcher?.isUsed) {
    if (disposals.length > 0) binder.failUnsupported(list[0], 'using … goto');
    statements = dispatcher.wrapSwitch(
      {},
      createConstant(0),
      splitAtLabels(statements, labelIndexes),
    );
  }
  for (const { startIndex, finalizer } of disposals.reverse()) {
    statements = [
      ...statements.slice(0, startIndex),
      ...protectWithFinalizer(statements.slice(startIndex), finalizer),
    ];
  }
  binder.hoistedDeclarations = outerDeclarations;
  return localFunctions.finish().concat(statements);
}
