import { javaFrontEnd } from '../../java/javaFrontEnd';
import { describe, expect, test } from '@jest/globals';

import { createBinary, createBlock, readLocal } from '../../../blocks/blockBuilder';
import { serializeProject } from '../../../project/format/serializeProject';
import { createScriptRecord } from '../../../project/records/textFiles';
import { BlockScene } from '../testing/BlockScene';
import { log, onStart } from '../testing/loggingBlocks';
import { convertBlocksToScripts } from './convertBlocksToScripts';
import { printBlocks } from './printBlocks';

function createCoinScene() {
  const scene = new BlockScene();
  const score = scene.addVariable('score', 0);
  return scene.addEvents([
    createBlock('overlapBegin', { tag: 'coin' }, [
      createBlock('changeVariable', { variable: score }),
      createBlock('destroy', { element: readLocal('other') }),
      {
        ...createBlock('if', { condition: createBinary('greaterOrEqual', score, 10) }, [
          createBlock('wait', { seconds: 0.5 }),
          createBlock('hide', { element: scene.add('Exit door') }),
        ]),
        comment: 'The last coin',
      },
      createBlock('else', {}, [createBlock('playSound', { sound: scene.addSound('pickup') })]),
    ]),
  ]);
}

const convertHero = (scene, language) =>
  scene.history.applyEdit((transaction) =>
    convertBlocksToScripts(transaction, scene.hero.id, language),
  );

describe('printing blocks', () => {
  test('the C# of an event reads as a programmer would write it', () => {
    const { store, hero } = createCoinScene();
    expect(printBlocks(store, hero.id, 'csharp')[0].source).toBe(`using Glowsmith;

public class Hero : Script
{
    public Element exitDoor;

    public override void OnOverlapBegin(Element other)
    {
        if (other.HasTag("coin"))
        {
            Variables.Add("score", 1);
            other.Destroy();
            // The last coin
            if (Variables.GetNumber("score") >= 10)
            {
                Wait(0.5);
                exitDoor.Hide();
            }
            else
            {
                Audio.Play("pickup");
            }
        }
    }
}
`);
  });

  test('Java keeps else on the line of the closing brace', () => {
    const { store, hero } = createCoinScene();
    expect(printBlocks(store, hero.id, 'java')[0].source).toContain('} else {\n');
  });

  test('an endless loop leaves no unreachable Java statement in the next event', () => {
    const scene = new BlockScene().addEvents([
      onStart(createBlock('while', { condition: true }, [log(1)])),
      onStart(log(2)),
    ]);
    const files = printBlocks(scene.store, scene.hero.id, 'java');
    expect(javaFrontEnd.check({ files, target: 'game' })).toEqual([]);
  });

  test('a class takes neither the name of an API class nor that of an existing script', () => {
    const scene = new BlockScene();
    const camera = scene.add('Camera');
    scene.put(createScriptRecord('scripts/CameraScript.cs', ''));
    expect(
      printBlocks(scene.addEvents([onStart()], camera.id).store, camera.id, 'csharp')[0].path,
    ).toBe('scripts/CameraScript2.cs');
  });

  test("another element's unfinished block does not prevent printing", () => {
    const scene = new BlockScene().addEvents([onStart(log(1))]);
    scene.addEvents([onStart(createBlock('playSound'))], scene.add('Other').id);
    expect(printBlocks(scene.store, scene.hero.id, 'cpp')).toHaveLength(1);
  });
});

describe('converting blocks', () => {
  test('the script replaces the blocks, and its field refers to the same element', () => {
    const scene = createCoinScene();
    convertHero(scene, 'csharp');
    const door = scene.store.listRecords('element').find(({ name }) => name === 'Exit door');
    expect(scene.store.listRecords('eventBlock')).toEqual([]);
    expect(scene.store.getRecord('element', scene.hero.id).scripts).toMatchObject([
      { path: 'scripts/Hero.cs', params: { exitDoor: door.id } },
    ]);
  });

  test('one undo restores the project', () => {
    const scene = createCoinScene();
    const files = serializeProject(scene.store);
    convertHero(scene, 'java');
    scene.history.undo();
    expect(serializeProject(scene.store)).toEqual(files);
  });

  test('blocks with an error are refused', () => {
    expect(() =>
      convertHero(new BlockScene().addEvents([onStart(createBlock('playSound'))]), 'csharp'),
    ).toThrow('blocks.hasErrors');
  });

  test('a second code language is refused', () => {
    const scene = createCoinScene();
    scene.put(createScriptRecord('scripts/Menu.java', ''));
    expect(() => convertHero(scene, 'csharp')).toThrow('blocks.otherLanguage');
  });
});
