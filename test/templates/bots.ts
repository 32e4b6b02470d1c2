import type { RandomGenerator } from '@glowsmith/engine/runtime/RandomGenerator';

import type { TouchPlayer } from './TouchPlayer';

/** Plays one level, and yields after each frame's input. `random` varies its attempts. */
export type Bot = (player: TouchPlayer, random: RandomGenerator) => Generator<void>;

const DOWN = { x: 0, y: -1, z: 0 };
const RIGHT = { x: 1, y: 0, z: 0 };
const FLAPPY_GOAL_SCORE = 12;

function* waitFrames(frameCount: number) {
  for (let frame = 0; frame < frameCount; frame += 1) yield;
}

function hitsGround({ game }: TouchPlayer, origin, direction, distance: number): boolean {
  return (
    game.world.physics.queries.cast(origin, direction, distance, 0, { tag: 'ground' }) !== null
  );
}

function isGrounded(player: TouchPlayer): boolean {
  const hero = player.findEntity('player');
  return !!hero && !!player.game.api.isGrounded(hero);
}

function* playPlatformer(player: TouchPlayer, random: RandomGenerator) {
  for (;;) {
    yield;
    player.pushStick(1, 0);
    if (!isGrounded(player)) continue;
    const [hero] = player.listPositions('player');
    const isNearEnemy = player
      .listPositions('enemy')
      .some(({ x, y }) => x > hero.x && x - hero.x < 1.8 && Math.abs(y - hero.y) < 1.2);
    const isAtEdge = !hitsGround(player, { ...hero, x: hero.x + 0.3 }, DOWN, 6);
    if (
      !isNearEnemy &&
      !isAtEdge &&
      !hitsGround(player, hero, RIGHT, 1.4) &&
      random.getFraction() > 0.004
    )
      continue;
    player.setButton('jump', true);
    yield* waitFrames(random.getInRange({ min: 14, max: 34 }));
    player.setButton('jump', false);
  }
}

function* playFlappy(player: TouchPlayer) {
  const flap = () => {
    player.touch('tap', { x: 450, y: 1200 });
    player.touch('tap', null);
  };
  flap();
  while (Number(player.game.world.variables.getVariable('score', null).value) < FLAPPY_GOAL_SCORE) {
    yield;
    const [bird] = player.listPositions('player');
    const nextPipes = player
      .listPositions('obstacle')
      .filter(({ x, y }) => bird && x > bird.x - 1.3 && y > 0);
    // An upper pipe's centre is 8 m above the centre of its gap.
    const gapY =
      nextPipes.length > 0 ? nextPipes.sort((first, second) => first.x - second.x)[0].y - 8 : 0;
    if (
      bird &&
      bird.y < gapY - 0.7 &&
      Number(player.game.api.getVelocityY(player.findEntity('player'))) < 3
    )
      flap();
  }
}

function* playCollector(player: TouchPlayer, random: RandomGenerator) {
  for (;;) {
    yield* waitFrames(3);
    player.setButton('jump', false);
    const [hero] = player.listPositions('player');
    const getDistance = ({ x, z }) => Math.hypot(x - hero.x, z - hero.z);
    const [coin] = hero
      ? player
          .listPositions('pickup')
          .sort((first, second) => getDistance(first) - getDistance(second))
      : [];
    if (!coin) {
      player.pushStick(0, 0);
      continue;
    }
    const x = (coin.x - hero.x) / getDistance(coin);
    const z = (coin.z - hero.z) / getDistance(coin);
    player.pushStick(x, -z);
    const isAtEdge = !hitsGround(
      player,
      { x: hero.x + x * 0.5, y: hero.y + 0.2, z: hero.z + z * 0.5 },
      DOWN,
      2,
    );
    const isNearEnemy = player.listPositions('enemy').some((enemy) => getDistance(enemy) < 1.3);
    if (isGrounded(player) && (isAtEdge || isNearEnemy || random.getFraction() < 0.01))
      player.setButton('jump', true);
  }
}

function* playShooter(player: TouchPlayer, random: RandomGenerator) {
  player.setButton('fire', true);
  for (;;) {
    yield* waitFrames(random.getInRange({ min: 4, max: 10 }));
    const [ship] = player.listPositions('player');
    const [target] = player
      .listPositions('enemy')
      .filter(({ y }) => ship && y > ship.y + 2)
      .sort((first, second) => first.y - second.y);
    const threat = [...player.listPositions('plasma'), ...player.listPositions('enemy')].find(
      ({ x, y }) => ship && Math.abs(x - ship.x) < 1.2 && y > ship.y - 0.8 && y < ship.y + 2.5,
    );
    if (threat) player.pushStick(threat.x > ship.x ? -1 : 1, 0);
    else player.pushStick(target ? Math.max(-1, Math.min(1, target.x - ship.x)) : 0, 0);
  }
}

function* playPuzzle(player: TouchPlayer, random: RandomGenerator) {
  const project = (point) => player.game.cameraView.projectPoint(point, { x: 0, y: 0, z: 0 });
  for (;;) {
    const [ball] = player.listPositions('player');
    const radians = random.getInRange({ min: 0.1, max: 0.9 });
    const distance = random.getInRange({ min: 1.2, max: 1.6 });
    player.touch('tap', project(ball));
    yield;
    player.touch(
      'tap',
      project({
        x: ball.x - distance * Math.cos(radians),
        y: ball.y - distance * Math.sin(radians),
        z: 0,
      }),
    );
    yield* waitFrames(20);
    player.touch('tap', null);
    yield* waitFrames(250);
  }
}

export const BOTS: Record<string, Bot> = {
  platformer: playPlatformer,
  flappy: playFlappy,
  'collector-3d': playCollector,
  'top-down-shooter': playShooter,
  'physics-puzzle': playPuzzle,
};
