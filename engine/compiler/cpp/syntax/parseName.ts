import { parseTemplateValue, parseWithExpansion } from './parseExpression';
import type { Parser } from './Parser';
import {
  BUILTIN_KEYWORDS,
  isAtType,
  parsePointerOperators,
  parseTypeId,
  parseTypeSpecifiers,
} from './parseType';
import type { ExpressionNode, Name, NamePart, TemplateArgumentNode, TypeNode } from './syntaxTree';
import type { CppToken } from './tokens';
import { isPreludeToken } from './tokens';
import { hasNoexceptSpecifier } from './syntaxTree';

/** Parses a type or a constant that ends at `,` or `>`. */
export function parseTemplateArgument(
  parser: Parser,
  allowsLogical = true,
): TypeNode | ExpressionNode {
  const { index, token } = parser;
  const type = isAtType(parser)
    ? parser.attempt(() => {
        const candidate = parseTypeId(parser);
        return parser.isAtAny(', > ...') ? candidate : null;
      })
    : null;
  // Types record neither `volatile` nor `noexcept`, so a template could not tell such types apart.
  if (type && /\bvolatile\b/.test(parser.spellFrom(index)))
    parser.reportUnsupported('<volatile T>', token);
  if (type && hasNoexceptSpecifier(type)) parser.reportUnsupported('<T() noexcept>', token);
  return type ?? parseTemplateValue(parser, allowsLogical);
}

function parseTemplateArguments(parser: Parser, allowsLogical: boolean): TemplateArgumentNode[] {
  return parser.parseNested(() => {
    parser.require('<');
    return parser.parseList('>', () =>
      parseWithExpansion(parser, () => parseTemplateArgument(parser, allowsLogical)),
    );
  });
}

function parseOperatorName(parser: Parser): NamePart {
  const token = parser.takeToken();
  if (parser.isAtAny('new delete ->*')) parser.failUnsupported(`operator ${parser.current.text}`);
  if (parser.current.kind === 'string') {
    parser.advance();
    return { token, text: `operator""${parser.advance().text}` };
  }
  if (parser.current.kind !== 'punctuator')
    return {
      token,
      text: 'operator',
      conversionType: parsePointerOperators(parser, parseTypeSpecifiers(parser).type),
    };
  const { text, tokenCount } = parser.peekOperator();
  parser.index += tokenCount;
  const closer = text === '(' ? ')' : text === '[' ? ']' : '';
  if (closer) parser.require(closer);
  return { token, text: `operator${text}${closer}` };
}

export function takeUnreservedIdentifier(parser: Parser): CppToken {
  const token = parser.takeIdentifier();
  return parser.reserved.has(token.text) && !isPreludeToken(token)
    ? parser.fail('unknownName', { name: token.text }, token)
    : token;
}

function parseNamePart(parser: Parser, isType: boolean, isMember: boolean): NamePart {
  const hasTemplateKeyword = parser.accept('template');
  if (parser.isAt('operator')) {
    const part = parseOperatorName(parser);
    if (parser.isAt('<') && !part.conversionType)
      part.templateArguments = parseTemplateArguments(parser, true);
    return part;
  }
  if (parser.accept('~')) return { token: parser.takeIdentifier(), text: '~' };
  const token = takeUnreservedIdentifier(parser);
  const part: NamePart = { token, text: token.text };
  if (!parser.isAt('<')) return part;
  if (isType || hasTemplateKeyword)
    return { ...part, templateArguments: parseTemplateArguments(parser, true) };
  const { index } = parser;
  const isHidden = !isMember && parser.scope.find(token.text) === 'value';
  // An unknown name before `<int>` is parsed as a template, so that it is reported by name.
  const precedesType =
    (parser.isAtAny(BUILTIN_KEYWORDS, 1) || parser.mayBeType(parser.peek(1).text)) &&
    !parser.isAtAny('( {', 2) &&
    !parser.isAt('::', 2) &&
    parser.scope.find(parser.peek(1).text) !== 'value';
  if (
    isHidden ||
    !(precedesType || parser.templates.has(token.text)) ||
    parser.comparisonIndexes.has(index)
  )
    return part;
  // A field that is declared later, such as `count`, can have the name of a function template.
  const isCertain = precedesType || parser.types.has(token.text) || token.text.endsWith('_v');
  part.templateArguments =
    parser.attempt(() => {
      const templateArguments = parseTemplateArguments(parser, isCertain);
      // `f(count < a, b > -1)` is two comparisons, so a unary operator may follow only one argument.
      const precedesOperator =
        parser.isAtAny('( ) ] } , ; << :: . -> ? : / % == != && || = += -=') ||
        (templateArguments.length === 1 && parser.isAtAny('+ - * & ++ -- ['));
      return isCertain || precedesOperator ? templateArguments : null;
    }) ?? undefined;
  if (!part.templateArguments) parser.comparisonIndexes.add(index);
  return part;
}

/** In the position of a `type`, `<` always starts template arguments. */
export function parseName(parser: Parser, position: 'type' | 'expression' | 'member'): Name {
  const isGlobal = parser.accept('::');
  const qualifiers: NamePart[] = [];
  for (;;) {
    const last = parseNamePart(
      parser,
      position === 'type',
      position === 'member' || isGlobal || qualifiers.length > 0,
    );
    if (!parser.accept('::')) return { isGlobal, qualifiers, last };
    if (parser.isAt('*')) parser.failUnsupported(`${last.text}::*`);
    qualifiers.push(last);
  }
}

/** Parses the `::name` that follows `decltype(…)`. */
export function parseNameAfterType(parser: Parser, qualifierType: TypeNode): Name {
  const qualifier = { token: parser.token, text: 'decltype', qualifierType };
  const { qualifiers, last } = parseName(parser, 'member');
  return { isGlobal: false, qualifiers: [qualifier, ...qualifiers], last };
}
