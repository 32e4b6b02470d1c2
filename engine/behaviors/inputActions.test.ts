import { describe, expect, test } from '@jest/globals';

import { pressButton, pushStick } from '../runtime/testing/playerInput';
import { DIMENSIONS, TestScene } from '../runtime/testing/TestScene';
import { BEHAVIORS } from './behaviorRegistry';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const cases = BEHAVIORS.filter(
    (behavior) => (behavior.dimension ?? dimension) === dimension,
  ).flatMap(({ key, properties }) =>
    Object.entries(properties)
      .filter(([, property]) => property.type === 'inputAction' && property.default !== '')
      .map(([name, property]) => [key, name, property.default]),
  );

  /** Uses `usedAction`, and returns the pose of every element. The action "custom" is a copy of `defaultAction`. */
  async function listPosesAfterInput(behaviors, defaultAction, usedAction) {
    const scene = new TestScene(dimension);
    const project = scene.store.getProject();
    const action = project.inputActions.find(({ name }) => name === defaultAction);
    scene.put({
      ...project,
      inputActions: [...project.inputActions, { ...action, name: 'custom' }],
    });
    scene.addGround();
    scene.add('Hero', { at: [0, 0.52], behaviors });
    const play = await scene.start();
    play.step(5);
    if (action.type === 'button') pressButton(play, usedAction);
    else pushStick(play, 0.6, 0.8, usedAction);
    play.run(0.25);
    return play.game.world
      .listInTreeOrder()
      .map((entity) => [{ ...play.api.getPosition(entity) }, { ...play.api.getRotation(entity) }]);
  }

  test.each(cases)(
    '%s listens to the action that %s names, in place of "%s"',
    async (key, name, defaultAction) => {
      const remapped = { [key]: { [name]: 'custom' } };
      const expected = await listPosesAfterInput({ [key]: {} }, defaultAction, defaultAction);
      expect(await listPosesAfterInput(remapped, defaultAction, 'custom')).toEqual(expected);
      expect(await listPosesAfterInput(remapped, defaultAction, defaultAction)).not.toEqual(
        expected,
      );
    },
  );
});
