import { join } from 'node:path';

import { locateProblemInFiles } from '@glowsmith/engine/compiler/blocks/locateProblemInFiles';
import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import { hasErrors } from '@glowsmith/engine/compiler/diagnostics/DiagnosticList';
import { AppError } from '@glowsmith/engine/errors/AppError';
import { describeError } from '@glowsmith/engine/errors/describeError';
import { PROJECT_FILE_PATH } from '@glowsmith/engine/project/format/filePaths';
import { findBehaviorErrors } from '@glowsmith/engine/project/format/findBehaviorErrors';
import { parseProject } from '@glowsmith/engine/project/format/parseProject';
import { ProjectStore } from '@glowsmith/engine/project/ProjectStore';
import { isFileAsset } from '@glowsmith/engine/project/records/asset';
import { readProjectTexts } from '@glowsmith/engine/project/storage/projectDirectory';

import { resolveUserPath } from '../commandLine';
import { nodeFileSystem } from '../nodeFileSystem';

/** An error of a whole file is reported at its first line. */
function reportFileError(error: AppError): void {
  console.error(`${error.parameters.path ?? PROJECT_FILE_PATH}:1:1: ${describeError(error, 'en')}`);
  process.exitCode = 1;
}

async function checkDirectory(directory: string): Promise<void> {
  const textsByPath = await readProjectTexts(nodeFileSystem, directory);
  const store = new ProjectStore(parseProject(textsByPath));
  findBehaviorErrors(store).forEach(reportFileError);
  for (const { path } of store.listRecords('asset').filter(isFileAsset)) {
    if (!(await nodeFileSystem.getStatus(join(directory, path))))
      reportFileError(new AppError('project.fileMissing', { path }));
  }
  const { problems } = await compileProject(store);
  for (const problem of problems)
    console.error(formatProblem(locateProblemInFiles(problem, textsByPath), 'en'));
  if (hasErrors(problems)) process.exitCode = 1;
}

export async function checkProject(directoryArgument: string): Promise<void> {
  try {
    await checkDirectory(resolveUserPath(directoryArgument));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    reportFileError(error);
  }
}
