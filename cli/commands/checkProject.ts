import { readProjectDirectory } from '@glowsmith/engine/project/storage/projectDirectory';

import { resolveUserPath } from '../commandLine';
import { nodeFileSystem } from '../nodeFileSystem';

export async function checkProject(directoryArgument: string): Promise<void> {
  await readProjectDirectory(nodeFileSystem, resolveUserPath(directoryArgument));
}
