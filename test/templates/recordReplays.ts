import { writeFile } from 'node:fs/promises';

import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { formatProblem } from '@glowsmith/engine/compiler/diagnostics/describeProblem';
import { instantiateProgram } from '@glowsmith/engine/compiler/instantiateProgram';
import { Game } from '@glowsmith/engine/runtime/Game';
import { HeadlessHost } from '@glowsmith/engine/runtime/HeadlessHost';
import { loadPhysicsBackend } from '@glowsmith/engine/runtime/physics/loadPhysicsBackend';
import { RandomGenerator } from '@glowsmith/engine/runtime/RandomGenerator';

import { BOTS } from './bots';
import { buildTemplate } from './buildTemplate';
import { TouchPlayer } from './TouchPlayer';

// Usage: npx tsx test/templates/recordReplays.ts [<template key>...]
// A bot attempts each level until it wins, and the winning touches are saved as a replay.

const RANDOM_SEED = 1;
const MAX_ATTEMPT_COUNT = 60;
const MAX_LEVEL_FRAME_COUNT = 5400;
/** Covers the fade between two scenes. */
const TRANSITION_FRAME_COUNT = 60;
const WIN_HEADINGS = ['Well done!', 'You win!', 'New record!'];

/** Leaves the menu or the win panel, plays the next level, and returns whether it was won. */
function attemptLevel(player: TouchPlayer, key: string, attemptIndex: number): boolean {
  const { game } = player;
  player.tapWidget(player.findWidget(({ icon }) => icon === 'play'));
  for (let frame = 0; frame < TRANSITION_FRAME_COUNT; frame += 1) game.stepOnce();
  const bot = BOTS[key](player, new RandomGenerator(attemptIndex));
  for (let frame = 0; frame < MAX_LEVEL_FRAME_COUNT && !game.isPaused; frame += 1) {
    bot.next();
    game.stepOnce();
  }
  player.releaseFingers();
  game.stepOnce();
  return !!player.findWidget(({ text }) => WIN_HEADINGS.includes(text));
}

async function recordReplay(key: string): Promise<void> {
  const { store } = await buildTemplate(key);
  const { code, problems } = await compileProject(store);
  if (code === null)
    throw new Error(problems.map((problem) => formatProblem(problem, 'en')).join('\n'));
  const physics = await loadPhysicsBackend(store.getProject().dimension);
  const events = [];
  let frameCount = 1;

  function recordLevel(): void {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      const game = new Game({
        project: store,
        host: new HeadlessHost(),
        physics,
        randomSeed: RANDOM_SEED,
        program: (host) => instantiateProgram(code, host),
      });
      game.start();
      game.input.setReplay(events);
      while (game.frameCount < frameCount) game.stepOnce();
      const player = new TouchPlayer(game);
      const isWon = attemptLevel(player, key, attemptIndex);
      console.log(
        `${key}, ${game.world.scene.name}, attempt ${attemptIndex + 1}: ${isWon ? 'won' : 'lost'} at frame ${game.frameCount}`,
      );
      game.dispose();
      if (!isWon) continue;
      events.push(...player.events);
      frameCount = game.frameCount;
      return;
    }
    throw new Error(`The bot of ${key} lost ${MAX_ATTEMPT_COUNT} attempts at one level`);
  }

  const levelCount = store.listRecords('scene').length - 1;
  for (let levelIndex = 0; levelIndex < levelCount; levelIndex += 1) recordLevel();
  const lines = events.map((event) => JSON.stringify(event)).join(',\n');
  await writeFile(
    new URL(`replays/${key}.json`, import.meta.url),
    `{"randomSeed": ${RANDOM_SEED}, "events": [\n${lines}]}\n`,
  );
}

for (const key of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(BOTS))
  await recordReplay(key);
