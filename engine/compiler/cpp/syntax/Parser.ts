import type { MessageParameters } from '../../../i18n/messages';
import type { DiagnosticCode, DiagnosticList } from '../../diagnostics/DiagnosticList';
import type { SourceFile, Span } from '../../diagnostics/SourceFile';
import { Scope } from '../../syntax/Scope';
import { TokenCursor } from '../../syntax/TokenCursor';
import type { ExpressionNode } from './syntaxTree';
import type { CppToken } from './tokens';
import { isPreludeToken } from './tokens';
import { spellTokens } from './MacroExpander';

/** Every name that was declared as a type or as a template, in any scope. */
export interface KnownNames {
  types: ReadonlySet<string>;
  /** The library's member types, such as `iterator`, which a program names only after `::`. */
  memberTypes: ReadonlySet<string>;
  templates: ReadonlySet<string>;
  /** The library's internal names, which no script may use. */
  reserved: ReadonlySet<string>;
}

const choicesByTexts = new Map<string, ReadonlySet<string>>();

/** A cursor that knows which names are types and templates, as the C++ grammar requires. */
export class Parser extends TokenCursor {
  override file: SourceFile;
  readonly types: Set<string>;
  readonly memberTypes: Set<string>;
  readonly templates: Set<string>;
  readonly reserved: ReadonlySet<string>;
  /** Tells where a variable hides a type, and where a class template's name needs no arguments. */
  scope = new Scope<'type' | 'value'>();
  className = '';
  returnedValues: (ExpressionNode | null)[] = [];
  /** Each name in an expression so far, with the scope that declares it, if one does. */
  readonly nameUses: { text: string; scope: Parser['scope'] | null }[] = [];
  /** The indexes of the `<` tokens that start no template arguments, so that each is tried once. */
  readonly comparisonIndexes = new Set<number>();

  constructor(tokens: readonly CppToken[], diagnostics: DiagnosticList, knownNames?: KnownNames) {
    super(tokens, tokens[0].file, diagnostics);
    this.file = tokens[0].file;
    this.types = new Set(knownNames?.types);
    this.reserved = knownNames?.reserved ?? new Set();
    this.memberTypes = new Set(knownNames?.memberTypes);
    this.templates = new Set(knownNames?.templates);
  }

  get token(): CppToken {
    return this.current as CppToken;
  }

  /** Unlike `failUnsupported`, this reports during a speculative parse too, and parsing continues. */
  reportUnsupported(construct: string, token: CppToken): void {
    this.diagnostics.reportError(token.file, token, 'unsupportedConstruct', { construct });
  }

  takeToken(): CppToken {
    return this.advance() as CppToken;
  }

  takeIdentifier(): CppToken {
    return this.requireIdentifier() as CppToken;
  }

  isAtIdentifier(distance = 0): boolean {
    return this.peek(distance).kind === 'identifier';
  }

  /** `texts` are punctuators and keywords, separated by spaces. */
  isAtAny(texts: string, distance = 0): boolean {
    const { kind, text } = distance === 0 ? this.tokens[this.index] : this.peek(distance);
    if (kind !== 'punctuator' && kind !== 'keyword') return false;
    let choices = choicesByTexts.get(texts);
    if (!choices) choicesByTexts.set(texts, (choices = new Set(texts.split(' '))));
    return choices.has(text);
  }

  /** Macro expansion moves tokens, so adjacency comes from `hasSpaceBefore` instead of offsets. */
  override peekOperator(): { text: string; tokenCount: number } {
    if (!this.isAt('>'))
      return { text: this.current.kind === 'punctuator' ? this.current.text : '', tokenCount: 1 };
    const isJoined = (text: string, distance: number) =>
      this.isAt(text, distance) && !(this.peek(distance) as CppToken).hasSpaceBefore;
    const shift = isJoined('>', 1) ? '>>' : '>';
    const text = isJoined('=', shift.length) ? `${shift}=` : shift;
    return { text, tokenCount: text.length };
  }

  override reportError(span: Span, code: DiagnosticCode, parameters?: MessageParameters): void {
    this.file = (('file' in span ? span : this.peek(-1)) as CppToken).file;
    super.reportError(span, code, parameters);
  }

  declareType(name: string): void {
    (this.className && isPreludeToken(this.token) && name !== this.className
      ? this.memberTypes
      : this.types
    ).add(name);
    this.scope.entries.set(name, 'type');
  }

  /** Tests whether `name` is a type or a class template in some scope. */
  mayBeType(name: string): boolean {
    return this.types.has(name) || this.scope.find(name) === 'type';
  }

  recordUse(text: string): void {
    let scope: Parser['scope'] | null = this.scope;
    while (scope && !scope.entries.has(text)) scope = scope.parent;
    this.nameUses.push({ text, scope });
  }

  declareValue(name: string): void {
    this.scope.entries.set(name, 'value');
  }

  parseInScope<Node>(parse: () => Node): Node {
    const { scope } = this;
    this.scope = new Scope(scope);
    try {
      return this.parseNested(parse);
    } finally {
      this.scope = scope;
    }
  }

  /** Lists the identifiers, and `this`, from the token at `startIndex` up to the cursor. */
  listNamesFrom(startIndex: number): string[] {
    const tokens = this.tokens.slice(startIndex, this.index);
    const isName = ({ kind, text }: (typeof tokens)[number], index: number) =>
      (kind === 'identifier' || text === 'this') &&
      !/^(\.|->)$/.test(tokens[index - 1]?.text ?? '');
    return [...new Set(tokens.filter(isName).map(({ text }) => text))];
  }

  /** Spells the tokens from `startIndex` up to the cursor. */
  spellFrom(startIndex: number): string {
    return spellTokens(this.tokens.slice(startIndex, this.index) as CppToken[]);
  }

  skipBalanced(opener: string, closer: string): void {
    this.require(opener);
    for (let depth = 1; depth > 0 && !this.isAtEnd; this.advance())
      depth += Number(this.isAt(opener)) - Number(this.isAt(closer));
  }

  skipAttributes(): void {
    while (this.isAt('[') && this.isAt('[', 1)) this.skipBalanced('[', ']');
  }
}
