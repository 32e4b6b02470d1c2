import {
  createBinary,
  createBlock,
  createCustomCall,
  readLocal,
} from '@glowsmith/engine/blocks/blockBuilder';
import { addEventBlock } from '@glowsmith/engine/blocks/edits/blockEdits';
import { addCustomBlock } from '@glowsmith/engine/blocks/edits/customBlockEdits';
import { addScene } from '@glowsmith/engine/project/edits/sceneEdits';
import { addTag } from '@glowsmith/engine/project/edits/settingsEdits';
import { addVariable } from '@glowsmith/engine/project/edits/variableEdits';
import type { Block } from '@glowsmith/engine/project/records/blocks';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

/** A project whose scene has `events`, so that the Logic tab opens on them. */
export function createSceneBlocksProject(...events: Block[]) {
  const project = createTestProject();
  project.history.applyEdit((transaction) =>
    events.forEach((event) => addEventBlock(transaction, project.sceneId, event)),
  );
  return project;
}

/** Blocks that read "Log 0", "Log 1" and so on. */
export function createLogBlocks(count: number): Block[] {
  return Array.from({ length: count }, (_, value) => createBlock('log', { value }));
}

/** A project whose element "Hero" collects coins, jumps and blinks. */
export function createHeroProject() {
  const project = createTestProject({ name: 'Coin Hopper', mainSceneName: 'Level 1' });
  const hero = project.add({ name: 'Hero', body: {} });
  project.add({ name: 'Coin', tags: ['coin'] });
  project.history.applyEdit((transaction) => {
    if (!transaction.getProject().tags.includes('coin')) addTag(transaction, 'coin');
    const score = addVariable(transaction, { name: 'score', type: 'number', ownerId: null });
    const nextLevel = addScene(transaction, 'Level 2');
    const blink = addCustomBlock(
      transaction,
      { name: 'Blink', params: [{ name: 'times', type: 'number' }] },
      () => [
        createBlock('repeat', { count: readLocal('times') }, [
          createBlock('hide'),
          createBlock('wait', { seconds: 0.1 }),
          createBlock('show'),
        ]),
      ],
    );
    addEventBlock(
      transaction,
      hero.id,
      createBlock('overlapBegin', { tag: 'coin' }, [
        createBlock('changeVariable', { variable: score }),
        createBlock('destroy', { element: readLocal('other') }),
        createBlock('if', { condition: createBinary('greaterOrEqual', score, 10) }, [
          createBlock('wait', { seconds: 0.5 }),
          createBlock('changeScene', { scene: nextLevel }),
        ]),
        createBlock('else', {}, [createCustomCall(blink, 3)]),
      ]),
    );
    addEventBlock(
      transaction,
      hero.id,
      createBlock('actionPress', {}, [
        createBlock('applyImpulse', { impulse: { x: 0, y: 8, z: 0 } }),
      ]),
    );
  });
  return project;
}
