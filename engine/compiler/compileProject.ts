import { findCodeLanguage } from '../project/codeLanguage';
import { compareOrder } from '../project/primitives';
import type { ProjectReader } from '../project/ProjectReader';
import type { ScriptRecord } from '../project/records/textFiles';
import { emitProgram } from './backEnd/emitProgram';
import { BlockLinker } from './blocks/BlockLinker';
import type { CheckedBlocks } from './blocks/checkBlocks';
import { checkBlocks } from './blocks/checkBlocks';
import type { Problem } from './diagnostics/DiagnosticList';
import { hasErrors } from './diagnostics/DiagnosticList';
import { SourceFile } from './diagnostics/SourceFile';
import type { CompilationOutput, SharedFunction, SharedSignature } from './languageFrontEnd';
import { loadFrontEnd } from './loadFrontEnd';
import type { ProgramCode } from './programInterface';

export interface ProjectCompilation {
  /** Null if any problem is an error. */
  code: ProgramCode | null;
  problems: Problem[];
  /** The functions of the project's code that blocks can call. */
  codeFunctions: SharedSignature[];
}

async function compileCode(
  reader: ProjectReader,
  customBlocks: readonly SharedFunction[],
): Promise<CompilationOutput> {
  const scripts = reader
    .listRecords('script')
    .sort((first, second) => (first.path < second.path ? -1 : 1));
  const language = findCodeLanguage(reader);
  if (!language || scripts.length === 0)
    return { diagnostics: [], program: { scripts: [] }, exportedFunctions: [] };
  const isInLanguage = (script: ScriptRecord) => script.language === language;

  const frontEnd = await loadFrontEnd(language);
  const output = frontEnd.compile({
    files: scripts.filter(isInLanguage),
    target: 'game',
    customBlocks,
  });
  for (const script of scripts.filter((candidate) => !isInLanguage(candidate))) {
    const location = new SourceFile(script).getRange({ start: 0, end: 0 });
    output.diagnostics.push({
      severity: 'error',
      code: 'mixedLanguages',
      parameters: {},
      location,
    });
  }
  return output;
}

function listValueTypes({ parameters, returns }: SharedSignature): string {
  return [...parameters.map(({ type }) => type), returns].join();
}

/** Reports each block that calls a function which the code no longer has, or has with other types. */
function checkCodeCalls(
  { codeCalls }: CheckedBlocks,
  exportedFunctions: readonly SharedFunction[],
): Problem[] {
  const typesByName = new Map(
    exportedFunctions.map((signature) => [signature.name, listValueTypes(signature)]),
  );
  return codeCalls
    .filter(({ signature }) => typesByName.get(signature.name) !== listValueTypes(signature))
    .map(({ blockId, signature }) => ({
      severity: 'error',
      code: 'blockFunctionMissing',
      parameters: { name: signature.name },
      location: { blockId },
    }));
}

/** Compiles a project's code and blocks into one program for `instantiateProgram`. */
export async function compileProject(reader: ProjectReader): Promise<ProjectCompilation> {
  const blocks = checkBlocks(reader, reader.listRecords('eventBlock').sort(compareOrder));
  const linker = new BlockLinker(blocks);
  const { diagnostics, program, exportedFunctions } = await compileCode(
    reader,
    linker.customBlocks,
  );
  const problems = [
    ...diagnostics,
    ...blocks.problems,
    ...(program ? checkCodeCalls(blocks, exportedFunctions) : []),
  ];
  const codeFunctions = exportedFunctions.map(({ name, parameters, returns }) => ({
    name,
    parameters,
    returns,
  }));
  if (!program || hasErrors(problems)) return { code: null, problems, codeFunctions };
  const scripts = [...program.scripts, ...linker.lowerScripts(exportedFunctions)];
  return { code: emitProgram({ ...program, scripts }), problems, codeFunctions };
}
