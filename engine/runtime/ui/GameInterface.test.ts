import { findBehavior } from '../../behaviors/behaviorRegistry';
import { addBehavior, addBehaviorRequirements } from '../../project/edits/behaviorEdits';
import { addScene } from '../../project/edits/sceneEdits';
import { addVariable } from '../../project/edits/variableEdits';
import { createTestProject } from '../../project/testing/createTestProject';
import { addGameOver, addMainMenu, addPauseMenu } from '../../ui/edits/layoutEdits';
import { addWidget } from '../../ui/edits/widgetEdits';
import { startGame } from '../testing/startGame';
import { createVector } from '../vectorMath';

/** Builds a scene and starts it at the design resolution, where a screen pixel is one interface unit. */
async function startInterface(buildScene) {
  const { store, history, sceneId } = createTestProject();
  history.applyEdit((transaction) =>
    buildScene({
      transaction,
      sceneId,
      add: (name, props, fields = {}) =>
        addWidget(transaction, sceneId, { name, props, ...fields }),
      declare: (name, type, initial) =>
        addVariable(transaction, { name, type, initial, ownerId: null }).id,
    }),
  );
  const play = await startGame(store);
  play.step();
  const events = [];
  const { events: dispatcher } = play.game;
  const broadcast = dispatcher.broadcast.bind(dispatcher);
  dispatcher.broadcast = (key, entity, value) => {
    if (key === 'buttonClick' || key === 'widgetChange') events.push([key, entity.name, value]);
    broadcast(key, entity, value);
  };
  const getWidget = (name) =>
    play.game.interfaceLayer.widgets.find(({ entity }) => entity.name === name);
  /** The position is relative to the widget's centre. */
  function touch(phase, name, offsetX = 0, offsetY = 0, id = 1) {
    const { x, y, width, height } = getWidget(name).frame;
    play.game.input.enqueue({
      type: 'pointer',
      phase,
      id,
      x: x + width / 2 + offsetX,
      y: y + height / 2 + offsetY,
    });
    play.step();
  }
  const tap = (name, offsetX = 0, offsetY = 0) =>
    ['press', 'release'].forEach((phase) => touch(phase, name, offsetX, offsetY));
  const setVariable = (name, value) => {
    play.game.world.variables.getVariable(name, null).assign(value);
    play.step();
  };
  return { ...play, events, getWidget, touch, tap, setVariable };
}

const BUTTON = { widget: 'button' };
const ENGLISH = { language: 'en' };

describe('a button', () => {
  test('raises one click when the finger lifts on it', async () => {
    const play = await startInterface(({ add }) => add('Go', BUTTON));
    play.tap('Go');
    expect(play.events).toEqual([['buttonClick', 'Go', undefined]]);
  });

  test('is not clicked by a finger that slides off it', async () => {
    const play = await startInterface(({ add }) => add('Go', BUTTON));
    play.touch('press', 'Go');
    play.touch('release', 'Go', 0, 300);
    expect(play.events).toEqual([]);
  });

  test('is not clicked while it is disabled', async () => {
    const play = await startInterface(({ add }) => add('Go', { ...BUTTON, isDisabled: true }));
    play.tap('Go');
    expect(play.events).toEqual([]);
  });

  test('is not clicked through a panel on a higher layer', async () => {
    const play = await startInterface(({ add }) => [
      add('Cover', { widget: 'panel' }, { layer: 1 }),
      add('Go', BUTTON),
    ]);
    play.tap('Go');
    expect(play.events).toEqual([]);
  });

  test('lets go of its input action when it is hidden', async () => {
    const play = await startInterface(({ add }) => add('Jump', { ...BUTTON, inputAction: 'jump' }));
    play.touch('press', 'Jump');
    play.find('Jump').setVisible(false);
    play.step(2);
    expect(play.game.input.isActionDown('jump')).toBe(false);
  });
});

test('the controls that a platformer controller adds take two fingers at once', async () => {
  const play = await startInterface(({ transaction, add }) => {
    const { id } = add('Hero', { widget: 'container' });
    addBehavior(transaction, id, 'platformerController');
    for (let count = 0; count < 2; count += 1)
      addBehaviorRequirements(transaction, id, findBehavior('platformerController'));
  });
  play.touch('press', 'move', 140, 0, 1);
  play.touch('press', 'jump', 0, 0, 2);
  expect(play.game.interfaceLayer.widgets.map(({ entity }) => entity.name)).toEqual([
    'Hero',
    'move',
    'jump',
  ]);
  expect([
    play.game.input.getStick('move', createVector()).x,
    play.game.input.isActionDown('jump'),
  ]).toEqual([1, true]);
});

