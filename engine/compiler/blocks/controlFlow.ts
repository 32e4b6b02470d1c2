import type { CheckedStatement } from './checkedNodes';

function hasBreak(statements: readonly CheckedStatement[]): boolean {
  return statements.some(
    (statement) =>
      statement.kind === 'break' ||
      (statement.kind === 'if' && statement.branches.some(({ body }) => hasBreak(body))),
  );
}

/** Whether what follows `statement` can run. */
function canComplete(statement: CheckedStatement): boolean {
  switch (statement.kind) {
    case 'break':
    case 'return':
      return false;
    case 'if':
      return (
        statement.branches.every(({ condition }) => condition) ||
        statement.branches.some(({ body }) => canCompleteLast(body))
      );
    case 'while':
      return (
        statement.condition.kind !== 'constant' ||
        !statement.condition.value ||
        hasBreak(statement.body)
      );
    default:
      return true;
  }
}

/** Whether the end of a checked list is reachable. Only comments can follow a statement that does not complete. */
export function canCompleteLast(statements: readonly CheckedStatement[]): boolean {
  let index = statements.length - 1;
  while (statements[index]?.kind === 'comment') index -= 1;
  return index < 0 || canComplete(statements[index]);
}

/** Lists `statements` and those nested in them. */
export function listStatements(statements: readonly CheckedStatement[]): CheckedStatement[] {
  return statements.flatMap((statement) => {
    const nested =
      statement.kind === 'if'
        ? statement.branches.flatMap(({ body }) => body)
        : 'body' in statement
          ? statement.body
          : [];
    return [statement, ...listStatements(nested)];
  });
}
