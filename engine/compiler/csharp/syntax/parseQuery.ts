import type {
  ExpressionSyntax,
  Identifier,
  StatementSyntax,
  TypeSyntax,
} from '../../classModel/syntaxTree';
import type { CSharpParser } from './CSharpParser';
import { createNamedType, isTypeKeyword, parseType } from './parseType';

export const QUERY_KEYWORDS = [
  'from',
  'where',
  'select',
  'let',
  'orderby',
  'ascending',
  'descending',
  'group',
  'by',
  'into',
  'join',
  'on',
  'equals',
];

/** A query so far. With several range variables, each item of `source` is a tuple of them. */
interface Query {
  source: ExpressionSyntax;
  variables: Identifier[];
}

export function isAtQuery(parser: CSharpParser): boolean {
  return (
    parser.isAt('from') &&
    (parser.isAtIdentifier(1) || isTypeKeyword(parser.peek(1))) &&
    (parser.isAt('in', 2) || parser.isAt('in', 3))
  );
}

function readName(name: Identifier): ExpressionSyntax {
  return { kind: 'name', name, typeArguments: [], start: name.start, end: name.end };
}

function callOperator(
  target: ExpressionSyntax,
  text: string,
  values: ExpressionSyntax[],
  typeArguments: TypeSyntax[] = [],
): ExpressionSyntax {
  const { start } = values[0] ?? target;
  const callee: ExpressionSyntax = {
    kind: 'member',
    target,
    name: { text, start, end: start },
    typeArguments,
    start,
    end: start,
  };
  return {
    kind: 'call',
    callee,
    arguments: values.map((value) => ({ value })),
    start: target.start,
    end: start,
  };
}

/** Builds a lambda whose first parameter holds `variables`. */
function createLambda(
  variables: Identifier[],
  result: ExpressionSyntax,
  secondParameter?: Identifier,
): ExpressionSyntax {
  const span = { start: result.start, end: result.end };
  const item =
    variables.length === 1 ? variables[0] : { text: '.item', start: span.start, end: span.start };
  const parameters = [item, ...(secondParameter ? [secondParameter] : [])].map((name) => ({
    name,
    type: null,
  }));
  if (variables.length === 1) return { kind: 'lambda', parameters, body: result, ...span };
  const elements = variables.map((name) => ({
    value: { kind: 'declaration' as const, type: createNamedType('var', name), name, ...span },
  }));
  const body: StatementSyntax[] = [
    {
      kind: 'expression',
      expression: {
        kind: 'assignment',
        operator: null,
        target: { kind: 'tuple', elements, ...span },
        value: readName(item),
        ...span,
      },
      ...span,
    },
    { kind: 'return', value: result, ...span },
  ];
  return { kind: 'lambda', parameters, body, ...span };
}

function createTuple(variables: Identifier[], last: ExpressionSyntax): ExpressionSyntax {
  return {
    kind: 'tuple',
    elements: [...variables.map(readName), last].map((value) => ({ value })),
    start: last.start,
    end: last.end,
  };
}

function parseRangeVariable(parser: CSharpParser): { name: Identifier; source: ExpressionSyntax } {
  const type = parser.isAt('in', 1) ? null : parseType(parser);
  const name = parser.parseName();
  parser.require('in');
  const source = parser.parseExpression();
  return { name, source: type ? callOperator(source, 'Cast', [], [type]) : source };
}

function parseJoin(parser: CSharpParser, { source, variables }: Query): Query {
  const inner = parseRangeVariable(parser);
  const keys = [
    createLambda(variables, parser.parseExpressionAfter('on')),
    createLambda([inner.name], parser.parseExpressionAfter('equals')),
  ];
  const group = parser.accept('into') ? parser.parseName() : null;
  const added = group ?? inner.name;
  const selector = createLambda(variables, createTuple(variables, readName(added)), added);
  return {
    source: callOperator(source, group ? 'GroupJoin' : 'Join', [inner.source, ...keys, selector]),
    variables: [...variables, added],
  };
}

function parseOrderings(parser: CSharpParser, { source, variables }: Query): Query {
  let ordered = source;
  do {
    parser.enterLevel();
    const key = createLambda(variables, parser.parseExpression());
    parser.accept('ascending');
    ordered = callOperator(
      ordered,
      (ordered === source ? 'OrderBy' : 'ThenBy') +
        (parser.accept('descending') ? 'Descending' : ''),
      [key],
    );
  } while (parser.accept(','));
  return { source: ordered, variables };
}

/** Returns null before the final `select` or `group`. */
function parseClause(parser: CSharpParser, query: Query): Query | null {
  const { source, variables } = query;
  if (parser.accept('where'))
    return {
      source: callOperator(source, 'Where', [createLambda(variables, parser.parseExpression())]),
      variables,
    };
  if (parser.accept('orderby')) return parseOrderings(parser, query);
  if (parser.accept('join')) return parseJoin(parser, query);
  if (parser.accept('let')) {
    const name = parser.parseName();
    return {
      source: callOperator(source, 'Select', [
        createLambda(variables, createTuple(variables, parser.parseExpressionAfter('='))),
      ]),
      variables: [...variables, name],
    };
  }
  if (!parser.accept('from')) return null;
  const inner = parseRangeVariable(parser);
  const selectors = [
    createLambda(variables, inner.source),
    createLambda(variables, createTuple(variables, readName(inner.name)), inner.name),
  ];
  return {
    source: callOperator(source, 'SelectMany', selectors),
    variables: [...variables, inner.name],
  };
}

function parseProjection(parser: CSharpParser, { source, variables }: Query): ExpressionSyntax {
  if (!parser.accept('group'))
    return callOperator(source, 'Select', [
      createLambda(variables, parser.parseExpressionAfter('select')),
    ]);
  const element = createLambda(variables, parser.parseExpression());
  return callOperator(source, 'GroupBy', [
    createLambda(variables, parser.parseExpressionAfter('by')),
    element,
  ]);
}

/** Translates a query expression into the calls of query operators that it stands for. */
export function parseQuery(parser: CSharpParser): ExpressionSyntax {
  const { start } = parser.advance();
  const first = parseRangeVariable(parser);
  for (
    let query: Query = { source: first.source, variables: [first.name] };
    ;
    parser.enterLevel()
  ) {
    const extended = parseClause(parser, query);
    if (extended) {
      query = extended;
      continue;
    }
    const source = parseProjection(parser, query);
    if (!parser.accept('into')) return { ...source, ...parser.getSpanFrom(start) };
    query = { source, variables: [parser.parseName()] };
  }
}
