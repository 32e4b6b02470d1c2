import { randomBytes } from 'node:crypto';
import { dirname } from 'node:path';

import type { ExportRequest } from '@glowsmith/engine/export/Builder';
import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { createLocalExportWorker } from '@glowsmith/engine/export/createLocalExportWorker';
import { EXPORT_FORMATS, isAndroidFormat } from '@glowsmith/engine/export/exportFormats';
import { ProjectBuilder } from '@glowsmith/engine/export/ProjectBuilder';
import { readProjectDirectory } from '@glowsmith/engine/project/storage/projectDirectory';

import { buildPlayerArchive } from '../buildPlayerArchive';
import { resolveUserPath } from '../commandLine';
import { nodeFileSystem } from '../nodeFileSystem';

interface ExportOptions {
  format: string;
  output: string;
  keystore?: string;
  keyAlias?: string;
}

async function readSigning({
  format,
  keystore,
  keyAlias = '',
}: ExportOptions): Promise<ExportRequest['signing']> {
  const { KEYSTORE_PASSWORD: storePassword, KEY_PASSWORD: keyPassword = '' } = process.env;
  if (!keystore) throw new Error(`--format ${format} needs --keystore <file>.`);
  if (storePassword === undefined)
    throw new Error('Set KEYSTORE_PASSWORD to the keystore password.');
  const keystorePath = resolveUserPath(keystore);
  if (!(await nodeFileSystem.getStatus(keystorePath)))
    throw new Error(`--keystore does not exist: ${keystorePath}`);
  return {
    keystore: await nodeFileSystem.readBytes(keystorePath),
    credentials: { storePassword, alias: keyAlias, keyPassword },
  };
}

export async function exportProject(
  directoryArgument: string,
  options: ExportOptions,
): Promise<void> {
  const format = EXPORT_FORMATS.find((candidate) => candidate === options.format);
  if (!format)
    throw new Error(
      `Unknown --format "${options.format}". Expected one of: ${EXPORT_FORMATS.join(', ')}.`,
    );
  const outputPath = resolveUserPath(options.output);
  if ((await nodeFileSystem.getStatus(outputPath))?.isDirectory)
    throw new Error(`--output is a directory: ${outputPath}`);
  const filesDirectory = resolveUserPath(directoryArgument);
  const reader = await readProjectDirectory(nodeFileSystem, filesDirectory);
  const signing = isAndroidFormat(format) ? await readSigning(options) : undefined;

  await nodeFileSystem.makeDirectory(dirname(outputPath));
  const builder = new ProjectBuilder({
    fileSystem: nodeFileSystem,
    worker: createLocalExportWorker(randomBytes),
    compileProject,
    loadPlayerArchive: buildPlayerArchive,
  });
  await builder.build({ format, reader, filesDirectory, outputPath, signing, language: 'en' });
  console.log(outputPath);
}
