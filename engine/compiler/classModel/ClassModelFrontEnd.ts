import type { Diagnostic } from '../diagnostics/DiagnosticList';
import type { CompilationInput, CompilationOutput } from '../languageFrontEnd';
import { checkUserCode, guardComplexity, listSyntaxErrors } from './analyzeProgram';
import { Compilation } from './Compilation';
import type { Dialect } from './dialect';
import { BodyBinder } from './generation/BodyBinder';
import { completeProgram, generateMain } from './generation/generateProgram';
import type { BindingObserver } from './service/BindingObserver';
import { SyntaxTreeCache } from './SyntaxTreeCache';

export class ClassModelFrontEnd {
  private readonly trees: SyntaxTreeCache;

  constructor(private readonly dialect: Dialect) {
    this.trees = new SyntaxTreeCache(dialect.parseFile);
  }

  check(input: CompilationInput): Diagnostic[] {
    return this.compile(input).diagnostics;
  }

  compile(input: CompilationInput): CompilationOutput {
    const bodies = this.createBodyBinder(input);
    const { diagnostics } = bodies.compilation;
    const syntaxErrors = listSyntaxErrors(bodies);
    if (syntaxErrors.length > 0)
      return { diagnostics: syntaxErrors, program: null, exportedFunctions: [] };
    const program = guardComplexity(bodies, () => {
      checkUserCode(bodies, true);
      return diagnostics.count > 0
        ? null
        : completeProgram(bodies, { scripts: [], main: generateMain(bodies) });
    });
    return {
      diagnostics: diagnostics.listDiagnostics(),
      program: diagnostics.count > 0 ? null : program,
      exportedFunctions: [],
    };
  }

  private createBodyBinder(input: CompilationInput, observer?: BindingObserver): BodyBinder {
    return new BodyBinder(
      new Compilation(this.dialect, input, this.trees.getTrees(input.files), observer),
    );
  }
}
