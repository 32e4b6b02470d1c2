import { describe, expect, test } from '@jest/globals';
import { addPrefabInstance } from '../project/prefabs/instances';
import { MAX_ENTITY_COUNT, MAX_LOG_ENTRY_COUNT, MAX_WAITING_TASK_COUNT } from './limits';
import { createVector } from './vectorMath';
import { startScene } from './testing/startScene';

describe('scripts', () => {
  test('a failure stops one instance, and is logged once', async () => {
    const play = await startScene((scene) => {
      scene.on(scene.addPrefab('Bot'), 'update', ({ api, self }) =>
        api.moveBy(self, createVector(0, 1 / api.getX(self))),
      );
    });
    const bots = [0, 1].map((x) => play.api.spawn('Bot', createVector(x)));
    play.step(3);
    expect(bots.map((bot) => play.api.getY(bot))).toEqual([0, 3]);
    expect(play.listLogCodes()).toEqual(['runtime.numberNotFinite']);
  });

  test('waits run side by side, and end with their element', async () => {
    const play = await startScene((scene) =>
      scene.on(scene.add('Box'), 'message', function* ({ api }, name, seconds) {
        yield seconds;
        api.log(name);
      }),
    );
    [
      ['late', 1],
      ['early', 0.5],
      ['never', 2],
    ].forEach(([name, seconds]) => play.api.broadcastMessage(name, seconds));
    play.run(1.5);
    play.api.destroy(play.find('Box'));
    play.run(1);
    expect(play.listLogCodes()).toEqual(['early', 'late']);
  });

  test.each([
    [0, 1],
    [NaN, 1],
    [0.1, 6],
    [0.11, 7],
    [1, 60],
  ])('a wait of %d s lasts %d steps', async (seconds, stepCount) => {
    const play = await startScene((scene) =>
      scene.on(null, 'start', function* ({ api }) {
        yield seconds;
        api.log('done');
      }),
    );
    play.step(stepCount - 1);
    expect(play.listLogCodes()).toEqual([]);
    play.step();
    expect(play.listLogCodes()).toEqual(['done']);
  });

  test('a wait stands still while its element is disabled', async () => {
    const play = await startScene((scene) =>
      scene.on(scene.add('Box'), 'start', function* ({ api }) {
        yield 1;
        api.log('done');
      }),
    );
    play.run(0.5);
    play.api.setEnabled(play.find('Box'), false);
    play.run(2);
    play.api.setEnabled(play.find('Box'), true);
    play.step(29);
    expect(play.listLogCodes()).toEqual([]);
    play.step();
    expect(play.listLogCodes()).toEqual(['done']);
  });

  test('a script that exceeds the limit of waits leaves room for the waits of others', async () => {
    const play = await startScene((scene) => {
      scene.on(scene.add('Greedy'), 'message', function* () {
        yield 1000;
      });
      scene.on(null, 'appResume', function* ({ api }) {
        yield 0;
        api.log('done');
      });
    });
    for (let index = 0; index <= MAX_WAITING_TASK_COUNT; index += 1)
      play.game.events.raise('message', play.find('Greedy'), 'wait');
    play.step();
    play.game.notifyAppEvent('appResume');
    play.step();
    expect(play.listLogCodes()).toEqual(['runtime.taskLimit', 'done']);
  });

  test('an update handler does not start again while it waits', async () => {
    const play = await startScene((scene) =>
      scene.on(null, 'update', function* ({ api }) {
        api.log('tick');
        yield 0.5;
      }),
    );
    play.run(2);
    expect(play.host.logEntries).toHaveLength(4);
  });

  test('timers and intervals fire at their periods', async () => {
    const play = await startScene((scene) => {
      scene.on(null, 'start', ({ api }) => [
        api.startTimer('once', 0.5, false),
        api.startTimer('again', 0.75, true),
      ]);
      return [scene.record(null, 'timer'), scene.record(null, 'interval', { seconds: 0.4 })];
    });
    play.run(2);
    expect([play.recorded[0].flat(), play.recorded[1].length]).toEqual([
      ['once', 'again', 'again'],
      5,
    ]);
  });

  test('a change of a variable is reported once', async () => {
    const play = await startScene((scene) =>
      scene.record(null, 'variableChange', { variable: scene.addVariable('score', 0).id }),
    );
    play.api.writeVariable('score', '7');
    play.step(3);
    expect(play.recorded).toEqual([['score', 7]]);
  });

  test("each instance of a prefab has its own variables and its own template's elements", async () => {
    const play = await startScene((scene) => {
      const root = scene.addPrefab('Tank');
      const gun = scene.add('Gun', { parent: root });
      const { id } = scene.addVariable('ammo', 1, gun);
      scene.on(
        root,
        'start',
        ({ api, self, host }) =>
          (host.getVariableSlot(id, self).value += api.getX(host.findElement(gun.id, self))),
      );
      scene.history.applyEdit((transaction) =>
        addPrefabInstance(transaction, root.containerId, {
          containerId: scene.sceneId,
          position: createVector(10),
        }),
      );
    });
    play.api.spawn('Tank', createVector(20));
    play.step();
    expect(play.game.listVariables().map(({ value }) => value)).toEqual([11, 21]);
  });

  test('a scene change keeps globals, and raises its events in order', async () => {
    const play = await startScene((scene) => {
      scene.addVariable('score', 0);
      const next = scene.addScene('Next');
      scene.on(null, 'sceneEnd', ({ api }) => api.addToVariable('score', 5));
      scene.on(scene.add('Box', { containerId: next.id }), 'sceneStart', ({ api }) =>
        api.log(api.readNumberVariable('score')),
      );
    });
    play.api.changeScene('Next', 'none');
    play.step();
    expect(play.listLogCodes()).toEqual(['5']);
  });

  test('leaving the view is reported once', async () => {
    const play = await startScene((scene) =>
      scene.record(scene.add('Box', { behaviors: { linearMovement: {} } }), 'leaveView'),
    );
    play.run(5);
    expect(play.recorded).toHaveLength(1);
  });

  test('a prefab that spawns itself stops at the element limit', async () => {
    const play = await startScene((scene) =>
      scene.on(scene.addPrefab('Cell'), 'start', ({ api }) =>
        [1, 2, 3].forEach(() => api.spawn('Cell', createVector())),
      ),
    );
    play.api.spawn('Cell', createVector());
    play.step(8);
    expect([play.game.world.listInTreeOrder().length, play.listLogCodes()]).toEqual([
      MAX_ENTITY_COUNT,
      ['runtime.elementLimit'],
    ]);
  });

  test('logging stops at its limit, and errors still pass', async () => {
    const play = await startScene((scene) =>
      scene.on(null, 'start', ({ api }) => {
        for (let index = 0; index < 5000; index += 1) api.log(index);
        api.writeVariable('absent', 1);
      }),
    );
    expect(play.listLogCodes().slice(MAX_LOG_ENTRY_COUNT)).toEqual([
      'runtime.logLimit',
      'runtime.variableMissing',
    ]);
  });
});
