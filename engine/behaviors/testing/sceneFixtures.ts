import { inPlane } from '../../runtime/testing/playerInput';
import { TestScene } from '../../runtime/testing/TestScene';

/** Returns a `build` function that adds an element with the tag "player". */
export const addPlayer =
  (position, fields = {}) =>
  (scene) =>
    scene.add('Player', { at: position, tags: ['player'], ...fields });

export function listPlayedSounds({ host, game }) {
  return host.playSound.mock.calls.map(([id]) => game.project.getRecord('asset', id).path);
}

/** Returns the ways to start a scene in `dimension`. What a `build` function returns becomes `recorded`. */
export function createFixtures(dimension) {
  const at = (...coordinates) => inPlane(dimension, ...coordinates);
  /** Rotates an element to face +x. */
  const facingRight = dimension === '2d' ? [] : [0, 90];
  async function runWith(seconds, behaviors, build = () => {}, fields = {}) {
    const scene = new TestScene(dimension);
    const recorded = build(scene, scene.add('Actor', { behaviors, ...fields }));
    const play = await scene.start();
    play.run(seconds);
    return {
      ...play,
      recorded,
      actor: play.find('Actor'),
      getActorPosition: () => play.getPosition('Actor'),
    };
  }

  async function startScene(build, gravityY = 0) {
    const scene = new TestScene(dimension, { gravityY });
    const recorded = build(scene);
    const play = await scene.start();
    const count = (name) =>
      play.game.world.listInTreeOrder().filter((entity) => entity.name === name).length;
    return {
      ...play,
      recorded,
      count,
      call: (key, name, ...values) => play.api[key](play.find(name), ...values),
    };
  }

  async function startWith(behaviors, build = () => {}, { gravityY = 0, ...fields } = {}) {
    const scene = new TestScene(dimension, { gravityY });
    const recorded = build(scene, scene.add('Hero', { behaviors, ...fields }));
    const play = await scene.start();
    play.step();
    return { ...play, recorded, hero: play.find('Hero') };
  }

  return { at, facingRight, runWith, startScene, startWith };
}
