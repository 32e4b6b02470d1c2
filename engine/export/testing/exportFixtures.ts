import { randomBytes } from 'node:crypto';

import { createPageArchive } from '../../channel/pageArchive';
import { compileProject } from '../../compiler/compileProject';
import { openTestSession } from '../../project/testing/openTestSession';
import { createLocalExportWorker } from '../createLocalExportWorker';
import { ProjectBuilder } from '../ProjectBuilder';

export const localWorker = createLocalExportWorker(randomBytes);

/** Opens a project in memory. `build` exports it with a stand-in for the player page. */
export async function openExportFixture(projectOptions = {}) {
  const fixture = await openTestSession(projectOptions);
  const { fileSystem, session } = fixture;
  const builder = new ProjectBuilder({
    fileSystem,
    worker: localWorker,
    compileProject,
    loadPlayerArchive: async (dimension) =>
      createPageArchive(`<script>play${dimension}()</script>`, true),
  });
  await fileSystem.makeDirectory('/output');
  const request = {
    reader: session.store,
    filesDirectory: session.filesDirectory,
    outputPath: '/output/export',
    language: 'en',
  };
  async function build(format, options = {}) {
    await session.save();
    await builder.build({ ...request, format, ...options });
    return fileSystem.readBytes(request.outputPath);
  }
  return { ...fixture, builder, request, build };
}
