import { DiagnosticList } from '../../diagnostics/DiagnosticList';
import type { SourceRange } from '../../diagnostics/SourceFile';
import { SourceFile } from '../../diagnostics/SourceFile';
import type {
  CompilationInput,
  CompletionList,
  SignatureHelp,
  SourcePosition,
} from '../../languageFrontEnd';
import { isSymbol } from '../../syntax/TokenCursor';
import { analyzeProgram, guardComplexity } from '../analyzeProgram';
import type { Context } from '../model/Compilation';
import { attempt, PROBE_NAME } from '../model/Compilation';
import { findTemplate, getTypeScope, getStandardScope } from '../model/lookup';
import type { FunctionSymbol, NameSymbol, Scope } from '../model/symbols';
import { listOverloads } from '../model/symbols';
import type { CppToken } from '../syntax/tokens';
import { isPreludeToken, KEYWORDS, scanTokens } from '../syntax/tokens';
import { collectSymbols, describeFunction, describeSymbol, isListed } from './describeSymbols';

interface Probe {
  context: Context;
  symbols: Map<string, NameSymbol>;
  isMemberLookup: boolean;
}

function getSource({ files }: CompilationInput, path: string): string {
  return files.find((file) => file.path === path)?.source ?? '';
}

function listTokens(input: CompilationInput, path: string): CppToken[] {
  return scanTokens(new SourceFile({ path, source: getSource(input, path) }), new DiagnosticList());
}

/** Compiles with `replacement` in place of a range, and returns what a lookup of `PROBE_NAME` in it can find. */
function runProbe(
  input: CompilationInput,
  path: string,
  start: number,
  end: number,
  replacement = PROBE_NAME,
): Probe | null {
  const files = input.files.map((file) =>
    file.path === path
      ? { path, source: file.source.slice(0, start) + replacement + file.source.slice(end) }
      : file,
  );
  const { context, checkProgram } = analyzeProgram({ ...input, files });
  let probe: Probe | null = null;
  context.compilation.onProbe = (lookupContext, memberScope) => {
    const symbols = new Map<string, NameSymbol>();
    for (
      let scope: Scope | null = memberScope ?? lookupContext.scope;
      scope;
      scope = memberScope ? null : scope.parent
    )
      collectSymbols(scope, symbols);
    if (memberScope === getStandardScope(context))
      collectSymbols(context.compilation.libraryScope, symbols);
    probe ??= { context: lookupContext, symbols, isMemberLookup: memberScope !== null };
  };
  guardComplexity(context, checkProgram);
  return probe;
}

export function listCompletions(
  input: CompilationInput,
  { path, offset }: SourcePosition,
): CompletionList {
  const source = getSource(input, path);
  const start =
    offset -
    (/[\w\u00c0-\uffff]*$/.exec(source.slice(Math.max(0, offset - 200), offset))?.[0].length ?? 0);
  const end =
    offset + (/^[\w\u00c0-\uffff]*/.exec(source.slice(offset, offset + 200))?.[0].length ?? 0);
  const isInCode = listTokens(
    { ...input, files: [{ path, source: `${source.slice(0, start)} ${PROBE_NAME}` }] },
    path,
  ).some((token) => isSymbol(token, PROBE_NAME));
  if (!isInCode || /^\d/.test(source.slice(start, offset))) return { start, items: [] };
  // An unfinished statement or declaration parses once something ends it.
  const isAtLineEnd = /^[ \t]*(\r?\n|$)/.test(source.slice(end, end + 200));
  const before = source.slice(Math.max(0, start - 80), start);
  const isInTemplateArguments = /<[\w\s:,]*$/.test(before);
  const endings = [
    ...(isAtLineEnd ? [';', ' name;'] : []),
    '',
    ...(isInTemplateArguments ? ['>(0)'] : []),
  ];
  const probe = endings.reduce<Probe | null>(
    (found, ending) => found ?? runProbe(input, path, start, end, PROBE_NAME + ending),
    null,
  );
  const symbols = probe
    ? [...probe.symbols]
        .filter(
          ([name, symbol]) =>
            isListed(probe.context, name, symbol) &&
            !(probe.isMemberLookup && symbol.membership?.owner.name === name),
        )
        .map(([name, symbol]) => describeSymbol(probe.context, name, symbol))
    : [];
  const followsAccess = /(\.|->|::)\s*$/.test(before);
  return {
    start,
    items: [
      ...symbols,
      ...(followsAccess
        ? []
        : [...KEYWORDS].map((name) => ({ name, kind: 'keyword' as const, signature: name }))),
    ],
  };
}

