import { describe, expect, jest, test } from '@jest/globals';

import {
  createBinary,
  createBlock,
  createCodeCall,
  createCustomCall,
  readLocal,
} from '../../blocks/blockBuilder';
import { listBlocks } from '../../blocks/blockTree';
import { getRootBlock, listAllScripts } from '../../blocks/blockScripts';
import { BLOCK_DECLARATIONS } from '../../blocks/declarations/blockCatalog';
import { removeElement } from '../../project/edits/elementEdits';
import { serializeProject } from '../../project/format/serializeProject';
import { addPrefabInstance } from '../../project/prefabs/instances';
import { createId } from '../../project/primitives';
import { createScriptRecord } from '../../project/records/textFiles';
import { startGame } from '../../runtime/testing/startGame';
import { compileProject } from '../compileProject';
import { formatProblem } from '../diagnostics/describeProblem';
import { instantiateProgram } from '../instantiateProgram';
import { locateProblemInFiles } from './locateProblemInFiles';
import { BlockScene } from './testing/BlockScene';
import {
  createFunctionEvent,
  createLoggingEvent,
  GameplayScene,
  runFunctionEvent,
  EVENT_BLOCKS,
  FUNCTION_BLOCKS,
  raiseSampleEvent,
} from './testing/gameplayCases';
import { CASE_FRAME_COUNT, LANGUAGE_CASES } from './testing/languageCases';
import { log, onStart } from './testing/loggingBlocks';

const listErrors = ({ host }) => host.logEntries.filter(({ level }) => level === 'error');

function createGameplayScene(declaration, createEvent) {
  const scene = new GameplayScene(declaration.dimension);
  scene.prepareBehavior(declaration);
  return scene.addEvents([createEvent(scene, declaration)]);
}

async function startProgram(scene, createProgram) {
  const { code, problems } = await compileProject(scene.store);
  expect(problems).toEqual([]);
  return startGame(scene.store, { program: (host) => createProgram(code, host) });
}

describe('running blocks', () => {
  test.each(LANGUAGE_CASES)('$title', async ({ createEvents, expectedLog }) => {
    const scene = new BlockScene();
    const play = await scene.addEvents(createEvents(scene)).play(CASE_FRAME_COUNT);
    expect(play.listLogCodes()).toEqual(expectedLog.map(String));
  });

  test.each(FUNCTION_BLOCKS)(
    '$key calls its gameplay function with one value for each slot',
    async (declaration) => {
      const implementation = jest.fn();
      const play = await startProgram(
        createGameplayScene(declaration, createFunctionEvent),
        (code, host) =>
          instantiateProgram(code, {
            ...host,
            getFunction: (key) =>
              key === declaration.key
                ? implementation.mockImplementation(host.getFunction(key))
                : host.getFunction(key),
          }),
      );
      runFunctionEvent(play, declaration);
      play.step();
      expect(implementation.mock.calls[0]).toHaveLength(declaration.slots.length);
      // The hero is no widget, so it has no value to set.
      expect(listErrors(play)).toMatchObject(
        declaration.key === 'setWidgetValue' ? [{ code: 'runtime.propertyMissing' }] : [],
      );
    },
  );

  test.each(EVENT_BLOCKS)('$key runs its blocks when the event is raised', async (declaration) => {
    const play = await createGameplayScene(declaration, createLoggingEvent).play(0);
    play.host.logEntries.length = 0;
    raiseSampleEvent(play, declaration);
    play.step();
    expect(play.listLogCodes()[0]).toBe(declaration.key);
    expect(listErrors(play)).toEqual([]);
  });

  test('every block is run by one of these tests', () => {
    const usedKeys = LANGUAGE_CASES.flatMap(({ createEvents }) => {
      const scene = new BlockScene();
      return listAllScripts(scene.addEvents(createEvents(scene)).store).flatMap((script) =>
        listBlocks(getRootBlock(script)).map(({ type }) => type),
      );
    });
    const testedKeys = new Set([
      ...usedKeys,
      ...[...FUNCTION_BLOCKS, ...EVENT_BLOCKS].map(({ key }) => key),
    ]);
    expect(BLOCK_DECLARATIONS.filter(({ key }) => !testedKeys.has(key))).toEqual([]);
  });

  test('each instance of a prefab waits on its own, with its own variable', async () => {
    const scene = new BlockScene();
    const template = scene.addPrefab('Timer');
    const ticks = scene.addVariable('ticks', 0, template);
    scene.addEvents(
      [
        onStart(
          createBlock('wait', { seconds: createBlock('getX') }),
          createBlock('changeVariable', { variable: ticks }),
          log(createBinary('join', createBlock('getX'), createBinary('join', ':', ticks))),
        ),
      ],
      template.id,
    );
    for (const x of [0.5, 0.25])
      scene.history.applyEdit((transaction) =>
        addPrefabInstance(transaction, template.containerId, {
          containerId: scene.sceneId,
          position: { x, y: 0, z: 0 },
        }),
      );
    expect((await scene.play(31)).listLogCodes()).toEqual(['0.25:1', '0.5:1']);
  });

  test('the compiled program holds no closing script tag of a text argument', async () => {
    const { code } = await compileProject(
      new BlockScene().addEvents([onStart(log('</script>'))]).store,
    );
    expect(code).not.toContain('</script');
  });
});

