import { AppError } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { listFiles } from '../../files/listFiles';
import { mapInBatches } from '../../files/mapInBatches';
import { getParentPath, joinPath } from '../../files/paths';
import { runInSlices } from '../../tasks/steps';
import { findProjectNameError } from '../createProject';
import { PROJECT_FILE_PATH } from '../format/filePaths';
import { ProjectSerializer } from '../format/serializeProject';
import { createId } from '../primitives';
import type { ProjectReader } from '../ProjectReader';
import { ProjectStore } from '../ProjectStore';
import { Journal } from './Journal';
import { readProjectWithRepair } from './lastGoodCopy';
import { LOCAL_LAYOUT } from './localLayout';
import type { AssetContents } from './projectDirectory';
import {
  loadProjectStore,
  readProjectTexts,
  writeFiles,
  writeProjectDirectory,
} from './projectDirectory';
import { ProjectSession } from './ProjectSession';
import type { ProjectSummary } from './projectSummary';
import { readProjectSummary } from './projectSummary';

/** A project that is being written. It appears in the library only when `finish` succeeds. */
export interface PendingProject {
  /** The caller fills this empty directory with the project's files. */
  filesDirectory: string;
  localDirectory: string;
  /**
   * Validates the files and returns the local id. `name` replaces the project's own. After
   * `project.nameTaken` it can be called again with another name.
   */
  finish(name?: string): Promise<string>;
  discard(): Promise<void>;
}

/** The projects on a device. Each directory is named by a local id, never by the project. */
export class ProjectLibrary {
  private readonly projectsDirectory: string;
  private readonly temporaryDirectory: string;

  constructor(
    private readonly fileSystem: FileSystem,
    rootDirectory: string,
  ) {
    this.projectsDirectory = joinPath(rootDirectory, 'projects');
    this.temporaryDirectory = joinPath(rootDirectory, 'projects-temporary');
  }

  /** Removes what an interrupted import or deletion left. Call it once, when the app starts. */
  removeTemporaryFiles(): Promise<void> {
    return this.fileSystem.remove(this.temporaryDirectory);
  }

  /** Lists the most recently edited project first. */
  async listProjects(): Promise<ProjectSummary[]> {
    if (!(await this.fileSystem.getStatus(this.projectsDirectory))) return [];
    const entries = await this.fileSystem.listDirectory(this.projectsDirectory);
    const summaries = await mapInBatches(
      entries.filter((entry) => entry.isDirectory),
      ({ name }) => readProjectSummary(this.fileSystem, this.getDirectory(name), name),
    );
    return summaries.sort((first, second) => second.updatedAt - first.updatedAt);
  }

  /** Returns the local id. Rejects with the error of `findProjectNameError`. */
  createProject(reader: ProjectReader, assetContents?: AssetContents): Promise<string> {
    return this.addProject(({ filesDirectory }) =>
      writeProjectDirectory(this.fileSystem, filesDirectory, reader, assetContents),
    );
  }

  async beginProject(): Promise<PendingProject> {
    const localId = createId();
    const directory = joinPath(this.temporaryDirectory, localId);
    const filesDirectory = joinPath(directory, LOCAL_LAYOUT.files);
    const localDirectory = joinPath(directory, LOCAL_LAYOUT.local);
    await this.fileSystem.makeDirectory(filesDirectory);
    await this.fileSystem.makeDirectory(localDirectory);
    return {
      filesDirectory,
      localDirectory,
      finish: (name) => this.finishProject(directory, localId, name),
      discard: () => this.fileSystem.remove(directory),
    };
  }

  /** Keep at most one session open for a project. Throws as `parseProject` does. */
  async openProject(localId: string): Promise<ProjectSession> {
    const directory = this.getDirectory(localId);
    const wasInterrupted = await new Journal(this.fileSystem, directory).recover();
    const { records, restoredPaths } = await readProjectWithRepair(this.fileSystem, directory);
    const notices = [
      ...(wasInterrupted ? [new AppError('project.saveInterrupted')] : []),
      ...(restoredPaths.length > 0 ? [new AppError('project.fileRestored')] : []),
    ];
    const store = await runInSlices(ProjectStore.createInSteps(records));
    return new ProjectSession(this.fileSystem, directory, localId, store, notices);
  }

