import {
  parseAssignment,
  parseInitializer,
  parseParenthesized,
  parseConditional,
} from './parseExpression';
import { parseName, parseTemplateArgument } from './parseName';
import type { Parser } from './Parser';
import { parseStatement } from './parseStatement';
import type { Specifiers } from './parseType';
import {
  parseDeclarator,
  parsePointerOperators,
  parseTypeId,
  parseTypeSpecifiers,
  parseFunctionSuffix,
} from './parseType';
import type {
  DeclarationNode,
  FunctionNode,
  FunctionTypeNode,
  Name,
  TemplateParameterNode,
  VariableNode,
  TypeNode,
} from './syntaxTree';
import { createName, hasNoexceptSpecifier, isQualified } from './syntaxTree';
import { isPreludeToken } from './tokens';
import type { CppToken } from './tokens';
import { extractTemplateParameters } from './parseLambda';

type Position = 'namespace' | 'member' | 'local';

function parseTemplateParameter(parser: Parser, index: number): TemplateParameterNode {
  const isTemplate = parser.accept('template');
  if (isTemplate) parser.skipBalanced('<', '>');
  const isType = parser.isAtAny('class typename') && !parser.isAtAny(':: <', 2);
  if (isType) parser.advance();
  const declarator = isType
    ? null
    : parseDeclarator(parser, parseTypeSpecifiers(parser).type, 'parameter');
  const valueType = declarator?.type ?? null;
  const isPack = declarator?.isPack ?? parser.accept('...');
  const name =
    (isType && parser.isAtIdentifier() ? parser.advance() : declarator?.name?.last)?.text ??
    `(unnamed ${index})`;
  parser.scope.entries.set(name, isType ? 'type' : 'value');
  if (isTemplate) parser.templates.add(name);
  return {
    name,
    valueType,
    isPack,
    defaultValue: parser.accept('=') ? parseTemplateArgument(parser) : undefined,
  };
}

function parseTemplate(parser: Parser, position: Position): DeclarationNode[] {
  const token = parser.takeToken();
  if (!parser.accept('<')) {
    // An explicit instantiation has no effect, because templates are instantiated on use.
    parseDeclaration(parser, position);
    return [];
  }
  return parser.parseInScope(() => {
    const parameters = parser.parseList('>', () => parseTemplateParameter(parser, parser.index));
    if (parser.isAtAny('class struct union using')) parser.templates.add(parser.peek(1).text);
    const [declaration] = parseDeclaration(parser, position, true);
    if (!declaration) parser.fail('expectedType');
    if (declaration.kind === 'variable' && !isQualified(declaration.name))
      parser.templates.add(declaration.token.text);
    if (declaration.kind === 'template' && declaration.isAbbreviated)
      return [
        {
          kind: 'template',
          token,
          parameters: [...parameters, ...declaration.parameters],
          declaration: declaration.declaration,
        },
      ];
    return [
      declaration.kind === 'friendClass'
        ? declaration
        : { kind: 'template', token, parameters, declaration },
    ];
  });
}

/** Types record neither `volatile` nor `noexcept`, so an alias would lose them. */
function createAlias(
  parser: Parser,
  token: CppToken,
  type: TypeNode,
  isVolatile: boolean,
): DeclarationNode {
  if (isVolatile) parser.reportUnsupported('using U = volatile T', token);
  if (hasNoexceptSpecifier(type)) parser.reportUnsupported('using U = T() noexcept', token);
  return { kind: 'alias', token, type };
}

function parseUsing(parser: Parser): DeclarationNode {
  const token = parser.takeToken();
  if (parser.accept('namespace'))
    return { kind: 'usingDirective', token, name: parseName(parser, 'type') };
  parser.accept('typename');
  const name = parseName(parser, 'type');
  if (!parser.accept('='))
    return { kind: 'usingDeclaration', token, name, isPack: parser.accept('...') };
  const { index } = parser;
  const type = parseTypeId(parser);
  parser.declareType(name.last.text);
  return createAlias(parser, name.last.token, type, /\bvolatile\b/.test(parser.spellFrom(index)));
}

