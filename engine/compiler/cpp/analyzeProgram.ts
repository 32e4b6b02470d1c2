import type { Diagnostic } from '../diagnostics/DiagnosticList';
import {
  callLibrary,
  captureValue,
  createAssignment,
  createConstant,
  createSequence,
  evaluate,
  readVariable,
} from '../ir/builders';
import type { Expression, IrFunction, IrProgram } from '../ir/nodes';
import type { CompilationInput } from '../languageFrontEnd';
import { declareAll } from './declarations/declare';
import { createHelperFunction } from './declarations/functionBodies';
import { getSignature } from './declarations/functions';
import { STATIC_OBJECTS } from './declarations/globalVariables';
import { fillVirtualTables } from './declarations/virtualFunctions';
import { callOverloads } from './expressions/calls';
import { callPreludeFunction } from './expressions/bindExpression';
import { listGameLibraries } from './game/gameLibraries';
import type { Context } from './model/Compilation';
import { Compilation, fail } from './model/Compilation';
import { createValue } from './model/operands';
import { createTypeSymbol, listOverloads } from './model/symbols';
import { INT, NATIVE } from './model/types';
import { listStandardLibraries, joinLibraries } from './prelude/getPrelude';
import { createFailureFunctions, guardNonThrowingFunctions } from './statements/exceptions';
import { parseFiles } from './syntax/parseFiles';
import { addSerialNumbers } from './expressions/pointers';
import { resolveCrossCasts } from './expressions/casts';
import { checkTypeComparisons } from './model/noexceptTypes';

export interface Analysis {
  /** Its scope is the global one. */
  context: Context;
  syntaxErrors: Diagnostic[];
  /** Declares and checks the program's own code. */
  checkProgram(): void;
}

/** Reports a program that exhausts the compiler's stack, in place of throwing. */
export function guardComplexity({ compilation }: Context, action: () => void): void {
  try {
    compilation.recover(action);
  } catch (error) {
    if (!(error instanceof RangeError && /stack/i.test(error.message))) throw error;
    compilation.diagnostics.reportError(compilation.site.file, compilation.site, 'tooComplex');
  }
}

/** Parses the input and declares the library. */
export function analyzeProgram({ files, target, customBlocks = [] }: CompilationInput): Analysis {
  const libraries = [
    ...listStandardLibraries(files.map(({ source }) => source).join('\n'), target === 'game'),
    ...(target === 'game' ? listGameLibraries(customBlocks) : []),
  ];
  const unit = parseFiles(
    files.length > 0 ? files : [{ path: '', source: '' }],
    joinLibraries(libraries),
  );
  const compilation = new Compilation(unit.firstToken, customBlocks);
  const context = compilation.createContext(compilation.globalScope);
  compilation.libraryScope.symbols.set(NATIVE.key, createTypeSymbol(NATIVE));
  for (const { declarations } of libraries)
    declareAll({ ...context, scope: compilation.libraryScope }, declarations);
  const checkProgram = () => {
    declareAll(context, unit.declarations);
    compilation.runDeferredActions();
  };
  return { context, syntaxErrors: unit.diagnostics, checkProgram };
}

export function generateMain(context: Context): IrFunction {
  const [main] = listOverloads(context.scope.symbols.get('main'));
  if (!main) fail(context, 'missingEntryPoint');
  context.compilation.moveSite(main.node.token);
  const { returns, parameters } = getSignature(context, main);
  if (returns?.key !== INT.key)
    fail(context, 'cannotConvert', { from: returns?.key ?? 'auto', to: 'int' });
  return createHelperFunction(context, 0, (inner) => {
    const operands =
      parameters.length === 0
        ? []
        : [
            createValue(INT, createConstant(1)),
            createValue(
              parameters[1] ?? INT,
              callPreludeFunction(inner, '__list_arguments', []).code,
            ),
          ];
    const effects: Expression[] = [];
    const exitCode = captureValue(callOverloads(inner, 'main', [main], { operands }).code, effects);
    return createSequence(
      [...effects, callLibrary('destroyObjects', readVariable(STATIC_OBJECTS))],
      exitCode,
    );
  });
}

/** Binds what the `roots` have requested, and adds the functions that every program has. */
export function completeProgram(
  context: Context,
  roots: Pick<IrProgram, 'scripts' | 'main'>,
): IrProgram {
  const { compilation } = context;
  const failureFunctions = createFailureFunctions(context);
  fillVirtualTables(context);
  addSerialNumbers(context);
  resolveCrossCasts(context);
  guardNonThrowingFunctions(context);
  checkTypeComparisons(context);
  const createObjectList = evaluate(
    createAssignment(readVariable(STATIC_OBJECTS), {
      kind: 'arrayLiteral',
      storage: 'any',
      elements: [],
    }),
  );
  const body = [
    createObjectList,
    ...compilation.literalInitializers,
    ...compilation.earlyInitializers,
    ...compilation.initializers,
  ];
  return { ...roots, ...failureFunctions, initialize: { parameters: [], body } };
}
