import { findCommonType } from './conversions';
import {
  callLibrary,
  createAssignment,
  createIf,
  createLocal,
  createSequence,
  evaluate,
  isPlace,
  readVariable,
  TRUE,
} from '../../ir/builders';
import type { Expression, Statement } from '../../ir/nodes';
import { createLogical } from '../../ir/operations';
import { isSubtype } from '../symbols/typeRelations';
import type { Type } from '../symbols/types';
import type { CatchClause, StatementOf } from '../syntaxTree';
import type { Binder } from './Binder';
import type { Value } from './operands';
import { createValue } from './operands';
import { matchType } from './patterns';

/** Returns the test of a clause, which also assigns its variable. */
function matchClause(
  binder: Binder,
  exception: Value,
  clause: CatchClause,
  handledTypes: Type[],
): Expression {
  const types = clause.types.map((syntax) => {
    const type = binder.resolveType(syntax);
    if (!isSubtype(binder.compilation, type, exception.type))
      binder.fail(syntax, 'cannotConvert', {
        from: binder.formatType(type),
        to: binder.formatType(exception.type),
      });
    else if (
      type.kind !== 'error' &&
      handledTypes.some(
        (handled) => handled.kind !== 'error' && isSubtype(binder.compilation, type, handled),
      )
    )
      binder.fail(syntax, 'duplicateCase');
    return type;
  });
  if (!clause.filter) handledTypes.push(...types);
  const typeTests = types.map((type) =>
    type === exception.type ? TRUE : matchType(binder, exception, type, clause).test,
  );
  let test =
    typeTests.length > 0 ? typeTests.reduce((any, next) => createLogical('||', any, next)) : TRUE;
  const variable =
    clause.name &&
    binder.declareHoistedLocal(
      clause.name,
      findCommonType(
        binder,
        types.map((type) => createValue(type, exception.code)),
      ) ?? exception.type,
    ).code;
  if (variable && isPlace(variable))
    test = createSequence([createAssignment(variable, exception.code)], test);
  return clause.filter ? createLogical('&&', test, binder.bindCondition(clause.filter)) : test;
}

function bindHandler(
  binder: Binder,
  clauses: readonly CatchClause[],
): Extract<Statement, { kind: 'try' }>['handler'] {
  const variable = createLocal();
  const exception = createValue(binder.getRole('exception'), readVariable(variable));
  const outerException = binder.state.caughtException;
  binder.state.caughtException = exception.code;
  const handledTypes: Type[] = [];
  const branches = clauses.map((clause) =>
    binder.withScope(() => ({
      test: matchClause(binder, exception, clause, handledTypes),
      body: binder.bindBlock(clause.body),
    })),
  );
  binder.state.caughtException = outerException;
  const rethrow = evaluate({ kind: 'throw', operand: exception.code });
  return {
    variable,
    body: branches.reduceRight((rest, { test, body }) => [createIf(test, body, rest)], [rethrow]),
  };
}

/** Lets an exception filter find out that a finalizer of the creator's code ran before it. */
export function markFinalizer(binder: Binder, statements: Statement[]): Statement[] {
  return binder.context.isLibrary
    ? statements
    : [evaluate(callLibrary('noteFinalizer')), ...statements];
}

export function bindTry(
  binder: Binder,
  { body, catches, finalizer }: StatementOf<'try'>,
): Statement {
  return {
    kind: 'try',
    body: binder.bindBlock(body),
    handler: catches.length > 0 ? bindHandler(binder, catches) : undefined,
    finalizer: finalizer ? markFinalizer(binder, binder.bindBlock(finalizer)) : undefined,
  };
}
