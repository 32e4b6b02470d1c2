import type { z } from 'zod';

import { AppError, hasErrorCode } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { joinPath } from '../../files/paths';
import { PROJECT_FILE_PATH } from '../format/filePaths';
import { parseProjectFile } from '../format/parseProject';
import { projectSchema } from '../records/project';
import { LOCAL_LAYOUT } from './localLayout';

/** The other fields of `project.json` are validated when the project opens. */
const descriptionSchema = projectSchema
  .pick({ name: true, dimension: true, scriptMode: true, orientation: true })
  .strip();
export type ProjectDescription = z.infer<typeof descriptionSchema>;

export type ProjectSummary = {
  localId: string;
  /** Milliseconds since the epoch. */
  updatedAt: number;
  thumbnailPath: string | null;
} & ({ project: ProjectDescription; error: null } | { project: null; error: AppError });

async function readDescription(
  fileSystem: FileSystem,
  directory: string,
): Promise<ProjectDescription> {
  async function readFrom(subdirectory: string): Promise<ProjectDescription> {
    const text = await fileSystem.readText(joinPath(directory, subdirectory, PROJECT_FILE_PATH));
    return parseProjectFile(text, descriptionSchema);
  }
  try {
    return await readFrom(LOCAL_LAYOUT.files);
  } catch (error) {
    if (hasErrorCode(error, 'project.formatTooNew')) throw error;
    // Opening the project restores the file from this copy.
    return readFrom(LOCAL_LAYOUT.lastGood).catch(() => Promise.reject(error));
  }
}

/** Never rejects for a damaged project: the summary then has an `error`. */
export async function readProjectSummary(
  fileSystem: FileSystem,
  directory: string,
  localId: string,
): Promise<ProjectSummary> {
  const thumbnailPath = joinPath(directory, LOCAL_LAYOUT.thumbnail);
  const [lastEditText, thumbnailStatus] = await Promise.all([
    fileSystem.readText(joinPath(directory, LOCAL_LAYOUT.lastEdit)).catch(() => ''),
    fileSystem.getStatus(thumbnailPath),
  ]);
  const localState = {
    localId,
    updatedAt: Number(lastEditText) || ((await fileSystem.getStatus(directory))?.modifiedAt ?? 0),
    thumbnailPath: thumbnailStatus && thumbnailPath,
  };
  try {
    return { ...localState, project: await readDescription(fileSystem, directory), error: null };
  } catch (cause) {
    const error =
      cause instanceof AppError
        ? cause
        : new AppError('project.fileMissing', { path: PROJECT_FILE_PATH }, { cause });
    return { ...localState, project: null, error };
  }
}
