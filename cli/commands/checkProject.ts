import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import { hasErrors } from '@glowsmith/engine/compiler/diagnostics/DiagnosticList';
import { readProjectDirectory } from '@glowsmith/engine/project/storage/projectDirectory';

import { resolveUserPath } from '../commandLine';
import { nodeFileSystem } from '../nodeFileSystem';

export async function checkProject(directoryArgument: string): Promise<void> {
  const store = await readProjectDirectory(nodeFileSystem, resolveUserPath(directoryArgument));
  const { problems } = await compileProject(store);
  for (const problem of problems) console.error(formatProblem(problem, 'en'));
  if (hasErrors(problems)) process.exitCode = 1;
}
