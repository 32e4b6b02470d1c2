import { readFileSync } from 'node:fs';

import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { MemoryFileSystem } from '@glowsmith/engine/files/testing/MemoryFileSystem';
import { listScenes } from '@glowsmith/engine/project/edits/sceneEdits';
import { listProgramRecordTexts } from '@glowsmith/engine/project/programRecords';
import { RecordTable } from '@glowsmith/engine/project/RecordTable';
import {
  readProjectDirectory,
  writeProjectDirectory,
} from '@glowsmith/engine/project/storage/projectDirectory';
import { replaySchema } from '@glowsmith/engine/runtime/input/replaySchema';
import { startCompiledGame } from '@glowsmith/engine/runtime/testing/startGame';
import { runAllSteps } from '@glowsmith/engine/tasks/steps';
import { PROJECT_TEMPLATES } from '@glowsmith/engine/templates/projectTemplates';

import { buildTemplate } from '../test/templates/buildTemplate';
import { TouchPlayer } from '../test/templates/TouchPlayer';

const GAMES = PROJECT_TEMPLATES.filter(({ key }) => key !== 'falling-box');
/** A game goes on for up to this long between the last touch and its final panel. */
const SETTLING_FRAME_COUNT = 300;

/** The project goes through its files first, as one that the app has created does. */
async function openTemplate(key, options) {
  const { store, assetContents } = await buildTemplate(key, options);
  const fileSystem = new MemoryFileSystem();
  await writeProjectDirectory(fileSystem, '/game', store, assetContents);
  return readProjectDirectory(fileSystem, '/game');
}

async function playReplay(key, store) {
  const { events, randomSeed } = replaySchema.parse(
    JSON.parse(readFileSync(`test/templates/replays/${key}.json`, 'utf8')),
  );
  const session = await startCompiledGame(store, { randomSeed });
  session.game.input.setReplay(events);
  session.step(events.at(-1).frame + SETTLING_FRAME_COUNT);
  return session;
}

async function startFirstLevel(key) {
  const { store } = await buildTemplate(key);
  return startCompiledGame(store, { sceneId: listScenes(store)[1].id });
}

function findLabel({ game }, label) {
  return new TouchPlayer(game).findWidget(({ text }) => text === label);
}

test.each(
  GAMES.flatMap(({ key, scriptModes }) => scriptModes.map((scriptMode) => [key, scriptMode])),
)('the replay of %s in %s reaches the final panel with an empty log', async (key, scriptMode) => {
  const session = await playReplay(key, await openTemplate(key, { scriptMode }));
  expect(session.host.logEntries).toEqual([]);
  expect(findLabel(session, key === 'flappy' ? 'New record!' : 'You win!')).toBeDefined();
});

test('the menu of flappy shows the high score of an earlier run', async () => {
  const { store } = await buildTemplate('flappy');
  const firstRun = await playReplay('flappy', store);
  const secondRun = await startCompiledGame(store, { savedData: firstRun.host.savedData });
  expect(firstRun.getVariable('score')).toBeGreaterThan(0);
  expect(secondRun.getVariable('best')).toBe(firstRun.getVariable('score'));
});

test.each(GAMES.map(({ key }) => key))(
  '%s compiles to the same program from the records that the worker page receives',
  async (key) => {
    const store = await openTemplate(key);
    const records = runAllSteps(listProgramRecordTexts(store)).map((text) => JSON.parse(text));
    expect(await compileProject(new RecordTable(records))).toEqual(await compileProject(store));
  },
);

test('a template in a code mode has scripts and no blocks', async () => {
  const { store } = await buildTemplate('flappy', { scriptMode: 'csharp' });
  expect(store.listRecords('eventBlock')).toEqual([]);
  expect(store.listRecords('script').map(({ path }) => path)).toContain('scripts/Bird.cs');
});

test('a project receives only the assets that its template uses', async () => {
  const paths = (await buildTemplate('flappy')).store.listRecords('asset').map(({ path }) => path);
  expect(paths).toContain('assets/platformer/bird.png');
  expect(paths).not.toContain('assets/platformer/hero.png');
});

test.each(['fr', 'ar'])('flappy compiles as C# with its names in language %s', async (language) => {
  const { store } = await buildTemplate('flappy', { language, scriptMode: 'csharp' });
  expect((await compileProject(store)).problems).toEqual([]);
});

test('a Russian project names its scripts after their elements, in Latin letters', async () => {
  const { store } = await buildTemplate('flappy', { language: 'ru', scriptMode: 'csharp' });
  expect(store.listRecords('script').map(({ path }) => path)).toContain('scripts/Ptica.cs');
});

/** Each is called once a second, and plays badly. */
const LOSING_MOVES = {
  platformer: (player) => {
    player.pushStick(1, 0);
    player.game.api['platformerController.jump'](player.findEntity('player'));
  },
  flappy: (player) => player.touch('tap', { x: 450, y: 1200 }),
  'collector-3d': (player) => player.pushStick(0, -1),
  'top-down-shooter': () => {},
  'physics-puzzle': (player) => {
    const [ball] = player.listPositions('player');
    const { x, y } = player.game.cameraView.projectPoint(ball, { x: 0, y: 0, z: 0 });
    for (const point of [
      { x, y },
      { x, y: y - 40 },
    ]) {
      player.touch('tap', point);
      player.game.stepOnce();
    }
    player.touch('tap', null);
  },
};

async function loseFirstLevel(key) {
  const session = await startFirstLevel(key);
  const player = new TouchPlayer(session.game);
  for (let second = 0; second < 180 && !session.game.isPaused; second += 1) {
    if (player.findEntity('player')) LOSING_MOVES[key](player);
    session.run(1);
  }
  player.releaseFingers();
  return session;
}

test.each(GAMES.map(({ key }) => key))(
  '%s, played badly, ends in a game over with an empty log',
  async (key) => {
    const session = await loseFirstLevel(key);
    expect(session.host.logEntries).toEqual([]);
    expect(findLabel(session, 'Game over')).toBeDefined();
  },
);

test('Play again after a game over restarts the level with all lives', async () => {
  const session = await loseFirstLevel('platformer');
  new TouchPlayer(session.game).tapWidget(findLabel(session, 'Play again'));
  session.step(5);
  expect([session.game.isPaused, session.getVariable('lives')]).toEqual([false, 3]);
});
