import { join } from 'node:path';

import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import { instantiateProgram } from '@glowsmith/engine/compiler/instantiateProgram';
import { AppError } from '@glowsmith/engine/errors/AppError';
import { describeError } from '@glowsmith/engine/errors/describeError';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import { readProjectDirectory } from '@glowsmith/engine/project/storage/projectDirectory';
import { Game } from '@glowsmith/engine/runtime/Game';
import type { TriangleMesh } from '@glowsmith/engine/runtime/GameHost';
import { HeadlessHost } from '@glowsmith/engine/runtime/HeadlessHost';
import { loadPhysicsBackend } from '@glowsmith/engine/runtime/physics/loadPhysicsBackend';
import { createVector } from '@glowsmith/engine/runtime/vectorMath';

import { printJson, resolveUserPath } from '../commandLine';
import { nodeFileSystem } from '../nodeFileSystem';
import { readReplay } from '../simulation/readReplay';

const DEFAULT_RANDOM_SEED = 1;

/** Reads the models that mesh colliders follow. */
async function readColliderModels(
  project: ProjectReader,
  directory: string,
): Promise<Map<string, TriangleMesh>> {
  const trianglesByAssetId = new Map<string, TriangleMesh>();
  for (const element of project.listRecords('element')) {
    const asset =
      element.kind === 'mesh' && element.body?.shape === 'mesh'
        ? project.findRecord('asset', element.props.model)
        : undefined;
    if (!asset || trianglesByAssetId.has(asset.id)) continue;
    const { readModelTriangles } = await import('../simulation/readModelTriangles');
    trianglesByAssetId.set(asset.id, await readModelTriangles(join(directory, asset.path)));
  }
  return trianglesByAssetId;
}

export async function simulateProject(
  directoryArgument: string,
  options: { frames: string; input?: string },
): Promise<void> {
  if (!/^\d+$/.test(options.frames.trim()))
    throw new Error(`--frames must be a whole number of 0 or more, but is "${options.frames}".`);
  const directory = resolveUserPath(directoryArgument);
  const project = await readProjectDirectory(nodeFileSystem, directory);
  const replay =
    options.input === undefined ? null : await readReplay(resolveUserPath(options.input));
  const { code, problems } = await compileProject(project);
  if (code === null)
    throw new Error(problems.map((problem) => formatProblem(problem, 'en')).join('\n'));

  const host = new HeadlessHost(await readColliderModels(project, directory));
  const game = new Game({
    project,
    host,
    physics: await loadPhysicsBackend(project.getProject().dimension),
    program: (programHost) => instantiateProgram(code, programHost),
    randomSeed: replay?.randomSeed ?? DEFAULT_RANDOM_SEED,
  });
  game.input.setReplay(replay?.events ?? []);
  game.start();
  while (game.frameCount < Number(options.frames)) game.stepOnce();

  const variables = [...game.globalVariables, ...game.world.variables.sceneVariables];
  printJson({
    scene: game.world.scene.name,
    variables: Object.fromEntries(variables.map(({ record, value }) => [record.name, value])),
    elements: game.world
      .listInTreeOrder()
      .map((entity) => ({ name: entity.name, position: entity.getPosition(createVector()) })),
    log: host.logEntries.map(({ level, message, code: errorCode, parameters, location }) => ({
      level,
      message: errorCode ? describeError(new AppError(errorCode, parameters), 'en') : message,
      location,
    })),
  });
  game.dispose();
}
