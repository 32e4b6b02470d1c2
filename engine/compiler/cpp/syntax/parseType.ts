import { parseClass, parseEnum } from './parseClass';
import { parseAssignment, parseExpression } from './parseExpression';
import { parseName, takeUnreservedIdentifier, parseNameAfterType } from './parseName';
import type { Parser } from './Parser';
import type {
  DeclarationNode,
  FunctionTypeNode,
  Name,
  ParameterNode,
  TypeNode,
} from './syntaxTree';
import { createName, isQualified } from './syntaxTree';
import type { CppToken } from './tokens';

export const BUILTIN_KEYWORDS =
  'void bool char short int long signed unsigned float double __int128 wchar_t char16_t char32_t';
const TYPE_KEYWORDS = `${BUILTIN_KEYWORDS} const volatile auto decltype typename struct class enum union`;
export const SPECIFIER_KEYWORDS =
  'static extern inline constexpr virtual explicit friend typedef mutable register thread_local';

export interface Specifiers {
  type: TypeNode;
  specifiers: Set<string>;
  /** The class or enumeration that the specifiers define. */
  definitions: DeclarationNode[];
}

export interface Declarator {
  name: Name | null;
  type: TypeNode;
  isPack: boolean;
}

export function isTypeName(parser: Parser, name: Name): boolean {
  const { text, templateArguments } = name.last;
  if (!parser.mayBeType(text)) return isQualified(name) && parser.memberTypes.has(text);
  if (isQualified(name) || templateArguments) return true;
  const meaning = parser.scope.find(text);
  return meaning ? meaning === 'type' : !parser.templates.has(text);
}

export function isAtType(parser: Parser): boolean {
  if (parser.isAtAny(TYPE_KEYWORDS)) return true;
  if (!parser.isAtIdentifier() && !parser.isAt('::')) return false;
  if (parser.isAtIdentifier() && !parser.isAt('::', 1) && !parser.mayBeType(parser.current.text))
    return false;
  const { index } = parser;
  const name = parser.attempt(() => parseName(parser, 'expression'));
  parser.index = index;
  return name !== null && isTypeName(parser, name);
}

function getBuiltinName(words: string[]): string {
  const longCount = words.filter((word) => word === 'long').length;
  const base = words.find((word) =>
    /^(void|bool|char|short|float|double|__int128|wchar_t|char16_t|char32_t)$/.test(word),
  );
  if (base === 'double' && longCount > 0) return 'long double';
  const name = base ?? ['int', 'long', 'long long'][Math.min(longCount, 2)];
  if (words.includes('unsigned')) return `unsigned ${name}`;
  return name === 'char' && words.includes('signed') ? 'signed char' : name;
}

/** Tests for a constructor, destructor or conversion function, which have no return type. */
function isAtSpecialFunction(parser: Parser): boolean {
  if (parser.isAtAny('~ operator')) return true;
  if (parser.isAt(parser.className) && parser.isAtAny('( <', 1)) {
    const { index } = parser;
    const isConstructor =
      parser.attempt(() => parseName(parser, 'type')) !== null &&
      parser.isAt('(') &&
      !parser.isAt('*', 1);
    parser.index = index;
    if (isConstructor) return true;
  }
  if (!parser.isAtAny(':: <', 1)) return false;
  const { index } = parser;
  const name = parser.attempt(() => parseName(parser, 'type'));
  parser.index = index;
  const owner = name?.qualifiers[name.qualifiers.length - 1];
  return !!name && !!owner && [owner.text, '~', 'operator'].includes(name.last.text);
}

function parseNamedType(parser: Parser, result: Specifiers): TypeNode {
  if (parser.isAtAny('alignas asm')) parser.failUnsupported(parser.current.text);
  if (parser.isAtAny('struct class union')) return parseClass(parser, result);
  if (parser.isAt('enum')) return parseEnum(parser, result);
  if (parser.accept('auto')) return { kind: 'autoType' };
  if (parser.accept('decltype')) {
    parser.require('(');
    const { index } = parser;
    const type: TypeNode = parser.accept('auto')
      ? { kind: 'autoType', isDecltype: true }
      : {
          kind: 'decltypeType',
          operand: parseExpression(parser),
          spelling: parser.spellFrom(index),
        };
    parser.require(')');
    return parser.isAt('::') ? { kind: 'namedType', name: parseNameAfterType(parser, type) } : type;
  }
  parser.accept('typename');
  if (parser.isAt('decltype')) return parseNamedType(parser, result);
  if (!parser.isAtIdentifier() && !parser.isAt('::')) parser.fail('expectedType');
  return { kind: 'namedType', name: parseName(parser, 'type') };
}

