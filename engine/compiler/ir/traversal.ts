import type { Expression, Statement } from './nodes';

/** Lists the operands of `node` in the order of their evaluation. A closure's body is not one. */
export function listChildExpressions(node: Expression): Expression[] {
  switch (node.kind) {
    case 'field':
      return [node.object];
    case 'element':
      return [node.array, node.index];
    case 'assign':
      return [node.target, node.value];
    case 'reference':
      return [node.target];
    case 'concatenate':
      return node.parts;
    case 'conditional':
      return [node.condition, node.whenTrue, node.whenFalse];
    case 'sequence':
      return [...node.effects, node.result];
    case 'callClosure':
      return [node.callee, ...node.arguments];
    case 'record':
      return node.fields.map(({ value }) => value);
    case 'arrayLiteral':
      return node.elements;
    case 'newArray':
      return node.fill ? [node.length, node.fill] : [node.length];
    default:
      if ('left' in node) return [node.left, node.right];
      if ('operand' in node) return [node.operand];
      if ('receiver' in node) return [node.receiver, ...node.arguments];
      return 'arguments' in node ? node.arguments : [];
  }
}

function listParts(node: Statement): {
  expressions: (Expression | undefined)[];
  bodies: (Statement[] | undefined)[];
} {
  switch (node.kind) {
    case 'evaluate':
      return { expressions: [node.expression], bodies: [] };
    case 'declare':
    case 'return':
      return { expressions: [node.value], bodies: [] };
    case 'block':
      return { expressions: [], bodies: [node.body] };
    case 'if':
      return { expressions: [node.condition], bodies: [node.whenTrue, node.whenFalse] };
    case 'loop':
      return { expressions: [node.condition, node.update], bodies: [node.body] };
    case 'switch':
      return { expressions: [node.value], bodies: node.cases.map(({ body }) => body) };
    case 'try':
      return { expressions: [], bodies: [node.body, node.handler?.body, node.finalizer] };
    default:
      return { expressions: [], bodies: [] };
  }
}

/** Visits every expression of `statements` with the statement that holds it, outside closures. */
export function visitExpressions(
  statements: readonly Statement[],
  visit: (expression: Expression, statement: Statement) => void,
): void {
  for (const statement of statements) {
    const { expressions, bodies } = listParts(statement);
    const pending = expressions.filter((expression) => expression !== undefined);
    for (let node = pending.pop(); node; node = pending.pop()) {
      for (const child of listChildExpressions(node)) pending.push(child);
      visit(node, statement);
    }
    for (const body of bodies) visitExpressions(body ?? [], visit);
  }
}
