import { inferGenerators } from '../ir/inferGenerators';
import type {
  CompilationInput,
  CompilationOutput,
  LanguageFrontEnd,
  ScriptField,
} from '../languageFrontEnd';
import type { SourceLocation } from '../programInterface';
import { SourceFile } from '../diagnostics/SourceFile';
import { analyzeProgram, completeProgram, generateMain, guardComplexity } from './analyzeProgram';
import { createStarterScript } from './game/createStarterScript';
import {
  findScriptClasses,
  generateExportedFunctions,
  generateScripts,
} from './game/generateScripts';
import { describeField, listInspectorFields } from './game/scriptFields';
import type { Compilation } from './model/Compilation';
import { listApiSections } from './service/describeSymbols';
import { findDefinition, getSignatureHelp, listCompletions } from './service/languageService';

function reportWait(
  { diagnostics, site }: Compilation,
  { files }: CompilationInput,
  location: SourceLocation | undefined,
): void {
  const text = location && 'path' in location && files.find(({ path }) => path === location.path);
  if (!text) return diagnostics.reportError(site.file, site, 'cannotWaitHere');
  const start = text.source
    .split('\n')
    .slice(0, location.line - 1)
    .reduce((offset, line) => offset + line.length + 1, 0);
  diagnostics.reportError(new SourceFile(text), { start, end: start + 1 }, 'cannotWaitHere');
}

function compile(input: CompilationInput): CompilationOutput {
  const { context, syntaxErrors, checkProgram } = analyzeProgram(input);
  const output: CompilationOutput = {
    diagnostics: syntaxErrors,
    program: null,
    exportedFunctions: [],
  };
  // After a syntax error only those are listed, because the gaps in the tree cause false errors.
  if (syntaxErrors.length > 0) return output;
  const { compilation } = context;
  const { diagnostics } = compilation;
  guardComplexity(context, () => {
    checkProgram();
    if (diagnostics.count > 0) return;
    const isGame = input.target === 'game';
    const exportedFunctions = isGame ? generateExportedFunctions(context) : [];
    const program = completeProgram(
      context,
      isGame ? { scripts: generateScripts(context) } : { scripts: [], main: generateMain(context) },
    );
    for (const location of isGame
      ? inferGenerators(
          program,
          exportedFunctions.map(({ target }) => target),
        )
      : [])
      reportWait(compilation, input, location);
    if (diagnostics.count === 0) Object.assign(output, { program, exportedFunctions });
  });
  return { ...output, diagnostics: diagnostics.listDiagnostics() };
}

function listScriptFields(input: CompilationInput, path: string): ScriptField[] | null {
  const { context, checkProgram } = analyzeProgram(input);
  guardComplexity(context, checkProgram);
  const script = findScriptClasses(context).get(path);
  return script
    ? listInspectorFields(context, script).map((field) => ({
        name: field.name,
        declaration: describeField(context, field),
      }))
    : null;
}

export const cppFrontEnd: LanguageFrontEnd = {
  check: (input) => compile(input).diagnostics,
  compile,
  listCompletions,
  getSignatureHelp,
  findDefinition,
  listScriptFields,
  listExportedFunctions: (input) =>
    compile(input).exportedFunctions.map(({ name, parameters, returns }) => ({
      name,
      parameters,
      returns,
    })),
  listApiReference: () => listApiSections(analyzeProgram({ files: [], target: 'game' }).context),
  createStarterScript,
};