/** With `allowsSpecialFunction`, a missing type gives `void` and the specifier `untyped`. */
export function parseTypeSpecifiers(parser: Parser, allowsSpecialFunction = false): Specifiers {
  const result: Specifiers = {
    type: { kind: 'builtinType', name: 'void' },
    specifiers: new Set(),
    definitions: [],
  };
  const words: string[] = [];
  let namedType: TypeNode | null = null;
  for (;;) {
    parser.skipAttributes();
    if (parser.isAtAny(`const volatile ${SPECIFIER_KEYWORDS}`))
      result.specifiers.add(parser.advance().text);
    else if (!namedType && parser.isAtAny(BUILTIN_KEYWORDS)) words.push(parser.advance().text);
    else if (namedType || words.length > 0) break;
    else if (allowsSpecialFunction && parser.isAt('main') && parser.isAt('(', 1)) words.push('int');
    else if (allowsSpecialFunction && isAtSpecialFunction(parser))
      return { ...result, specifiers: result.specifiers.add('untyped') };
    else namedType = parseNamedType(parser, result);
  }
  // Types do not record `volatile`, on which the choice of an overload for a pointer depends.
  if (result.specifiers.has('volatile') && parser.isAtAny('* & &&'))
    parser.reportUnsupported(`volatile T${parser.current.text}`, parser.token);
  const type = namedType ?? { kind: 'builtinType', name: getBuiltinName(words) };
  return {
    ...result,
    type: result.specifiers.has('const') ? { kind: 'constType', target: type } : type,
  };
}

/** Parses `Class::*`, as the function pointer that expressions/memberPointers.ts describes. */
function parseMemberPointer(parser: Parser, member: TypeNode): TypeNode {
  const owner: TypeNode = { kind: 'namedType', name: createName(takeUnreservedIdentifier(parser)) };
  parser.index += 2;
  const type: FunctionTypeNode =
    member.kind === 'functionType'
      ? member
      : {
          kind: 'functionType',
          target: { kind: 'lvalueReferenceType', target: member },
          parameters: [],
          qualifiers: new Set(['const']),
        };
  const receiver: TypeNode = {
    kind: 'lvalueReferenceType',
    target: type.qualifiers.has('const') ? { kind: 'constType', target: owner } : owner,
  };
  return {
    kind: 'pointerType',
    isToMethod: member.kind === 'functionType',
    target: { ...type, parameters: [{ name: null, type: receiver }, ...type.parameters] },
  };
}

export function parsePointerOperators(parser: Parser, target: TypeNode): TypeNode {
  for (let type = target; ;) {
    if (parser.accept('*')) type = { kind: 'pointerType', target: type };
    else if (parser.isAtIdentifier() && parser.isAt('::', 1) && parser.isAt('*', 2))
      type = parseMemberPointer(parser, type);
    else if (parser.accept('&')) type = { kind: 'lvalueReferenceType', target: type };
    else if (parser.accept('&&')) type = { kind: 'rvalueReferenceType', target: type };
    else if (parser.accept('const')) type = { kind: 'constType', target: type };
    else if (parser.isAt('volatile')) parser.reportUnsupported('T* volatile', parser.takeToken());
    else return type;
  }
}

/** Unlike a variable, a parameter does not record `volatile`. */
function parseParameterType(parser: Parser): TypeNode {
  const { token } = parser;
  const { type, specifiers } = parseTypeSpecifiers(parser);
  // `parseTypeSpecifiers` has reported a pointer or a reference.
  if (specifiers.has('volatile') && !parser.isAtAny('* & &&'))
    parser.reportUnsupported('f(volatile T)', token);
  return type;
}

export function parseParameter(parser: Parser): ParameterNode {
  if (parser.isAt('...')) {
    const token = parser.takeToken();
    // The macro `va_start` reads this parameter.
    const name: CppToken = { ...token, kind: 'identifier', text: '__builtin_va_rest' };
    return {
      name,
      type: { kind: 'namedType', name: createName(token, '__builtin_va_list') },
      isEllipsis: true,
    };
  }
  const { index } = parser;
  const { name, type, isPack } = parseDeclarator(parser, parseParameterType(parser), 'parameter');
  const packNames = isPack
    ? parser.listNamesFrom(index).filter((text) => text !== name?.last.text)
    : undefined;
  return {
    name: name?.last.token ?? null,
    type,
    packNames,
    defaultValue: parser.accept('=') ? parseAssignment(parser) : undefined,
  };
}