describe('blocks and code', () => {
  const TOOLS = createScriptRecord(
    'scripts/Tools.cs',
    'public static class Tools { public static double Triple(double value) => value * 3; }',
  );

  test('a block calls a static method of the code', async () => {
    const scene = new BlockScene();
    scene.put(TOOLS);
    const [triple] = (await compileProject(scene.store)).codeFunctions;
    expect(
      (await scene.addEvents([onStart(log(createCodeCall(triple, 1.5)))]).play()).listLogCodes(),
    ).toEqual(['4.5']);
  });

  test('a block whose method was removed is an error', async () => {
    const scene = new BlockScene();
    scene.put(TOOLS);
    const [triple] = (await compileProject(scene.store)).codeFunctions;
    scene.addEvents([onStart(createCodeCall(triple))]).put({ ...TOOLS, source: '' });
    expect((await compileProject(scene.store)).problems).toMatchObject([
      { code: 'blockFunctionMissing' },
    ]);
  });

  test('code waits for a custom block that waits', async () => {
    const scene = new BlockScene();
    scene.addCustomBlock({ name: 'say later', params: [{ name: 'text', type: 'text' }] }, () => [
      createBlock('waitFrame'),
      log(readLocal('text')),
    ]);
    const { path } = scene.put(
      createScriptRecord(
        'scripts/Talker.cs',
        'using Glowsmith; public class Talker : Script { void Start() { Blocks.SayLater("first"); Game.Log("second"); } }',
      ),
    );
    scene.add('Talker', { scripts: [{ id: createId(), path, enabled: true, params: {} }] });
    expect((await scene.play(2)).listLogCodes()).toEqual(['first', 'second']);
  });
});

describe('failures while playing', () => {
  async function playFailure(createFailingBlock) {
    const scene = new BlockScene();
    const failingBlock = createFailingBlock(scene);
    scene.addEvents([
      onStart(failingBlock, log('unreached')),
      createBlock('update', {}, [log('alive')]),
    ]);
    const play = await startProgram(scene, (code, host) => instantiateProgram(code, host, 20));
    play.step();
    return { failingBlock, entries: play.host.logEntries };
  }

  test('an index outside a list stops its script alone, and names the block', async () => {
    const { failingBlock, entries } = await playFailure((scene) =>
      log(createBlock('getItem', { list: scene.addVariable('items', [1]), index: 1 })),
    );
    expect(entries).toMatchObject([
      { code: 'blocks.indexOutOfRange', location: { blockId: failingBlock.id } },
      { message: 'alive' },
    ]);
  });

  test('an infinite loop stops its script alone, and names the loop', async () => {
    const { failingBlock, entries } = await playFailure(() =>
      createBlock('while', { condition: createBinary('less', 1, 2) }),
    );
    expect(entries).toMatchObject([
      { level: 'error', location: { blockId: failingBlock.id } },
      { message: 'alive' },
    ]);
  });

  test('endless recursion stops its script alone', async () => {
    const { entries } = await playFailure((scene) =>
      createCustomCall(scene.addCustomBlock({ name: 'Again' }, (self) => [createCustomCall(self)])),
    );
    expect(entries).toMatchObject([{ level: 'error' }, { message: 'alive' }]);
  });
});

