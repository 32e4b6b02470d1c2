import { randomBytes } from 'node:crypto';

import { strToU8, zipSync } from 'fflate';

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
      zipSync({ 'index.html': strToU8(`<script>play${dimension}()</script>`) }),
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