  /** Throws the error of `findProjectNameError`. `ownLocalId` may keep its name. */
  async requireAvailableName(name: string, ownLocalId?: string): Promise<void> {
    const otherNames = (await this.listProjects()).flatMap(({ localId, project }) =>
      project && localId !== ownLocalId ? [project.name] : [],
    );
    const error = findProjectNameError(name, otherNames);
    if (error) throw error;
  }

  /** Renames a project that is not open. */
  async renameProject(localId: string, name: string): Promise<void> {
    await this.requireAvailableName(name, localId);
    const session = await this.openProject(localId);
    session.history.applyEdit((transaction) =>
      transaction.putRecord({ ...transaction.getProject(), name: name.trim() }),
    );
    await session.close();
  }

  /** Copies a project that is not open, without its Git repository. */
  async duplicateProject(localId: string, name: string): Promise<string> {
    // Opening completes an interrupted save.
    await this.openProject(localId);
    const sourceDirectory = this.getDirectory(localId);
    const paths = (await listFiles(this.fileSystem, sourceDirectory, ['.git'])).filter(
      (path) => path.startsWith(`${LOCAL_LAYOUT.files}/`) || path === LOCAL_LAYOUT.thumbnail,
    );
    return this.addProject(async ({ filesDirectory }) => {
      for (const path of paths) {
        const destinationPath = joinPath(getParentPath(filesDirectory), path);
        await this.fileSystem.makeDirectory(getParentPath(destinationPath));
        await this.fileSystem.copyFile(joinPath(sourceDirectory, path), destinationPath);
      }
    }, name);
  }

  async deleteProject(localId: string): Promise<void> {
    // The move is atomic, so an interruption leaves no partial project in the list.
    const removedDirectory = joinPath(this.temporaryDirectory, localId);
    await this.fileSystem.makeDirectory(this.temporaryDirectory);
    await this.fileSystem.move(this.getDirectory(localId), removedDirectory);
    await this.fileSystem.remove(removedDirectory);
  }

  private getDirectory(localId: string): string {
    return joinPath(this.projectsDirectory, localId);
  }

  private async addProject(
    writeContent: (project: PendingProject) => Promise<void>,
    name?: string,
  ): Promise<string> {
    const pendingProject = await this.beginProject();
    try {
      await writeContent(pendingProject);
      return await pendingProject.finish(name);
    } catch (error) {
      await pendingProject.discard();
      throw error;
    }
  }

  private async finishProject(directory: string, localId: string, name?: string): Promise<string> {
    const filesDirectory = joinPath(directory, LOCAL_LAYOUT.files);
    const textByPath = await readProjectTexts(this.fileSystem, filesDirectory);
    const store = await loadProjectStore(textByPath);
    const project = store.getProject();
    await this.requireAvailableName(name ?? project.name);
    if (name !== undefined && name.trim() !== project.name) {
      store.runEdit((transaction) => transaction.putRecord({ ...project, name: name.trim() }));
      const text = new ProjectSerializer(store).serializeFile(PROJECT_FILE_PATH) as string;
      textByPath.set(PROJECT_FILE_PATH, text);
      await this.fileSystem.writeText(joinPath(filesDirectory, PROJECT_FILE_PATH), text);
    }
    await writeFiles(this.fileSystem, joinPath(directory, LOCAL_LAYOUT.lastGood), textByPath);
    await this.fileSystem.writeText(joinPath(directory, LOCAL_LAYOUT.lastEdit), String(Date.now()));
    await this.fileSystem.makeDirectory(this.projectsDirectory);
    await this.fileSystem.move(directory, this.getDirectory(localId));
    return localId;
  }
}
