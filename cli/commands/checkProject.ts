import { locateProblemInFiles } from '@glowsmith/engine/compiler/blocks/locateProblemInFiles';
import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import { hasErrors } from '@glowsmith/engine/compiler/diagnostics/DiagnosticList';
import { parseProject } from '@glowsmith/engine/project/format/parseProject';
import { ProjectStore } from '@glowsmith/engine/project/ProjectStore';
import { readProjectTexts } from '@glowsmith/engine/project/storage/projectDirectory';

import { resolveUserPath } from '../commandLine';
import { nodeFileSystem } from '../nodeFileSystem';

export async function checkProject(directoryArgument: string): Promise<void> {
  const textsByPath = await readProjectTexts(nodeFileSystem, resolveUserPath(directoryArgument));
  const { problems } = await compileProject(new ProjectStore(parseProject(textsByPath)));
  for (const problem of problems)
    console.error(formatProblem(locateProblemInFiles(problem, textsByPath), 'en'));
  if (hasErrors(problems)) process.exitCode = 1;
}
