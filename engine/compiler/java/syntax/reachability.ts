import type { ExpressionSyntax, StatementSyntax } from '../../classModel/syntaxTree';
import type { JavaParser } from './JavaParser';

function isAlwaysTrue(condition: ExpressionSyntax | null): boolean {
  return !condition || (condition.kind === 'literal' && condition.value === true);
}

/** True unless it is certain that `statement` cannot complete normally. */
function mayComplete(parser: JavaParser, statement: StatementSyntax): boolean {
  switch (statement.kind) {
    case 'return':
    case 'break':
    case 'continue':
      return false;
    case 'expression':
      return statement.expression.kind !== 'throw';
    case 'block': {
      const last = statement.statements[statement.statements.length - 1];
      return !last || mayComplete(parser, last);
    }
    case 'if':
      return (
        !statement.whenFalse ||
        mayComplete(parser, statement.whenTrue) ||
        mayComplete(parser, statement.whenFalse)
      );
    case 'while':
    case 'for':
      return (
        !isAlwaysTrue(statement.condition) ||
        parser.file.source.slice(statement.start, statement.end).includes('break')
      );
    case 'try':
      return [statement, ...statement.catches].some(({ body }) => mayComplete(parser, body));
    default:
      return true;
  }
}

/** Records the first of `statements` that follows one that cannot complete. */
export function recordUnreachableStatement(
  parser: JavaParser,
  statements: readonly StatementSyntax[],
): void {
  const unreachable = statements.find(
    (_statement, index) => index > 0 && !mayComplete(parser, statements[index - 1]),
  );
  if (unreachable) parser.fileIndex.unreachableStatements.push(unreachable);
}
