import type { Diagnostic } from '../diagnostics/DiagnosticList';
import type { SourceRange } from '../diagnostics/SourceFile';
import { inferGenerators } from '../ir/inferGenerators';
import type {
  ApiReferenceSection,
  CompilationInput,
  CompilationOutput,
  CompletionList,
  LanguageFrontEnd,
  ScriptField,
  SharedSignature,
  SignatureHelp,
  SourcePosition,
} from '../languageFrontEnd';
import { checkUserCode, guardComplexity } from './analyzeProgram';
import { Compilation } from './Compilation';
import type { Dialect } from './dialect';
import {
  findScriptClasses,
  generateExportedFunctions,
  generateScripts,
} from './game/generateScripts';
import { describeField, listInspectorFields } from './game/scriptFields';
import { BodyBinder } from './generation/BodyBinder';
import { completeProgram, generateMain } from './generation/generateProgram';
import type { BindingObserver } from './service/BindingObserver';
import { describeGameplayApi } from './service/describeSymbols';
import { LanguageService } from './service/LanguageService';
import { NO_SUBSTITUTION } from './symbols/types';
import { SyntaxTreeCache } from './SyntaxTreeCache';

type GeneratedProgram = Omit<CompilationOutput, 'diagnostics'>;

const NO_PROGRAM: GeneratedProgram = { program: null, exportedFunctions: [] };

function generateGame(bodies: BodyBinder): GeneratedProgram {
  const { compilation } = bodies;
  const exportedFunctions = generateExportedFunctions(bodies);
  const program = completeProgram(bodies, { scripts: generateScripts(bodies) });
  for (const location of inferGenerators(
    program,
    exportedFunctions.map(({ target }) => target),
  )) {
    const { path, line } = location && 'path' in location ? location : { path: '', line: 1 };
    const { file } =
      compilation.userTrees.find((tree) => tree.file.path === path) ?? compilation.userTrees[0];
    compilation.reportError(file, file.getLineSpan(line), 'cannotWaitHere');
  }
  return {
    program,
    exportedFunctions: exportedFunctions.filter(({ target }) => !target.isGenerator),
  };
}

function generateOutput(bodies: BodyBinder): CompilationOutput {
  const { diagnostics, input } = bodies.compilation;
  const generated = guardComplexity(bodies, () => {
    checkUserCode(bodies);
    if (diagnostics.count > 0) return null;
    return input.target === 'game'
      ? generateGame(bodies)
      : {
          ...NO_PROGRAM,
          program: completeProgram(bodies, { scripts: [], main: generateMain(bodies) }),
        };
  });
  return {
    ...(generated && diagnostics.count === 0 ? generated : NO_PROGRAM),
    diagnostics: diagnostics.listDiagnostics(),
  };
}

/** Appends each of `strictErrors` as a warning, unless one of `errors` has its position. */
function addWarnings(errors: Diagnostic[], strictErrors: Diagnostic[]): Diagnostic[] {
  const hasErrorAt = ({ path, start }: SourceRange) =>
    errors.some(({ location }) => location.path === path && location.start === start);
  const warnings = strictErrors
    .filter(({ location }) => !hasErrorAt(location))
    .map((diagnostic): Diagnostic => ({ ...diagnostic, severity: 'warning' }));
  return [...errors, ...warnings];
}

/** The whole front end of a language that `dialect` describes. */
export class ClassModelFrontEnd implements LanguageFrontEnd {
  private readonly trees: SyntaxTreeCache;
  private readonly lenientDialect: Dialect;
  private readonly service = new LanguageService((input, observer) =>
    this.createBodyBinder(input, observer),
  );

  constructor(private readonly dialect: Dialect) {
    this.trees = new SyntaxTreeCache(dialect.parseFile);
    this.lenientDialect = { ...dialect, isStrict: false };
  }

  check(input: CompilationInput): Diagnostic[] {
    return this.compile(input).diagnostics;
  }

  compile(input: CompilationInput): CompilationOutput {
    // The gaps that a syntax error leaves in a tree would cause false errors.
    const syntaxErrors = this.trees.getTrees(input.files).flatMap((tree) => tree.diagnostics);
    if (syntaxErrors.length > 0) return { ...NO_PROGRAM, diagnostics: syntaxErrors };
    const output = generateOutput(this.createBodyBinder(input));
    if (output.program || input.target === 'console' || !this.dialect.isStrict) return output;
    // Strict rules take part in overload resolution, so they cannot be relaxed where they apply.
    const lenient = generateOutput(this.createBodyBinder(input, {}, this.lenientDialect));
    return { ...lenient, diagnostics: addWarnings(lenient.diagnostics, output.diagnostics) };
  }

  listCompletions(input: CompilationInput, position: SourcePosition): CompletionList {
    return this.service.listCompletions(input, position);
  }

  getSignatureHelp(input: CompilationInput, position: SourcePosition): SignatureHelp | null {
    return this.service.getSignatureHelp(input, position);
  }

  findDefinition(input: CompilationInput, position: SourcePosition): SourceRange | null {
    return this.service.findDefinition(input, position);
  }

  listScriptFields(input: CompilationInput, path: string): ScriptField[] | null {
    const bodies = this.createBodyBinder({ ...input, target: 'game' }, {}, this.lenientDialect);
    return guardComplexity(bodies, () => {
      const script = findScriptClasses(bodies.compilation).get(path);
      if (!script) return null;
      return listInspectorFields(script).map((field) => ({
        name: field.name,
        declaration: describeField(
          bodies.createBinder(bodies.dryGenerator, field.context, NO_SUBSTITUTION),
          field,
        ),
      }));
    });
  }

  listExportedFunctions(input: CompilationInput): SharedSignature[] {
    return this.compile(input).exportedFunctions.map(({ name, parameters, returns }) => ({
      name,
      parameters,
      returns,
    }));
  }

  listApiReference(): ApiReferenceSection[] {
    return describeGameplayApi(new Compilation(this.dialect, { files: [], target: 'game' }, []));
  }

  createStarterScript(className: string): string {
    return this.dialect.createStarterScript(className);
  }

  private createBodyBinder(
    input: CompilationInput,
    observer?: BindingObserver,
    dialect: Dialect = this.dialect,
  ): BodyBinder {
    return new BodyBinder(
      new Compilation(dialect, input, this.trees.getTrees(input.files), observer),
    );
  }
}