function parseNamespace(parser: Parser): DeclarationNode[] {
  const isInline = parser.accept('inline');
  parser.advance();
  if (parser.isAt('{'))
    return parser.parseBraced(() => parseDeclaration(parser, 'namespace')).flat();
  const { qualifiers, last } = parseName(parser, 'type');
  if (parser.accept('='))
    return [{ kind: 'namespaceAlias', token: last.token, name: parseName(parser, 'type') }];
  const members = parser.parseInScope(() =>
    parser.parseBraced(() => parseDeclaration(parser, 'namespace')).flat(),
  );
  return [...qualifiers, last].reduceRight<DeclarationNode[]>(
    (inner, { token }) => [{ kind: 'namespace', token, isInline, members: inner }],
    members,
  );
}

/** Parses the member initializers and the body of `node`. */
export function parseFunctionBody(parser: Parser, node: FunctionNode): void {
  const { returnedValues, className } = parser;
  parser.returnedValues = node.returnedValues;
  parser.className = '';
  try {
    parser.parseInScope(() => {
      for (const { text } of node.name.qualifiers)
        if (parser.types.has(text)) parser.declareType(text);
      for (const { name } of node.type.parameters) if (name) parser.declareValue(name.text);
      if (parser.isAt('try')) {
        // The handlers of a constructor or destructor would also cover its members, and rethrow.
        if (node.specifiers.has('untyped')) parser.failUnsupported(`${node.token.text}() try`);
        node.body = [parseStatement(parser)];
        return;
      }
      if (parser.accept(':'))
        do
          node.memberInitializers.push({
            name: parseName(parser, 'type'),
            initializer: parseInitializer(parser) ?? parser.fail('expectedToken', { token: '(' }),
          });
        while (parser.accept(','));
      node.body = parser.parseBraced(() => parseStatement(parser));
    });
  } finally {
    Object.assign(parser, { returnedValues, className });
  }
}

function parseFunction(
  parser: Parser,
  name: Name,
  type: FunctionTypeNode,
  declaredSpecifiers: Set<string>,
): FunctionNode {
  const { token, text, conversionType } = name.last;
  const specifiers = new Set(declaredSpecifiers);
  if (specifiers.has('untyped') && text !== '~' && !conversionType) specifiers.add('constructor');
  const node: FunctionNode = {
    kind: 'function',
    token,
    name,
    type: { ...type, target: conversionType ?? type.target },
    specifiers,
    memberInitializers: [],
    body: null,
    returnedValues: [],
  };
  if (isPreludeToken(token) && parser.accept('requires'))
    node.constraint = parseParenthesized(parser);
  if (parser.accept('=')) {
    if (!parser.isAtAny('default delete') && !parser.isAt('0'))
      parser.fail('unexpectedToken', { token: parser.current.text });
    specifiers.add(parser.advance().text.replace('0', 'pure'));
  } else if (parser.isAtAny('{ : try')) parseFunctionBody(parser, node);
  return node;
}

function createHiddenField(
  position: CppToken,
  text: string,
  type: TypeNode,
  specifiers: ReadonlySet<string>,
): VariableNode {
  const token = { ...position, text };
  return { kind: 'variable', token, name: createName(token), type, specifiers, initializer: null };
}

/** Parses `name` or `[first, second]`, without an initializer. */
export function parseVariableHead(
  parser: Parser,
  { type: baseType, specifiers }: Specifiers,
  isMember = false,
): VariableNode {
  const { index, token } = parser;
  const type = parsePointerOperators(parser, baseType);
  if (parser.accept('[')) {
    const bindings = parser.parseList(']', () => parser.takeIdentifier());
    for (const { text } of bindings) parser.declareValue(text);
    return {
      kind: 'variable',
      token,
      name: createName(token, `(binding ${index})`),
      type,
      specifiers,
      initializer: null,
      bindings,
    };
  }
  if (isMember && parser.isAt(':'))
    return createHiddenField(token, `(padding ${index})`, type, specifiers);
  const declarator = parseDeclarator(
    parser,
    type,
    isMember || specifiers.has('untyped') ? 'member' : 'variable',
  );
  const name = declarator.name ?? parser.fail('expectedIdentifier');
  if (specifiers.has('typedef')) parser.declareType(name.last.text);
  else if (declarator.type.kind !== 'functionType' && !isQualified(name))
    parser.declareValue(name.last.text);
  return {
    kind: 'variable',
    token: name.last.token,
    name,
    type: declarator.type,
    specifiers,
    initializer: null,
  };
}

