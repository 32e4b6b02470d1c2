import type {
  ExpressionSyntax,
  FunctionBody,
  MemberSyntax,
  MethodSyntax,
  PropertySyntax,
} from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import type { CSharpParser } from './CSharpParser';
import { parseMemberBody } from './parseSignature';

// An event is a property and two methods, which `+=` and `-=` call. Only the methods can be virtual.

export type EventHead = Omit<PropertySyntax, 'kind' | 'parameters' | 'getter' | 'setter'>;

const DISPATCH_MODIFIERS = new Set(['abstract', 'virtual', 'override', 'sealed']);
const OPERATORS = { add: '+', remove: '-' };

function createAccessor(
  event: EventHead,
  keyword: string,
  body: FunctionBody | null,
  { start, end }: Span,
): MethodSyntax {
  return {
    ...event,
    kind: 'method',
    name: { ...event.name, text: `${keyword} ${event.name.text}` },
    returnType: null,
    typeParameters: [],
    parameters: [{ name: { start, end: start, text: 'value' }, type: event.type }],
    body,
    start,
    end,
  };
}

function createProperty(event: EventHead, hasField: boolean): PropertySyntax {
  const { start, end } = event;
  const accessor = hasField ? { modifiers: new Set<string>(), body: null, start, end } : null;
  const modifiers = new Set([...event.modifiers].filter((name) => !DISPATCH_MODIFIERS.has(name)));
  return {
    ...event,
    kind: 'property',
    modifiers,
    parameters: [],
    getter: accessor,
    setter: accessor,
  };
}

/** An event that is declared like a field stores its handlers in an automatic property, unless it is abstract. */
export function createFieldEvent(event: EventHead, isInInterface: boolean): MemberSyntax[] {
  const hasField = !isInInterface && !event.modifiers.has('abstract');
  const span = { start: event.end, end: event.end };
  const readName = (text: string): ExpressionSyntax => ({
    kind: 'name',
    name: { ...span, text },
    typeArguments: [],
    ...span,
  });
  const accessors = Object.entries(OPERATORS).map(([keyword, operator]) => {
    const [target, value] = [event.name.text, 'value'].map(readName);
    const body: ExpressionSyntax = { kind: 'assignment', operator, target, value, ...span };
    return createAccessor(event, keyword, hasField ? body : null, span);
  });
  return [createProperty(event, hasField), ...accessors];
}

/** The cursor is at the brace after the name. */
export function parseEventAccessors(parser: CSharpParser, event: EventHead): MemberSyntax[] {
  const accessors = parser.parseBraced(() => {
    if (!parser.isAt('add') && !parser.isAt('remove'))
      parser.fail('expectedToken', { token: 'add' });
    const { text, start } = parser.advance();
    return createAccessor(event, text, parseMemberBody(parser).body, parser.getSpanFrom(start));
  });
  return [createProperty(event, false), ...accessors];
}
