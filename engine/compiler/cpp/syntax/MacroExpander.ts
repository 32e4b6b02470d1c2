import { DiagnosticList } from '../../diagnostics/DiagnosticList';
import { SourceFile } from '../../diagnostics/SourceFile';
import { isSymbol, MAX_NESTING_DEPTH } from '../../syntax/TokenCursor';
import { CompileError } from '../CompileError';
import type { CppToken } from './tokens';
import { scanTokens } from './tokens';
import { encodeByteText } from '../library/byteStrings';

export interface Macro {
  name: CppToken;
  /** Null for an object-like macro. A variadic one ends with `__VA_ARGS__`. */
  parameters: string[] | null;
  body: CppToken[];
}

/** `hiddenNames` are the macros whose expansion produced the token. */
type ExpandedToken = CppToken & { hiddenNames?: readonly string[] };

const MAX_EXPANDED_TOKEN_COUNT = 200_000;

export function spellTokens(tokens: readonly CppToken[]): string {
  return tokens
    .map(({ kind, text, hasSpaceBefore }, index) => {
      const spelling =
        kind === 'string' ? JSON.stringify(text) : kind === 'character' ? `'${text}'` : text;
      return index > 0 && hasSpaceBefore ? ` ${spelling}` : spelling;
    })
    .join('');
}

function pasteTokens(left: CppToken, right: CppToken): CppToken[] {
  const file = new SourceFile({
    path: left.file.path,
    source: spellTokens([left]) + spellTokens([right]),
  });
  return scanTokens(file, new DiagnosticList()).slice(0, -1);
}

/** Pops `(a, b)` from the reversed token list `pending`. */
function takeArguments(name: CppToken, parameters: string[], pending: CppToken[]): CppToken[][] {
  const values: CppToken[][] = [[]];
  pending.pop();
  for (let depth = 0, token = pending.pop(); ; token = pending.pop()) {
    if (!token) throw new CompileError(name, 'expectedToken', { token: ')' });
    if (isSymbol(token, '(')) depth++;
    if (isSymbol(token, ')') && --depth < 0) break;
    if (depth === 0 && isSymbol(token, ',') && parameters[values.length - 1] !== '__VA_ARGS__')
      values.push([]);
    else values[values.length - 1].push(token);
  }
  if (parameters[values.length] === '__VA_ARGS__') values.push([]);
  if (values.length !== Math.max(1, parameters.length))
    throw new CompileError(name, 'wrongElementCount', { expected: parameters.length });
  return values;
}

function expandBuiltinMacro(token: CppToken): CppToken {
  if (isSymbol(token, '__FILE__'))
    return { ...token, kind: 'string', text: encodeByteText(token.file.path) };
  return isSymbol(token, '__LINE__')
    ? { ...token, kind: 'number', text: String(token.file.getLine(token.start)) }
    : token;
}

export class MacroExpander {
  private expandedCount = 0;

  constructor(readonly macros: Map<string, Macro>) {}

  expand(tokens: readonly CppToken[], depth = 0): CppToken[] {
    const output: CppToken[] = [];
    const pending: ExpandedToken[] = [...tokens].reverse();
    for (let token = pending.pop(); token; token = pending.pop()) {
      const macro =
        token.kind === 'identifier' || token.kind === 'keyword'
          ? this.macros.get(token.text)
          : undefined;
      const isInvoked =
        macro &&
        !token.hiddenNames?.includes(token.text) &&
        (!macro.parameters || (pending.length > 0 && isSymbol(pending[pending.length - 1], '(')));
      if (!isInvoked) {
        output.push(expandBuiltinMacro(token));
        continue;
      }
      const values = macro.parameters ? takeArguments(token, macro.parameters, pending) : [];
      const replacement = this.substitute(macro, values, depth);
      const hiddenNames = [...(token.hiddenNames ?? []), token.text];
      this.expandedCount += replacement.length + 1;
      if (
        depth + hiddenNames.length > MAX_NESTING_DEPTH ||
        this.expandedCount > MAX_EXPANDED_TOKEN_COUNT
      )
        throw new CompileError(token, 'tooComplex');
      for (let index = replacement.length - 1; index >= 0; index--) {
        const item = replacement[index];
        pending.push({
          ...item,
          file: token.file,
          start: token.start,
          end: token.end,
          hasSpaceBefore: index === 0 ? token.hasSpaceBefore : item.hasSpaceBefore,
          hiddenNames: [...hiddenNames, ...(item.hiddenNames ?? [])],
        });
      }
    }
    return output;
  }

  private substitute(
    { parameters, body }: Macro,
    values: CppToken[][],
    depth: number,
  ): ExpandedToken[] {
    const findValue = (token?: CppToken) =>
      token?.kind === 'identifier' ? values[parameters?.indexOf(token.text) ?? -1] : undefined;
    let output: CppToken[] = [];
    for (let index = 0; index < body.length; index++) {
      const [token, next] = [body[index], body[index + 1]];
      const [value, nextValue] = [findValue(token), findValue(next)];
      if (isSymbol(token, '#') && nextValue) {
        output.push({ ...token, kind: 'string', text: spellTokens(nextValue) });
        index++;
      } else if (isSymbol(token, '##') && next) {
        const [first, ...rest] = nextValue ?? [next];
        const left = output.pop();
        if (left && first) output = output.concat(pasteTokens(left, first), rest);
        else if (left && !isSymbol(left, ',')) output.push(left);
        index++;
      } else if (value)
        output = output.concat(
          next && isSymbol(next, '##') ? value : this.expand(value, depth + 1),
        );
      else output.push(token);
    }
    return output;
  }
}