describe('problems', () => {
  function removeAfter(scene, record, block) {
    scene.history.applyEdit((transaction) =>
      record.recordType === 'element'
        ? removeElement(transaction, record.id)
        : transaction.removeRecord(record.id),
    );
    return block;
  }
  const referToRemoved = (createRecord, createUse) => (scene) => {
    const record = createRecord(scene);
    return removeAfter(scene, record, createUse(record));
  };

  test.each([
    ['an empty slot', 'blockSlotEmpty', () => createBlock('playSound')],
    [
      'a deleted element',
      'blockTargetDeleted',
      referToRemoved(
        (scene) => scene.add('Door'),
        (element) => createBlock('hide', { element }),
      ),
    ],
    [
      'a deleted variable',
      'blockTargetDeleted',
      referToRemoved(
        (scene) => scene.addVariable('score', 0),
        (variable) => createBlock('changeVariable', { variable }),
      ),
    ],
    [
      'a deleted custom block',
      'blockCalleeDeleted',
      referToRemoved(
        (scene) => scene.addCustomBlock({ name: 'Gone' }),
        (customBlock) => createCustomCall(customBlock),
      ),
    ],
    [
      'an element of another scene',
      'blockTargetDeleted',
      (scene) =>
        createBlock('hide', {
          element: scene.add('Far', { containerId: scene.addScene('Other').id }),
        }),
    ],
    [
      'a text in a slot for a number',
      'blockTypeMismatch',
      () => createBlock('wait', { seconds: 'soon' }),
    ],
    [
      'an option that does not exist',
      'blockTypeMismatch',
      () => createBlock('setVolume', { channel: 'voice' }),
    ],
    [
      'a local that is not in scope',
      'blockLocalUnknown',
      () => createBlock('changeLocal', { local: 'total' }),
    ],
    ['an else without an if', 'blockElseWithoutIf', () => createBlock('else')],
    ['a break outside a loop', 'blockBreakOutsideLoop', () => createBlock('break')],
    [
      'a result outside a custom block',
      'blockReturnMisplaced',
      () => createBlock('return', { value: 1 }),
    ],
    ['an event inside an event', 'blockMisplaced', () => createBlock('tap')],
    ['an unknown type', 'blockUnknown', () => ({ ...createBlock('show'), type: 'constructor' })],
  ])('%s is an error on its block, and nothing compiles', async (_, code, createFaultyBlock) => {
    const scene = new BlockScene();
    const block = createFaultyBlock(scene);
    expect(await compileProject(scene.addEvents([onStart(block)]).store)).toMatchObject({
      code: null,
      problems: [{ severity: 'error', code, location: { blockId: block.id } }],
    });
  });

  test("a scene's blocks cannot use an element of their own", async () => {
    const scene = new BlockScene();
    const { problems } = await compileProject(
      scene.addEvents([onStart(createBlock('hide'))], scene.sceneId).store,
    );
    expect(problems).toMatchObject([{ code: 'blockSceneHasNoSelf' }]);
  });

  test("a loop's counter cannot be assigned", async () => {
    const { problems } = await compileProject(
      new BlockScene().addEvents([
        onStart(
          createBlock('forRange', {}, [
            createBlock('setLocal', { local: 'i', value: readLocal('i') }),
          ]),
        ),
      ]).store,
    );
    expect(problems).toMatchObject([{ code: 'blockLocalReadOnly' }]);
  });

  test('a custom block with a result cannot wait', async () => {
    const scene = new BlockScene();
    const { id } = scene.addCustomBlock({ name: 'Slow', returnType: 'number' }, () => [
      createBlock('waitFrame'),
    ]);
    expect((await compileProject(scene.store)).problems).toMatchObject([
      { code: 'blockWaitInValue', location: { blockId: id } },
    ]);
  });

  test('a block after forever is a warning, and the project still compiles', async () => {
    const { code, problems } = await compileProject(
      new BlockScene().addEvents([onStart(createBlock('forever'), log('never'))]).store,
    );
    expect(problems).toMatchObject([{ severity: 'warning', code: 'blockUnreachable' }]);
    expect(code).not.toBeNull();
  });

  test('a disabled block has no problems', async () => {
    expect(
      (
        await compileProject(
          new BlockScene().addEvents([onStart({ ...createBlock('playSound'), isDisabled: true })])
            .store,
        )
      ).problems,
    ).toEqual([]);
  });

  test("a problem is located at its block's id in the scene file", async () => {
    const block = createBlock('playSound');
    const scene = new BlockScene().addEvents([onStart(block)]);
    const textsByPath = serializeProject(scene.store);
    const [problem] = (await compileProject(scene.store)).problems;
    const [path, line, column] = formatProblem(
      locateProblemInFiles(problem, textsByPath),
      'en',
    ).split(':');
    expect(path).toBe(`scenes/${scene.sceneId}.json`);
    const lines = textsByPath.get(path).split('\n');
    expect(lines[line - 1].slice(column - 1)).toMatch(`"id": "${block.id}"`);
  });
});