function findSymbolAt(
  input: CompilationInput,
  { file, start, end, text }: CppToken,
  endOffset = end,
  suffix = '',
): { probe: Probe; symbol: NameSymbol } | null {
  const probe = runProbe(input, file.path, start, endOffset, PROBE_NAME + suffix);
  const symbol = probe?.symbols.get(text);
  return probe && symbol ? { probe, symbol } : null;
}

function listCallTargets({ context }: Probe, symbol: NameSymbol): FunctionSymbol[] {
  const type =
    symbol.kind === 'type' && !findTemplate(symbol) ? attempt(context, symbol.getType) : null;
  const constructors =
    type?.kind === 'class'
      ? attempt(context, () => getTypeScope(context, type).owner?.constructors)
      : null;
  return (constructors ?? listOverloads(symbol)).filter(
    ({ node }) =>
      !node.specifiers.has('implicit') &&
      !node.type.parameters.some(
        ({ type: parameterType }) =>
          parameterType.kind === 'namedType' && parameterType.name.last.text.startsWith('__'),
      ),
  );
}

export function getSignatureHelp(
  input: CompilationInput,
  { path, offset }: SourcePosition,
): SignatureHelp | null {
  const tokens = listTokens(input, path).filter(({ end, kind }) => end <= offset && kind !== 'end');
  let activeParameterIndex = 0;
  for (
    let index = tokens.length - 1, depth = 0;
    index > 0 && !isSymbol(tokens[index], ';');
    index--
  ) {
    const text = tokens[index].kind === 'punctuator' ? tokens[index].text : '';
    depth += Number(/^[)\]}]$/.test(text)) - Number(/^[([{]$/.test(text));
    if (depth === 0 && text === ',') activeParameterIndex++;
    if (depth >= 0) continue;
    const callee = tokens[index - 1];
    if (text !== '(' || callee.kind !== 'identifier') {
      [depth, activeParameterIndex] = [0, 0];
      continue;
    }
    // The arguments can be unfinished, so the probe replaces the rest of the line.
    const lineEnd = offset + (/^[^\n{}]*/.exec(callee.file.source.slice(offset))?.[0].length ?? 0);
    const found = findSymbolAt(input, callee) ?? findSymbolAt(input, callee, lineEnd, '();');
    const overloads = found ? listCallTargets(found.probe, found.symbol).map(describeFunction) : [];
    const activeOverloadIndex = Math.max(
      0,
      overloads.findIndex(({ parameters }) => parameters.length > activeParameterIndex),
    );
    return overloads.length > 0 ? { overloads, activeOverloadIndex, activeParameterIndex } : null;
  }
  return null;
}

export function findDefinition(
  input: CompilationInput,
  { path, offset }: SourcePosition,
): SourceRange | null {
  const name = listTokens(input, path).find(
    ({ kind, start, end }) => kind === 'identifier' && start <= offset && offset <= end,
  );
  const symbol = name && findSymbolAt(input, name)?.symbol;
  const [overload] = listOverloads(symbol);
  const token = overload ? (overload.definition ?? overload).node.token : symbol?.token;
  if (!name || !token || isPreludeToken(token)) return null;
  // The probe has another length than the name, which moved what follows it.
  const shift =
    token.file.path === path && token.start > name.start
      ? name.end - name.start - PROBE_NAME.length
      : 0;
  return new SourceFile({
    path: token.file.path,
    source: getSource(input, token.file.path),
  }).getRange({ start: token.start + shift, end: token.end + shift });
}
