import { describe, expect, test } from '@jest/globals';

import { addElement } from '../../project/edits/elementEdits';
import { createScriptRecord } from '../../project/records/textFiles';
import { listAssetDirectories } from '../assetPaths';
import { listRecordUsages } from '../listRecordUsages';
import { buildProjectTree, listVisibleEntries, searchProjectTree } from '../projectTree';
import { openImportSession } from '../testing/openImportSession';
import { createPng, createSheetJson, createWav, encodeJson } from '../testing/sampleFiles';
import {
  addAssetDirectory,
  moveAsset,
  moveAssetDirectory,
  removeAssetDirectory,
  removeAssets,
  renameAsset,
  renameAssetDirectory,
} from './assetEdits';

async function openProject(scriptSource = '') {
  const project = await openImportSession();
  await project.importBytes({
    'art/sheet.png': createPng(16, 16),
    'art/walk.json': encodeJson(createSheetJson(['a'])),
    'jump.wav': createWav(),
    'land.wav': createWav(),
  });
  const { store, history } = project.session;
  const runEdit = (edit, ...parameters) =>
    history.applyEdit((transaction) => edit(transaction, ...parameters));
  const script = createScriptRecord('scripts/Hero.cs', scriptSource);
  history.applyEdit((transaction) => transaction.putRecord(script));
  const getSource = () => store.getRecord('script', script.id).source;
  return {
    ...project,
    store,
    runEdit,
    script,
    getSource,
    sound: project.getAsset('assets/jump.wav'),
    image: project.getAsset('assets/art/sheet.png'),
  };
}

describe('renaming an asset', () => {
  test.each(['hop', ' hop ', 'hop.WAV'])('to "%s" keeps its id and extension', async (name) => {
    const { runEdit, sound, getAsset } = await openProject();
    runEdit(renameAsset, sound.id, name);
    expect(getAsset('assets/hop.wav').id).toBe(sound.id);
  });

  test.each([
    ['LAND', 'assets.nameTaken'],
    ['../hop', 'assets.invalidName'],
    [' ', 'assets.invalidName'],
  ])('to "%s" is refused with %s', async (name, code) => {
    const { runEdit, sound } = await openProject();
    expect(() => runEdit(renameAsset, sound.id, name)).toThrow(code);
  });

  test('updates the calls that name it, and not an input action of the same name', async () => {
    const { runEdit, sound, getSource } = await openProject(
      'if (Input.IsPressed("jump")) Audio.Play("jump");',
    );
    runEdit(renameAsset, sound.id, 'hop');
    expect(getSource()).toBe('if (Input.IsPressed("jump")) Audio.Play("hop");');
  });
});

test('moving an asset updates its path in a script', async () => {
  const { runEdit, sound, getSource } = await openProject('string sound = "assets/jump.wav";');
  runEdit(moveAsset, sound.id, 'assets/art');
  expect(getSource()).toBe('string sound = "assets/art/jump.wav";');
});

describe('a directory', () => {
  test('takes its contents along when it is renamed', async () => {
    const { runEdit, listPaths } = await openProject();
    runEdit(renameAssetDirectory, 'assets/art', 'sprites');
    expect(listPaths()).toEqual([
      'assets/jump.wav',
      'assets/land.wav',
      'assets/sprites/sheet.png',
      'assets/sprites/walk.json',
    ]);
  });

  test('cannot move into its own subdirectory', async () => {
    const { runEdit } = await openProject();
    const subdirectory = runEdit(addAssetDirectory, 'assets/art', 'old');
    expect(() => runEdit(moveAssetDirectory, 'assets/art', subdirectory)).toThrow(
      'assets.moveIntoItself',
    );
  });

  test('stays when its last asset is deleted', async () => {
    const { runEdit, store, image } = await openProject();
    runEdit(removeAssets, [image.id]);
    expect(listAssetDirectories(store)).toEqual(['assets/art']);
  });

  test('is deleted with everything in it', async () => {
    const { runEdit, store } = await openProject();
    runEdit(addAssetDirectory, 'assets/art', 'old');
    runEdit(removeAssetDirectory, 'assets/art');
    expect(listAssetDirectories(store)).toEqual([]);
  });
});

describe('deleting an image', () => {
  test('deletes its animations', async () => {
    const { runEdit, image, listPaths } = await openProject();
    runEdit(removeAssets, [image.id]);
    expect(listPaths()).toEqual(['assets/jump.wav', 'assets/land.wav']);
  });

  test('can be undone after the deletion was saved', async () => {
    const { session, fileSystem, runEdit, image } = await openProject();
    await session.save();
    runEdit(removeAssets, [image.id]);
    await session.save();
    session.history.undo();
    await session.save();
    expect(await fileSystem.readBytes(`${session.filesDirectory}/${image.path}`)).toEqual(
      createPng(16, 16),
    );
  });
});

test('the usages of an image are the animations, scripts and elements that refer to it', async () => {
  const { runEdit, store, sceneId, image, script, getAsset } = await openProject(
    'Element.SetImage("sheet");',
  );
  const sprite = runEdit(addElement, {
    kind: 'sprite',
    name: 'Hero',
    containerId: sceneId,
    props: { image: image.id },
  });
  runEdit(addElement, { kind: 'sprite', name: 'Other', containerId: sceneId });
  expect(listRecordUsages(store, image.id).map(({ id }) => id)).toEqual([
    getAsset('assets/art/walk.json').id,
    script.id,
    sprite.id,
  ]);
});

describe('the project tree', () => {
  test('lists the directories and then the files of each expanded directory', async () => {
    const rows = listVisibleEntries(
      buildProjectTree((await openProject()).store),
      new Set(['assets', 'scripts']),
    );
    expect(rows.map(({ entry, depth }) => `${depth} ${entry.name}`)).toEqual([
      '0 assets',
      '1 art',
      '1 jump',
      '1 land',
      '0 scenes',
      '0 prefabs',
      '0 scripts',
      '1 Hero.cs',
    ]);
  });

  test('is searched by name and extension', async () => {
    expect(
      searchProjectTree(buildProjectTree((await openProject()).store), 'WAV ju').map(
        ({ name }) => name,
      ),
    ).toEqual(['jump']);
  });
});
