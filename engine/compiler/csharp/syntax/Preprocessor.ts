import type { Lexer } from '../../syntax/Lexer';

const DIRECTIVE = /#[ \t]*\w*[^\r\n]*/y;
const INACTIVE_TEXT = /[^]*?(?=^[ \t]*#[ \t]*(if|elif|else|endif)\b)[ \t]*|[^]*/my;
const IGNORED_DIRECTIVES = new Set([
  'region',
  'endregion',
  'pragma',
  'nullable',
  'line',
  'warning',
]);

/** Evaluates directives. A condition is symbols joined by `!`, `&&` and `||`. */
export class Preprocessor {
  private readonly symbols = new Set(['true']);
  private readonly branches: { isActive: boolean; isDecided: boolean }[] = [];

  /** Skips the directive at the lexer's offset, and the text that it makes inactive. */
  scanDirective(lexer: Lexer): 'skip' {
    const start = lexer.offset;
    const [, name = '', argument = ''] =
      /#\s*(\w*)(.*?)(\/\/|$)/.exec(lexer.match(DIRECTIVE) ?? '') ?? [];
    const isConditional = name === 'if' || name === 'elif';
    if (
      (isConditional && /[^\w\s!&|]/.test(argument)) ||
      !this.applyDirective(name, argument.trim())
    ) {
      lexer.reportError(start, 'unsupportedConstruct', { construct: `#${name}${argument}`.trim() });
    }
    if (this.branches.some((branch) => !branch.isActive)) lexer.match(INACTIVE_TEXT);
    return 'skip';
  }

  private evaluateCondition(condition: string): boolean {
    const evaluateTerm = (term: string) =>
      this.symbols.has(term.replace('!', '').trim()) !== term.includes('!');
    return condition.split('||').some((conjunction) => conjunction.split('&&').every(evaluateTerm));
  }

  /** Returns false for a directive that is unknown or has no `#if` to belong to. */
  private applyDirective(name: string, argument: string): boolean {
    if (name === 'if') this.branches.push({ isActive: false, isDecided: false });
    const branch = this.branches[this.branches.length - 1];
    if (branch && (name === 'if' || name === 'elif' || name === 'else')) {
      branch.isActive = !branch.isDecided && (name === 'else' || this.evaluateCondition(argument));
      branch.isDecided ||= branch.isActive;
    } else if (name === 'endif') return !!this.branches.pop();
    else if (name === 'define') this.symbols.add(argument);
    else if (name === 'undef') this.symbols.delete(argument);
    else return IGNORED_DIRECTIVES.has(name);
    return true;
  }
}
