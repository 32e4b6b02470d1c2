import { TOP_LEVEL_METHOD_NAME } from '../../classModel/generation/generateProgram';
import type {
  ImportSyntax,
  MethodSyntax,
  NamespaceSyntax,
  StatementSyntax,
  SyntaxTree,
  TypeDeclarationSyntax,
} from '../../classModel/syntaxTree';
import { DiagnosticList } from '../../diagnostics/DiagnosticList';
import type { SourceText } from '../../diagnostics/SourceFile';
import { SourceFile } from '../../diagnostics/SourceFile';
import { Lexer } from '../../syntax/Lexer';
import { lowerAsyncMethod } from '../asyncFunctions';
import type { FunctionFacts } from './CSharpParser';
import { CSharpParser } from './CSharpParser';
import { createLexicalGrammar } from './lexicalGrammar';
import { createLiteral } from './parseLiteral';
import { isAtModifier, parsePrefix } from './parseMember';
import { createNamedType, parseType, scanOrRewind, scanType } from './parseType';
import { isAtTypeKeyword, parseTypeDeclaration } from './parseTypeDeclaration';

/** Returns null, without moving, before a `using` statement. */
function scanImport(parser: CSharpParser): ImportSyntax | null {
  return scanOrRewind(parser, (): ImportSyntax | null => {
    const isGlobal = parser.accept('global');
    if (!parser.accept('using') || parser.isAt('(')) return null;
    const isStatic = parser.accept('static');
    const alias = parser.isAt('=', 1) ? parser.parseName().text : undefined;
    if (alias) parser.advance();
    const target = alias ? parseType(parser) : scanType(parser);
    if (!target || (parser.isAtIdentifier() && parser.isAt('=', 1))) return null;
    parser.expect(';');
    return { kind: alias ? 'alias' : isStatic ? 'members' : 'namespace', target, alias, isGlobal };
  });
}

function isAtTypeDeclaration(parser: CSharpParser): boolean {
  let distance = 0;
  while (parser.isAt('[', distance)) {
    while (!parser.isAt(']', distance) && parser.peek(distance).kind !== 'end') distance++;
    distance++;
  }
  const firstModifier = parser.peek(distance).text;
  while (isAtModifier(parser, distance)) distance++;
  return (
    isAtTypeKeyword(parser, distance) ||
    ['public', 'private', 'protected', 'internal'].includes(firstModifier)
  );
}

function parseNamespace(parser: CSharpParser): NamespaceSyntax {
  const namespace: NamespaceSyntax = { path: [], imports: [], namespaces: [], types: [] };
  do {
    parser.enterLevel();
    namespace.path.push(parser.parseName().text);
  } while (parser.accept('.'));
  if (parser.accept(';'))
    while (!parser.isAtEnd)
      parser.parseWithRecovery(() => parseNamespaceItem(parser, namespace, null));
  else parser.parseBraced(() => parseNamespaceItem(parser, namespace, null));
  parser.accept(';');
  return namespace;
}

/** Only the top level of a file can have `statements`. */
function parseNamespaceItem(
  parser: CSharpParser,
  namespace: NamespaceSyntax,
  statements: StatementSyntax[] | null,
): void {
  const directive = scanImport(parser);
  if (directive) namespace.imports.push(directive);
  else if (parser.accept('namespace'))
    namespace.namespaces.push(parser.parseNested(() => parseNamespace(parser)));
  else if (statements && !isAtTypeDeclaration(parser)) statements.push(parser.parseStatement());
  else {
    const prefix = parsePrefix(parser);
    if (!isAtTypeKeyword(parser)) parser.fail('expectedToken', { token: 'class' });
    namespace.types.push(parseTypeDeclaration(parser, prefix));
  }
}

function wrapTopLevelStatements(
  statements: StatementSyntax[],
  { returnsValue, hasAwait }: FunctionFacts,
): TypeDeclarationSyntax {
  const span = { start: statements[0].start, end: statements[statements.length - 1].end };
  const anchor = { start: span.start, end: span.start };
  const main: MethodSyntax = {
    kind: 'method',
    name: { ...anchor, text: TOP_LEVEL_METHOD_NAME },
    modifiers: new Set(hasAwait ? ['static', 'async'] : ['static']),
    attributes: [],
    typeParameters: [],
    ...span,
    returnType: createNamedType(returnsValue ? 'int' : 'void', anchor),
    parameters: [
      {
        name: { ...anchor, text: 'args' },
        type: { kind: 'array', element: createNamedType('string', anchor), rank: 1, ...anchor },
      },
    ],
    body: returnsValue
      ? [...statements, { kind: 'return', value: createLiteral(0, 'int32', anchor), ...anchor }]
      : statements,
  };
  return {
    kind: 'type',
    category: 'class',
    name: { ...anchor, text: 'Program' },
    modifiers: new Set(['partial']),
    attributes: [],
    typeParameters: [],
    baseTypes: [],
    members: [lowerAsyncMethod(main)],
    ...span,
  };
}

export function parseFile(text: SourceText, grammar = createLexicalGrammar()): SyntaxTree {
  const file = new SourceFile(text);
  const diagnostics = new DiagnosticList();
  const parser = new CSharpParser(
    new Lexer(file, grammar, diagnostics).scanAllTokens(),
    file,
    diagnostics,
  );
  const root: NamespaceSyntax = { path: [], imports: [], namespaces: [], types: [] };
  const statements: StatementSyntax[] = [];
  while (!parser.isAtEnd)
    parser.parseWithRecovery(() => parseNamespaceItem(parser, root, statements));
  if (statements.length > 0) root.types.push(wrapTopLevelStatements(statements, parser.facts));
  return { file, root, diagnostics: diagnostics.listDiagnostics() };
}
