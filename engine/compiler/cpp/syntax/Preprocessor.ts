import type { DiagnosticList } from '../../diagnostics/DiagnosticList';
import type { SourceFile } from '../../diagnostics/SourceFile';
import { isSymbol } from '../../syntax/TokenCursor';
import { CompileError, runWithRecovery } from '../CompileError';
import { evaluateDirectiveCondition } from './evaluateDirectiveCondition';
import type { Macro } from './MacroExpander';
import { MacroExpander, spellTokens } from './MacroExpander';
import type { CppToken } from './tokens';
import { scanTokens } from './tokens';

/** The whole library is always declared, so including one of these has no effect. */
const LIBRARY_HEADERS = new Set(
  `algorithm any array assert.h atomic bits/stdc++.h bitset cassert cctype cerrno cfloat chrono cinttypes ciso646 climits clocale cmath complex
  cstdarg cstdbool cstddef cstdint cstdio cstdlib cstring ctgmath ctime ctype.h deque errno.h exception execution float.h forward_list fstream
  functional glowsmith.h initializer_list inttypes.h iomanip ios iosfwd iostream istream iterator limits limits.h list locale
  locale.h malloc.h map math.h memory memory.h mutex new numeric optional ostream queue random ratio regex set sstream stack
  stdarg.h stdbool.h stddef.h stdexcept stdint.h stdio.h stdlib.h streambuf string string.h string_view strings.h sys/time.h
  sys/types.h thread time.h tuple type_traits typeindex typeinfo unistd.h unordered_map unordered_set utility valarray variant vector`.split(
    /\s+/,
  ),
);

interface ConditionalGroup {
  directive: CppToken;
  isActive: boolean;
  hasTakenBranch: boolean;
}

function parseMacro([name, ...rest]: CppToken[]): Macro {
  if (rest.length === 0 || !isSymbol(rest[0], '(') || rest[0].hasSpaceBefore)
    return { name, parameters: null, body: rest };
  const closeIndex = rest.findIndex((token) => isSymbol(token, ')'));
  if (closeIndex < 0) throw new CompileError(name, 'expectedToken', { token: ')' });
  const parameters = rest
    .slice(1, closeIndex)
    .filter(({ text }) => text !== ',')
    .map(({ text }) => (text === '...' ? '__VA_ARGS__' : text));
  return { name, parameters, body: rest.slice(closeIndex + 1) };
}

function isHeader({ path }: SourceFile): boolean {
  return /\.h(pp)?$/i.test(path);
}

/** Joins a program's files into one token list, in which each file appears once. */
export class Preprocessor {
  readonly expander: MacroExpander;
  private readonly output: CppToken[] = [];
  private readonly includedFiles = new Set<SourceFile>();
  private endToken?: CppToken;

  constructor(
    private readonly files: readonly SourceFile[],
    predefinedMacros: ReadonlyMap<string, Macro>,
    private readonly diagnostics: DiagnosticList,
  ) {
    this.expander = new MacroExpander(new Map(predefinedMacros));
  }

  /** `files` must not be empty. A macro of a source file ends with that file. */
  preprocess(): CppToken[] {
    const { macros } = this.expander;
    for (const file of this.files.filter((candidate) => !isHeader(candidate))) {
      this.includeFile(file);
      if (this.files.length > 1)
        for (const [name, macro] of macros) if (macro.name.file === file) macros.delete(name);
    }
    for (const file of this.files) this.includeFile(file);
    return [...this.output, this.endToken as CppToken];
  }

  private includeFile(file: SourceFile): void {
    if (this.includedFiles.has(file)) return;
    this.includedFiles.add(file);
    const tokens = scanTokens(file, this.diagnostics);
    const groups: ConditionalGroup[] = [];
    const isDirectiveStart = (token: CppToken) => token.isAtLineStart && isSymbol(token, '#');
    for (let start = 0, end = 1; start < tokens.length - 1; start = end++) {
      const isDirective = isDirectiveStart(tokens[start]);
      while (
        end < tokens.length - 1 &&
        !(isDirective ? tokens[end].isAtLineStart : isDirectiveStart(tokens[end]))
      )
        end++;
      const run = tokens.slice(start, end);
      runWithRecovery(this.diagnostics, () => {
        if (isDirective) this.runDirective(run.slice(1), groups);
        else if (groups.every(({ isActive }) => isActive))
          for (const token of this.expander.expand(run)) this.output.push(token);
      });
    }
    for (const { directive } of groups)
      this.diagnostics.reportError(file, directive, 'expectedToken', { token: '#endif' });
    this.endToken = tokens[tokens.length - 1];
  }

  private runDirective([directive, ...operands]: CppToken[], groups: ConditionalGroup[]): void {
    if (!directive) return;
    if (/^(if|ifdef|ifndef|elif|else|endif)$/.test(directive.text))
      return this.runConditional(directive, operands, groups);
    if (!groups.every(({ isActive }) => isActive)) return;
    if (directive.text === 'warning') return;
    if (directive.text === 'pragma' && operands[0]?.text !== 'pack') return;
    if (directive.text === 'error')
      throw new CompileError(directive, 'cppErrorDirective', { text: spellTokens(operands) });
    if (operands.length === 0) throw new CompileError(directive, 'expectedIdentifier');
    if (directive.text === 'define')
      this.expander.macros.set(operands[0].text, parseMacro(operands));
    else if (directive.text === 'undef') this.expander.macros.delete(operands[0].text);
    else if (directive.text === 'include') this.runInclude(directive, operands);
    else
      throw new CompileError(directive, 'unsupportedConstruct', {
        construct: `#${directive.text} ${operands[0].text}`,
      });
  }

  private runConditional(
    directive: CppToken,
    operands: CppToken[],
    groups: ConditionalGroup[],
  ): void {
    const { text } = directive;
    if (text.startsWith('if'))
      groups.push({
        directive,
        isActive: false,
        hasTakenBranch: !groups.every(({ isActive }) => isActive),
      });
    const group = text === 'endif' ? groups.pop() : groups[groups.length - 1];
    if (!group) throw new CompileError(directive, 'misplacedKeyword', { keyword: `#${text}` });
    group.isActive = false;
    if (text === 'endif' || group.hasTakenBranch) return;
    group.isActive = text.endsWith('def')
      ? this.expander.macros.has(operands[0]?.text) === (text === 'ifdef')
      : text === 'else' || evaluateDirectiveCondition(directive, operands, this.expander);
    group.hasTakenBranch = group.isActive;
  }

  private runInclude(directive: CppToken, operands: CppToken[]): void {
    const name =
      operands[0].kind === 'string' ? operands[0].text : spellTokens(operands.slice(1, -1));
    const siblingPath = directive.file.path.replace(/[^/]*$/, () => name);
    const suffix = `/${name.replace(/^(\.\.?\/)+/, '')}`;
    const file =
      this.files.find(({ path }) => path === siblingPath) ??
      this.files.find(({ path }) => `/${path}`.endsWith(suffix));
    if (file && file !== directive.file) this.includeFile(file);
    else if (!LIBRARY_HEADERS.has(name))
      throw new CompileError(directive, 'cppUnknownHeader', { name });
  }
}
