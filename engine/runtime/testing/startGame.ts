import { jest } from '@jest/globals';

import { compileProject } from '../../compiler/compileProject';
import { instantiateProgram } from '../../compiler/instantiateProgram';
import { Game } from '../Game';
import { HeadlessHost } from '../HeadlessHost';
import { loadPhysicsBackend } from '../physics/loadPhysicsBackend';
import { createVector } from '../vectorMath';

const backends = {};

/** Starts `project` without a display, with seed 1 and a viewport of the design resolution. */
export async function startGame(
  project,
  { savedData = {}, triangles = undefined, ...options } = {},
) {
  const { dimension } = project.getProject();
  const host = new HeadlessHost(triangles);
  host.savedData = savedData;
  for (const method of [
    'playSound',
    'playMusic',
    'stopSounds',
    'stopMusic',
    'setVolume',
    'vibrate',
  ])
    jest.spyOn(host, method);
  const physics = await (backends[dimension] ??= loadPhysicsBackend(dimension));
  const game = new Game({ project, host, physics, randomSeed: 1, ...options });
  runningGames.push(game);
  // Box2D allows only 128 worlds at once.
  if (runningGames.length > 16) runningGames.shift().dispose();
  game.start();
  const find = (name) => game.world.tree.findByName(name);
  const step = (frameCount = 1) => {
    for (let frame = 0; frame < frameCount; frame += 1) game.stepOnce();
  };
  return {
    game,
    host,
    api: game.api,
    find,
    step,
    run: (seconds) => step(Math.round(seconds * 60)),
    getPosition: (name) => find(name).getPosition(createVector()),
    getVelocity: (name) => find(name).body.getVelocity(createVector()),
    getVariable: (name) => game.world.variables.getVariable(name, null).value,
    listLogCodes: () => host.logEntries.map(({ code, message }) => code ?? message),
  };
}

const runningGames = [];

/** Compiles the project's blocks and code, and starts it. Throws if it has an error. */
export async function startCompiledGame(project, options = {}) {
  const { code, problems } = await compileProject(project);
  if (code === null) throw new Error(`The project does not compile: ${JSON.stringify(problems)}`);
  return startGame(project, { program: (host) => instantiateProgram(code, host), ...options });
}