function parseSimpleDeclaration(
  parser: Parser,
  position: Position,
  isTemplate: boolean,
): DeclarationNode[] {
  const head = parseTypeSpecifiers(parser, position !== 'local');
  const { specifiers, definitions: declarations } = head;
  if (specifiers.has('friend') && head.type.kind === 'namedType' && parser.accept(';'))
    return [{ kind: 'friendClass', token: head.type.name.last.token }];
  if (parser.accept(';')) {
    const [tag] = declarations;
    if (tag?.kind !== 'class' || !tag.token.text.startsWith('(')) return declarations;
    if (position !== 'member' || !tag.specifiers.has('union'))
      parser.failUnsupported(tag.specifiers.has('union') ? 'union { … };' : 'struct { … };');
    return [
      tag,
      createHiddenField(tag.token, `(union ${parser.index})`, head.type, new Set(['anonymous'])),
    ];
  }
  if (declarations.length > 0 && (parser.current.kind === 'keyword' || parser.isAtEnd)) {
    parser.expect(';');
    return declarations;
  }
  do {
    const variable = parseVariableHead(
      parser,
      head,
      position === 'member' || specifiers.has('typedef'),
    );
    const { token, name, type } = variable;
    if (specifiers.has('typedef'))
      declarations.push(createAlias(parser, token, type, specifiers.has('volatile')));
    else if (type.kind === 'functionType') {
      if (isTemplate && !specifiers.has('untyped')) parser.templates.add(name.last.text);
      const parameters = extractTemplateParameters(parser, type);
      const node = parseFunction(parser, name, type, specifiers);
      if (node.body && position === 'local') parser.fail('misplacedDeclaration', {}, token);
      declarations.push(
        parameters.length > 0
          ? { kind: 'template', token, parameters, declaration: node, isAbbreviated: true }
          : node,
      );
      if (node.body) return declarations;
    } else {
      const bitWidth =
        position === 'member' && parser.accept(':') ? parseConditional(parser) : undefined;
      declarations.push({ ...variable, bitWidth, initializer: parseInitializer(parser) });
    }
  } while (parser.accept(','));
  // g++ reports an unfinished declaration of a variable at the token that follows it.
  if (position !== 'member' && !parser.isAt(';'))
    parser.reportError(parser.current, 'expectedToken', { token: ';' });
  else parser.expect(';');
  return declarations;
}

export function parseDeclaration(
  parser: Parser,
  position: Position,
  isTemplate = false,
): DeclarationNode[] {
  return parser.parseNested((): DeclarationNode[] => {
    parser.skipAttributes();
    const { token } = parser;
    if (parser.accept(';')) return [];
    if (parser.isAt('template') && position !== 'local') return parseTemplate(parser, position);
    if (parser.isAt('namespace', parser.isAt('inline') ? 1 : 0) && position !== 'member')
      return parseNamespace(parser);
    if (position === 'member' && parser.isAtAny('public protected private')) {
      parser.advance();
      parser.expect(':');
      return [{ kind: 'access', token }];
    }
    if (parser.isAt('extern') && parser.peek(1).kind === 'string') {
      parser.index += 2;
      return parser.isAt('{')
        ? parser.parseBraced(() => parseDeclaration(parser, position)).flat()
        : parseDeclaration(parser, position);
    }
    if (parser.accept('static_assert')) {
      parser.require('(');
      const [condition] = parser.parseList(')', () => parseAssignment(parser));
      return [
        { kind: 'staticAssert', token, condition: condition ?? parser.fail('expectedExpression') },
      ];
    }
    if (position === 'namespace' && parser.isAt('(', 1) && parser.templates.has(token.text)) {
      const type = parseFunctionSuffix(parser, parseTypeSpecifiers(parser).type);
      parser.expect(';');
      return [{ kind: 'deductionGuide', token, type }];
    }
    if (!parser.isAt('using')) return parseSimpleDeclaration(parser, position, isTemplate);
    const declarations = [parseUsing(parser)];
    while (parser.accept(','))
      declarations.push({ kind: 'usingDeclaration', token, name: parseName(parser, 'type') });
    parser.expect(';');
    return declarations;
  });
}

export function parseTranslationUnit(parser: Parser): DeclarationNode[] {
  const declarations: DeclarationNode[] = [];
  while (!parser.isAtEnd)
    for (const node of parser.parseWithRecovery(() => parseDeclaration(parser, 'namespace')) ?? [])
      declarations.push(node);
  return declarations;
}