describe('a bound widget', () => {
  test('shows its variable in place of {value}', async () => {
    const play = await startInterface(({ add, declare }) =>
      add('Score', {
        widget: 'text',
        text: 'Score: {value}!',
        variable: declare('score', 'number', 0),
      }),
    );
    play.setVariable('score', 12);
    expect(play.getWidget('Score').getLabel()).toBe('Score: 12!');
  });

  test('shows a change that is made inside its list', async () => {
    const play = await startInterface(({ add, declare }) =>
      add('Bag', { widget: 'text', text: '{value}', variable: declare('bag', 'list', ['key']) }),
    );
    const labelBefore = play.getWidget('Bag').getLabel();
    play.game.world.variables.getVariable('bag', null).value[0] = 'gem';
    play.step();
    expect([labelBefore, play.getWidget('Bag').getLabel()]).toEqual(['key', 'gem']);
  });

  test('shows its list again after a script sets the text of a text input', async () => {
    const play = await startInterface(({ add, declare }) =>
      add('Bag', { widget: 'textInput', variable: declare('bag', 'list', ['key', 'gem']) }),
    );
    play.api.setText(play.find('Bag'), 'other');
    play.step();
    expect(play.getWidget('Bag').props.text).toBe('key, gem');
  });

  test('fills a progress bar from its variable', async () => {
    const play = await startInterface(({ add, declare }) =>
      add('Bar', { widget: 'progressBar', variable: declare('health', 'number', 100) }),
    );
    play.setVariable('health', 35);
    expect(play.api.getWidgetValue(play.find('Bar'))).toBe(35);
  });

  test('writes a slider to its variable, in whole steps', async () => {
    const play = await startInterface(({ add, declare }) =>
      add('Volume', {
        widget: 'slider',
        maxValue: 1,
        valueStep: 0.1,
        variable: declare('volume', 'number', 0),
      }),
    );
    // The knob travels 520 - 80 units, so this is 0.5 - 80 / 440 = 0.32 of the way.
    play.tap('Volume', -80);
    expect([play.getVariable('volume'), play.events]).toEqual([
      0.3,
      [['widgetChange', 'Volume', 0.3]],
    ]);
  });

  test('writes a toggle to its variable', async () => {
    const play = await startInterface(({ add, declare }) =>
      add('Music', { widget: 'toggle', variable: declare('hasMusic', 'bool', false) }),
    );
    play.tap('Music');
    expect(play.getVariable('hasMusic')).toBe(true);
  });
});

test('a script sets a toggle through its value', async () => {
  const play = await startInterface(({ add }) => add('Music', { widget: 'toggle', isOn: true }));
  play.api.setWidgetValue(play.find('Music'), 0);
  play.step();
  expect(play.getWidget('Music').props.isOn).toBe(false);
});

test('a script sets the text of a widget', async () => {
  const play = await startInterface(({ add }) => add('Label', { widget: 'text' }));
  play.api.setText(play.find('Label'), 'Ready');
  play.step();
  expect(play.getWidget('Label').getLabel()).toBe('Ready');
});

test('a menu reports the number and the label of the tapped item', async () => {
  const play = await startInterface(({ add }) =>
    add('Level', { widget: 'menu', items: 'Easy\r\n\r\nNormal\r\nHard' }),
  );
  play.tap('Level', 0, 150);
  expect([play.events, play.api.getText(play.find('Level'))]).toEqual([
    [['widgetChange', 'Level', 3]],
    'Hard',
  ]);
});

test('a drag that begins on a button scrolls its list, to the end at most, without a click', async () => {
  const children = ['A', 'B', 'C'].map((name) => ({
    name,
    props: { ...BUTTON, size: { x: 400, y: 200 } },
  }));
  const play = await startInterface(({ add }) =>
    add(
      'List',
      { widget: 'container', layout: 'scroll', gap: 0, size: { x: 400, y: 400 } },
      { children },
    ),
  );
  play.touch('press', 'List', 0, 150);
  play.touch('release', 'List', 0, -190);
  expect([play.getWidget('List').scrollOffset, play.events]).toEqual([200, []]);
});

describe('a ready-made layout', () => {
  test('opens the first level from the main menu', async () => {
    const play = await startInterface(({ transaction, sceneId }) =>
      addMainMenu(transaction, sceneId, {
        ...ENGLISH,
        title: 'Test',
        playSceneId: addScene(transaction, 'Level').id,
      }),
    );
    play.tap('Play');
    play.run(2);
    expect(play.api.getSceneName()).toBe('Level');
  });

  test('hides the main menu of a game with one scene', async () => {
    const play = await startInterface(({ transaction, sceneId }) =>
      addMainMenu(transaction, sceneId, { ...ENGLISH, title: 'Test' }),
    );
    play.tap('Play');
    expect(play.find('Main menu').isShown).toBe(false);
  });

  test('pauses and resumes', async () => {
    const play = await startInterface(({ transaction, sceneId }) =>
      addPauseMenu(transaction, sceneId, ENGLISH),
    );
    const states = ['Pause button', 'Resume'].map((name) => {
      play.tap(name);
      return [play.game.isPaused, play.find('Pause menu').isShown];
    });
    expect(states).toEqual([
      [true, true],
      [false, false],
    ]);
  });

  test('restarts the scene from the game-over screen', async () => {
    const play = await startInterface(({ transaction, sceneId }) =>
      addGameOver(transaction, sceneId, ENGLISH),
    );
    const { world } = play.game;
    play.api.openPanel(play.find('Game over'));
    play.step();
    play.tap('Play again');
    expect(play.game.world).not.toBe(world);
  });
});