/** Parses `(parameters) const noexcept -> Type`. */
export function parseFunctionSuffix(parser: Parser, target: TypeNode): FunctionTypeNode {
  parser.require('(');
  if (parser.isAt('void') && parser.isAt(')', 1)) parser.advance();
  const type: FunctionTypeNode = {
    kind: 'functionType',
    target,
    parameters: parser
      .parseList(')', () => [
        parseParameter(parser),
        ...(parser.isAt('...') ? [parseParameter(parser)] : []),
      ])
      .flat(),
    qualifiers: new Set(),
  };
  for (;;) {
    if (parser.accept('->')) type.target = parseTypeId(parser);
    else if (
      parser.isAtAny('const & && noexcept throw mutable constexpr') ||
      parser.isAt('override') ||
      parser.isAt('final')
    ) {
      const { text } = parser.advance();
      if (!parser.isAt('false', 1)) type.qualifiers.add(text);
      if ((text === 'noexcept' || text === 'throw') && parser.isAt('('))
        parser.skipBalanced('(', ')');
    } else return type;
  }
}

/** `variable` is a position in which parentheses can also hold an initializer. */
type DeclaratorPosition = 'variable' | 'member' | 'parameter' | 'abstract';

function parseSuffixes(parser: Parser, target: TypeNode, position: DeclaratorPosition): TypeNode {
  if (parser.isAt('[') && !parser.isAt('[', 1)) {
    parser.advance();
    const length = parser.isAt(']') ? null : parseExpression(parser);
    parser.require(']');
    return {
      kind: 'arrayType',
      length,
      target: parser.parseNested(() => parseSuffixes(parser, target, position)),
    };
  }
  if (!parser.isAt('(')) return target;
  if (position !== 'variable') return parseFunctionSuffix(parser, target);
  parser.index++;
  const isCertain =
    parser.isAtAny(') const struct [ ...') && !(parser.isAt('[') && !parser.isAt('[', 1));
  const startsParameter = isAtType(parser) || (parser.isAtIdentifier() && parser.isAtIdentifier(1));
  parser.index--;
  if (isCertain) return parseFunctionSuffix(parser, target);
  const closeIndex = parser.index;
  parser.skipBalanced('(', ')');
  const hasBody = parser.isAtAny('{ const');
  parser.index = closeIndex;
  if (hasBody) return parseFunctionSuffix(parser, target);
  const type = startsParameter ? parser.attempt(() => parseFunctionSuffix(parser, target)) : null;
  if (type && !type.parameters.some((parameter) => namesValue(parser, parameter.type))) return type;
  parser.index = closeIndex;
  return target;
}

function namesValue(parser: Parser, type: TypeNode): boolean {
  if ('target' in type) return namesValue(parser, type.target);
  return (
    type.kind === 'namedType' &&
    !type.isElaborated &&
    !isQualified(type.name) &&
    parser.scope.find(type.name.last.text) === 'value'
  );
}

export function parseDeclarator(
  parser: Parser,
  baseType: TypeNode,
  position: DeclaratorPosition,
): Declarator {
  return parser.parseNested(() => {
    const type = parsePointerOperators(parser, baseType);
    if (
      parser.isAt('(') &&
      (parser.isAtAny('* & &&', 1) ||
        (position !== 'abstract' &&
          parser.isAtIdentifier(1) &&
          parser.isAt(')', 2) &&
          parser.isAt('(', 3)) ||
        (parser.isAt('::', 2) && parser.isAt('*', 3)))
    ) {
      // The suffixes after the parentheses apply first, so the inner declarator is parsed last.
      const innerIndex = parser.index + 1;
      parser.skipBalanced('(', ')');
      if (position === 'parameter' && !parser.isAtAny('( [')) parser.fail('expectedType');
      const outerType = parseSuffixes(parser, type, 'member');
      const endIndex = parser.index;
      parser.index = innerIndex;
      const declarator = parseDeclarator(parser, outerType, position);
      parser.require(')');
      parser.index = endIndex;
      return declarator;
    }
    const isPack = position === 'parameter' && parser.accept('...');
    const hasName =
      position !== 'abstract' && (parser.isAtIdentifier() || parser.isAtAny('operator ~'));
    const name = hasName ? parseName(parser, 'type') : null;
    const isFunction = !!name && /^(~$|operator\b)/.test(name.last.text);
    return { name, isPack, type: parseSuffixes(parser, type, isFunction ? 'member' : position) };
  });
}

export function parseTypeId(parser: Parser): TypeNode {
  return parseDeclarator(parser, parseTypeSpecifiers(parser).type, 'abstract').type;
}
