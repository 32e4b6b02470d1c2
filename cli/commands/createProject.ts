import { basename } from 'node:path';

import { listFiles } from '@glowsmith/engine/files/listFiles';
import { findProjectNameError } from '@glowsmith/engine/project/createProject';
import { writeProjectDirectory } from '@glowsmith/engine/project/storage/projectDirectory';
import { buildNewProject, PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';

import { createNodePackSource } from '../assets/createNodePackSource';
import { resolveUserPath } from '../commandLine';
import { nodeFileSystem } from '../nodeFileSystem';

export async function createProject(
  directoryArgument: string,
  options: { template: string; scriptMode?: string },
): Promise<void> {
  const template = PROJECT_TEMPLATES.find(({ key }) => key === options.template);
  if (!template) {
    const keys = PROJECT_TEMPLATES.map(({ key }) => key).join(', ');
    throw new Error(`Unknown --template "${options.template}". Expected one of: ${keys}.`);
  }
  const scriptMode = template.scriptModes.find((mode) => mode === (options.scriptMode ?? mode));
  if (!scriptMode) {
    throw new Error(
      `Template "${template.key}" has no --script-mode "${options.scriptMode}". Expected one of: ${template.scriptModes.join(', ')}.`,
    );
  }
  const directory = resolveUserPath(directoryArgument);
  if ((await listFiles(nodeFileSystem, directory, ['.git'])).length > 0)
    throw new Error(`The directory is not empty: ${directory}`);

  const name = findProjectNameError(basename(directory), []) ? template.key : basename(directory);
  const { store, assetContents } = await buildNewProject(
    { ...template, name, scriptMode, language: 'en' },
    template,
    createNodePackSource(),
  );
  await writeProjectDirectory(nodeFileSystem, directory, store, assetContents);
  console.log(directory);
}
