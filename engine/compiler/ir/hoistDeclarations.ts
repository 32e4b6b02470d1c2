import { createAssignment, declareVariable, evaluate, NULL, readVariable } from './builders';
import type { Statement } from './nodes';

/** Turns the declarations of `body` into assignments, and appends them to `declarations`. */
export function hoistDeclarations(
  body: readonly Statement[],
  declarations: Statement[],
): Statement[] {
  return body.map((statement) => {
    if (statement.kind !== 'declare') return statement;
    declarations.push(declareVariable(statement.variable, NULL));
    return {
      ...evaluate(createAssignment(readVariable(statement.variable), statement.value)),
      location: statement.location,
    };
  });
}
