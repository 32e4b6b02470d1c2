import { describe, expect, test } from '@jest/globals';

import { ProjectStore } from '../../../project/ProjectStore';
import { startGame } from '../../../runtime/testing/startGame';
import { compileProject } from '../../compileProject';
import { instantiateProgram } from '../../instantiateProgram';
import { BlockScene } from '../testing/BlockScene';
import {
  createFunctionEvent,
  createLoggingEvent,
  GameplayScene,
  runFunctionEvent,
  EVENT_BLOCKS,
  FUNCTION_BLOCKS,
  raiseSampleEvent,
} from '../testing/gameplayCases';
import { CASE_FRAME_COUNT, LANGUAGE_CASES } from '../testing/languageCases';
import { convertBlocksToScripts } from './convertBlocksToScripts';

const LANGUAGES = ['csharp', 'java', 'cpp'];

/** C# holds the components of a vector as `float`, which has 7 significant digits. */
function roundNumbers(_, value) {
  const isNumeric =
    typeof value === 'number' || (typeof value === 'string' && /^-?\d+\.\d+$/.test(value));
  return isNumeric ? Number(Number(value).toFixed(4)) : value;
}

/** Plays a project, and returns everything that a player could observe. */
async function simulate(project, code, frameCount, raiseEvent) {
  const play = await startGame(project, { program: (host) => instantiateProgram(code, host) });
  raiseEvent(play);
  play.step(frameCount);
  const { game, host } = play;
  const elements = game.world.listInTreeOrder().map((entity) => {
    const { name, props, layer, isShown, tags } = entity;
    return {
      name,
      props,
      layer,
      isShown,
      tags: [...tags],
      parent: entity.parent?.name,
      ...Object.fromEntries(
        ['getPosition', 'getRotation', 'getScale'].map((key) => [
          key,
          { ...game.api[key](entity) },
        ]),
      ),
    };
  });
  const hostCalls = [
    'playSound',
    'playMusic',
    'stopSounds',
    'stopMusic',
    'setVolume',
    'vibrate',
  ].map((method) => host[method].mock.calls);
  const state = {
    log: play.listLogCodes(),
    variables: game.listVariables(),
    scene: game.world.scene.name,
    savedData: host.savedData,
    isPaused: game.isPaused,
    timeScale: game.timeScale,
    elements,
    hostCalls,
  };
  return JSON.parse(JSON.stringify(state, roundNumbers));
}

async function compileWithoutProblems(project) {
  const { code, problems } = await compileProject(project);
  expect(problems).toEqual([]);
  return code;
}

/** Converts the hero's blocks, and returns a function that compares a run of the scripts with one of the blocks. */
async function convertScene(scene, language) {
  const blockCode = await compileWithoutProblems(scene.store);
  const blockProject = new ProjectStore(scene.store.listAllRecords());
  scene.history.applyEdit((transaction) =>
    convertBlocksToScripts(transaction, scene.hero.id, language),
  );
  const scriptCode = await compileWithoutProblems(scene.store);
  return async (frameCount, raiseEvent = (_play) => undefined) => {
    const hero = scene.store.getRecord('element', scene.hero.id);
    blockProject.runEdit((transaction) => transaction.putRecord({ ...hero, scripts: [] }));
    const expected = await simulate(blockProject, blockCode, frameCount, raiseEvent);
    expect(await simulate(scene.store, scriptCode, frameCount, raiseEvent)).toEqual(expected);
  };
}

describe.each(LANGUAGES)('blocks converted to %s simulate the same', (language) => {
  test.each(LANGUAGE_CASES)('$title', async ({ createEvents }) => {
    const scene = new BlockScene();
    const compareRuns = await convertScene(scene.addEvents(createEvents(scene)), language);
    await compareRuns(CASE_FRAME_COUNT);
  });

  // The gameplay blocks of one kind and dimension share one compilation, which keeps the suite quick.
  describe.each([
    ['function', FUNCTION_BLOCKS, createFunctionEvent, runFunctionEvent],
    ['event', EVENT_BLOCKS, createLoggingEvent, raiseSampleEvent],
  ])('%s blocks', (_, allDeclarations, createEvent, raiseEvent) => {
    for (const dimension of ['2d', '3d']) {
      const declarations = allDeclarations.filter(
        (declaration) => (declaration.dimension ?? '2d') === dimension,
      );
      const scene = new GameplayScene(dimension);
      let conversion;
      for (const declaration of declarations) {
        test(declaration.key, async () => {
          conversion ??= convertScene(
            scene.addEvents(declarations.map((other) => createEvent(scene, other))),
            language,
          );
          const compareRuns = await conversion;
          scene.prepareBehavior(declaration);
          await compareRuns(3, (play) => raiseEvent(play, declaration));
        });
      }
    }
  });
});
