import { describe, expect, test } from '@jest/globals';

import { expectVector } from './testing/matchers';
import { startScene } from './testing/startScene';
import { createVector, ORIGIN } from './vectorMath';

describe('reused objects', () => {
  test("stopping an element's finished tween leaves a later tween of another element running", async () => {
    const play = await startScene((scene) => ['First', 'Second'].map((name) => scene.add(name)));
    const { api, find } = play;
    api.tweenAngle(find('First'), 90, 0.1, 'linear');
    play.run(0.5);
    api.tweenAngle(find('Second'), 60, 1, 'linear');
    api.stopTweens(find('First'));
    play.run(1);
    expect(find('Second').getAngle()).toBe(60);
  });

  test("restarting an element's finished tween does not replace another element's", async () => {
    const play = await startScene((scene) => ['First', 'Second'].map((name) => scene.add(name)));
    const { api, find } = play;
    api.tweenAngle(find('First'), 90, 0.1, 'linear');
    play.run(0.5);
    api.tweenAngle(find('Second'), 60, 1, 'linear');
    api.tweenAngle(find('First'), 30, 1, 'linear');
    play.run(1);
    expect([find('First').getAngle(), find('Second').getAngle()]).toEqual([30, 60]);
  });

  test('stopping a timer that has fired leaves a later timer running', async () => {
    const play = await startScene((scene) => scene.record(null, 'timer'));
    play.api.startTimer('first', 0.1, false);
    play.run(0.5);
    play.api.startTimer('second', 0.1, false);
    play.api.stopTimer('first');
    play.run(0.5);
    expect(play.recorded).toEqual([['first'], ['second']]);
  });

  test('replies do not overwrite the messages that await delivery', async () => {
    const play = await startScene((scene) => {
      scene.on(null, 'message', ({ api }, name) => {
        if (name === 'ask') for (const value of [10, 20]) api.broadcastMessage('reply', value);
      });
      return scene.record(null, 'message');
    });
    play.api.broadcastMessage('ask', 1);
    play.api.broadcastMessage('tell', 2);
    play.step(2);
    expect(play.recorded.map(([, value]) => value)).toEqual([1, 2, 10, 20]);
  });

  test('a button that missed its release while disabled is not held by a later press elsewhere', async () => {
    const play = await startScene((scene) => scene.add('Button', { behaviors: { tapButton: {} } }));
    const { input } = play.game;
    const button = play.find('Button');
    input.pressPointer(0, 450, 800);
    play.step();
    expect(play.api['tapButton.isPressed'](button)).toBe(true);
    button.setEnabled(false);
    input.releasePointer(0, 450, 800);
    input.pressPointer(0, 10, 10);
    play.step();
    button.setEnabled(true);
    play.step();
    expect(play.api['tapButton.isPressed'](button)).toBe(false);
  });

  test('a velocity that was read shows an impulse of the same step', async () => {
    const play = await startScene((scene) => scene.add('Box', { body: { mass: 2 } }));
    expectVector(play.getVelocity('Box'), [0, 0]);
    play.api.applyImpulse(play.find('Box'), createVector(6));
    expectVector(play.getVelocity('Box'), [3, 0]);
  });

  test('a tile that was read shows its new value once it is set', async () => {
    const play = await startScene((scene) => scene.add('Map', { kind: 'tilemap' }));
    const position = createVector(-20.5, 40.5);
    expect(play.api.getTile(play.find('Map'), position)).toBe(-1);
    play.api.setTile(play.find('Map'), position, 7);
    expect(play.api.getTile(play.find('Map'), position)).toBe(7);
  });
});

describe('values that the copies of a prefab share', () => {
  async function spawnTwoCopies() {
    const play = await startScene((scene) =>
      scene.addPrefab('Mover', { behaviors: { linearMovement: {} } }),
    );
    const [first, second] = [0, 1].map(() => play.api.spawn('Mover', ORIGIN));
    play.step();
    return { api: play.api, first, second };
  }

  test('a component of a parameter changes for one copy only', async () => {
    const { api, first, second } = await spawnTwoCopies();
    for (const value of [5, 6])
      api.setBehaviorParameter(first, 'linearMovement', 'velocity.x', value);
    const speeds = [first, second].map((copy) =>
      api.getBehaviorParameter(copy, 'linearMovement', 'velocity.x'),
    );
    expect(speeds).toEqual([6, 2]);
  });

  test('a component of a prop changes the bounds of one copy only', async () => {
    const { api, first, second } = await spawnTwoCopies();
    for (const width of [4, 6]) {
      first.getBounds();
      api.setProperty(first, 'size.x', width);
    }
    expect([first, second].map((copy) => copy.getBounds().max.x)).toEqual([3, 0.5]);
  });
});

test('a parameter that a handler sets does not affect the hook that raised the event', async () => {
  const play = await startScene((scene) => {
    const target = scene.add('Target', { behaviors: { health: {} } });
    scene.on(target, 'health.died', ({ api, self }) =>
      api.setBehaviorParameter(self, 'health', 'destroyOnDeath', false),
    );
  });
  const target = play.find('Target');
  // The behavior then has parameters of its own, which other calls change in place.
  play.api.setBehaviorParameter(target, 'health', 'maxHealth', 5);
  play.api['health.applyDamage'](target, 10);
  expect(target.isDestroyed).toBe(true);
});
